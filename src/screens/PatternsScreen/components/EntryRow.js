// One bar of a chart: the entry's symbol, its name, and its share of the studies.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MeterBar } from '../../../components/MeterBar';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { EntrySymbol } from './EntrySymbol';

/** @param entry as `TopicCard` builds it; `fraction` is its part of all analysed studies, 0-1 */
export function EntryRow({ topic, entry: { id, label, studies, fraction, touchableProps } }) {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {!hasLargeText && <EntrySymbol topic={topic} entryId={id} newestStudy={studies[0]} />}
      <View style={styles.chart}>
        <View style={styles.labels}>
          <AppText variant="rowTitle" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="rowTitle">{studies.length}</AppText>
        </View>
        <MeterBar fraction={fraction} style={styles.bar} />
      </View>
      {!hasLargeText && <Icon name="chevron-forward" size={16} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  chart: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  bar: { height: 6, backgroundColor: colors.border },
});
