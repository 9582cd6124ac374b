// Lays buttons side by side in equal widths, or stacks them when the system text is large.
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

export function ButtonRow({ children, style }) {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.container, !isStacked && styles.row, style]}>
      {Children.map(
        children,
        (button) => button && <View style={!isStacked && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
