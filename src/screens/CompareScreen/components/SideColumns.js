// The same reading of both studies, each under its name: in two columns, or stacked for large text.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { SideBadge } from './SideBadge';

/** @param Reading a component that receives one `side` */
export function SideColumns({ sides, Reading }) {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.columns, !isStacked && styles.row]}>
      {!isStacked && <View style={styles.divider} />}
      {sides.map((side, index) => (
        <View key={index} style={[styles.column, !isStacked && styles.fill]}>
          <View style={[styles.row, styles.heading]}>
            <SideBadge index={index} />
            <AppText variant="note" isSecondary numberOfLines={1} style={styles.fill}>
              {side.study.name}
            </AppText>
          </View>
          <Reading side={side} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.xl },
  divider: {
    position: 'absolute',
    left: '50%',
    width: 1,
    height: '100%',
    backgroundColor: colors.border,
  },
  column: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  heading: { alignItems: 'center', gap: 6 },
});
