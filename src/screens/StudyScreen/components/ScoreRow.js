// A label with a meter and a percentage.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MeterBar } from '../../../components/MeterBar';
import { spacing } from '../../../constants/theme';
import { formatPercentage } from '../../../content/formatText';
import { panelStyles } from '../styles';

/** @param score from 0 to 1 */
export function ScoreRow({ label, score }) {
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle" style={panelStyles.fill}>
        {label}
      </AppText>
      <MeterBar fraction={score} style={styles.meter} />
      <AppText variant="rowTitle" style={panelStyles.number}>
        {formatPercentage(score)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  meter: { width: '24%' },
});
