// The app's root: providers, the navigator and the one error boundary.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { hideAsync as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from './components/ToastProvider';
import { colors, fonts } from './constants/theme';
import { StoreContext } from './hooks/useStore';
import { AppNavigator } from './screens/AppNavigator';
import CrashScreen from './screens/CrashScreen';
import { createAppStore } from './state/createAppStore';

const FONT_ASSETS = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

preventAutoHideAsync();

/**
 * @param services everything that touches the device; see docs/architecture.md
 * @param renderOverlay optional; receives the store and draws above every screen
 */
export function App({ services, renderOverlay }) {
  // The store outlives the boundary, so that Retry never opens the same files a second time.
  const [store, setStore] = useState(null);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ErrorBoundary FallbackComponent={CrashScreen} onError={() => hideSplashScreen()}>
          {store ? (
            <StoreContext value={store}>
              <ToastProvider>
                <AppNavigator onReady={() => hideSplashScreen()} />
              </ToastProvider>
              {renderOverlay?.(store)}
            </StoreContext>
          ) : (
            <StoreLoader services={services} onLoad={setStore} />
          )}
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, under the splash screen, until the store and the fonts are ready. */
function StoreLoader({ services, onLoad }) {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    // The store reads two of the same font files, which Android would unpack twice at once.
    loadFonts(FONT_ASSETS)
      .then(() => createAppStore(services))
      .then(onLoad, showBoundary);
  }, [services, onLoad, showBoundary]);
  return null;
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
