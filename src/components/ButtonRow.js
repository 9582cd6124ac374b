// Lays buttons side by side in equal widths, or stacks them when the system text is large.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';

export function ButtonRow({ children }) {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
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
