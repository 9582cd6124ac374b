// Covers the screen, fades in, and closes on going back. Mount it to open it.
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { durations } from '../constants/theme';
import { useBackDismissal } from '../hooks/useBackDismissal';

export function ModalLayer({ onClose, style, children }) {
  useBackDismissal(onClose);
  return (
    <Animated.View
      aria-modal
      entering={FadeIn.duration(durations.fade)}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, style]}
    >
      {children}
    </Animated.View>
  );
}
