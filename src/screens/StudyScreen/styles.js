// Styles that the mode panels share.
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const panelStyles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  fill: { flex: 1 },
  number: { minWidth: 42, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
