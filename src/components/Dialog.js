// A centered dialog that stays above the keyboard. Mount it to open it.
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';

export function Dialog({ title, onClose, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <ModalLayer onClose={onClose} style={styles.backdrop}>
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
    </ModalLayer>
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
