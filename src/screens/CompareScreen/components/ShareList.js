// A bar of shares, and a row for each with its swatch, name and percentage.
import { StyleSheet, View } from 'react-native';
import { roundPercentages } from '../../../analysis/roundPercentages';
import { AppText } from '../../../components/AppText';
import { ProportionBar } from '../../../components/ProportionBar';
import { colors, spacing } from '../../../constants/theme';

/** @param shares `[{ hex, weight, label, detail? }]`, whose weights sum to 1 */
export function ShareList({ shares }) {
  const percentages = roundPercentages(shares.map((share) => share.weight));
  return (
    <>
      <ProportionBar segments={shares} style={[styles.outline, styles.bar]} />
      {shares.map(({ hex, label, detail }, index) => (
        <View key={index} accessible style={styles.row}>
          <View style={[styles.outline, styles.swatch, { backgroundColor: hex }]} />
          <View style={styles.fill}>
            {detail && <AppText variant="note">{label}</AppText>}
            <View style={styles.lastLine}>
              <AppText variant={detail ? 'caption' : 'note'} isSecondary={Boolean(detail)}>
                {detail ?? label}
              </AppText>
              <AppText variant="label">{percentages[index]}%</AppText>
            </View>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  bar: { height: 32, borderRadius: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  swatch: { width: 18, borderRadius: 5 },
  fill: { flex: 1 },
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
