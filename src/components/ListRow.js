// A row of icon, label and trailing value, for menus and settings.
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

/**
 * Without `onPress` the row only displays.
 * @param detail optional second line
 * @param value optional trailing text
 * @param hasChevron marks a row that opens another screen
 */
export function ListRow({ icon, label, detail, value, hasChevron, isDestructive, onPress }) {
  const color = isDestructive ? colors.destructive : colors.text;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <RowText title={label} detail={detail} color={color} style={styles.texts} />
      {value && <AppText isSecondary>{value}</AppText>}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
