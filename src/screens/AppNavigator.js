// The one stack of screens. docs/architecture.md lists each route's parameters.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, durations } from '../constants/theme';
import AnalysingScreen from './AnalysingScreen';
import CaptureScreen from './CaptureScreen';
import CompareScreen from './CompareScreen';
import LearnScreen from './LearnScreen';
import LibraryScreen from './LibraryScreen';
import PatternsScreen from './PatternsScreen';
import PatternStudiesScreen from './PatternStudiesScreen';
import PaywallScreen from './PaywallScreen';
import SettingsScreen from './SettingsScreen';
import StudyScreen from './StudyScreen';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function AppNavigator({ onReady }) {
  const isMotionReduced = useReducedMotion();

  function getTransition(animation) {
    return { animation: isMotionReduced ? 'none' : animation, animationDuration: durations.slide };
  }

  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={onReady}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // A back swipe from anywhere on the screen would compete with sliders and the crop frame.
          fullScreenGestureEnabled: false,
          ...getTransition('default'),
        }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} options={getTransition('fade')} />
        <Stack.Screen
          name="Analysing"
          component={AnalysingScreen}
          options={getTransition('fade')}
        />
        <Stack.Screen name="Study" component={StudyScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Patterns" component={PatternsScreen} />
        <Stack.Screen name="PatternStudies" component={PatternStudiesScreen} />
        <Stack.Screen name="Learn" component={LearnScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={getTransition('slide_from_bottom')}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
