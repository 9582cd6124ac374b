// A centered dialog that stays above the keyboard. Mount it to open it.
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { useBackDismissal } from '../hooks/useBackDismissal';
import { AppText } from './AppText';

export function Dialog({ title, onClose, children }) {
  const { top } = useSafeAreaInsets();
  useBackDismissal(onClose);
  return (
    <Animated.View
      aria-modal
      entering={FadeIn.duration(140)}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
          <View role="dialog" aria-label={title} style={styles.dialog}>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
});
