// Shows the brief confirmations that `useToast` requests, above every screen.
import { useEffect, useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, radii, spacing } from '../constants/theme';
import { ToastContext } from '../hooks/useToast';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 2600;
const FLOATING_BUTTON_CLEARANCE = 80;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const bottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;

  const showToast = useCallback((message) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeIn.duration(durations.fade)}
          style={[styles.toast, { bottom }]}
        >
          <AppText variant="label" color={colors.inverseText} style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
    pointerEvents: 'none',
  },
  message: { textAlign: 'center' },
});
