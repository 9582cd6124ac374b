// A fully rounded text button.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.text, border: colors.text, text: colors.inverseText },
  secondary: { background: colors.card, border: colors.strongBorder, text: colors.text },
  destructive: {
    background: colors.destructive,
    border: colors.destructive,
    text: colors.inverseText,
  },
  plain: { background: 'transparent', border: 'transparent', text: colors.text },
};

/**
 * @param variant primary, secondary, destructive or plain
 * @param icon optional Ionicons name
 * @param isBusy shows a spinner and ignores presses
 */
export function Button({ label, icon, variant = 'primary', isBusy, disabled, onPress, style }) {
  const { background, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: background, borderColor: border }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={text} />}
      <AppText variant="button" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
