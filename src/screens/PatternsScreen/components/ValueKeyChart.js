// Three columns, dark to light, as tall as their number of studies, with the newest ones beneath.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { StudyMap } from './StudyMap';

const KEY_GRAYS = { low: '#2A2C30', middle: '#85888E', high: '#DDDFE3' };
const MAX_COLUMN_HEIGHT = 104;
const MIN_COLUMN_HEIGHT = 3;
const MAX_THUMBNAIL_COUNT = 3;

/** @param entries one for each value key, shaped like the `entry` of `EntryRow` */
export function ValueKeyChart({ entries }) {
  const topFraction = Math.max(...entries.map((entry) => entry.fraction));
  return (
    <View style={styles.chart}>
      {entries.map(({ id, label, studies, fraction, touchableProps }) => {
        const height = Math.max(MIN_COLUMN_HEIGHT, (MAX_COLUMN_HEIGHT * fraction) / topFraction);
        return (
          <Touchable key={id} {...touchableProps} style={styles.entry}>
            <AppText variant="section" isCompact>
              {studies.length}
            </AppText>
            <View style={[styles.column, { height, backgroundColor: KEY_GRAYS[id] }]} />
            <AppText variant="label" isCompact numberOfLines={1}>
              {label}
            </AppText>
            <View style={styles.thumbnails}>
              {studies.slice(0, MAX_THUMBNAIL_COUNT).map((study) => (
                <StudyMap key={study.id} study={study} kind="value" style={styles.thumbnail} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  entry: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  column: { width: '100%', borderRadius: spacing.sm },
  thumbnails: { height: 26, flexDirection: 'row', gap: 2 },
  thumbnail: { width: 26, height: 26, borderRadius: 6 },
});
