// A label with a meter and a percentage.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MeterBar } from '../../../components/MeterBar';
import { spacing } from '../../../constants/theme';
import { panelStyles } from '../styles';

export function formatScore(score) {
  return `${Math.round(score * 100)}%`;
}

/** @param score from 0 to 1 */
export function ScoreRow({ label, score }) {
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle" style={panelStyles.fill}>
        {label}
      </AppText>
      <MeterBar fraction={score} style={styles.meter} />
      <AppText variant="rowTitle" style={panelStyles.number}>
        {formatScore(score)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  meter: { width: '24%' },
});
