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
      <ProportionBar segments={shares} style={styles.bar} />
      {shares.map(({ hex, label, detail }, index) => (
        <View key={index} accessible style={styles.row}>
          <View style={[styles.swatch, detail && styles.tallSwatch, { backgroundColor: hex }]} />
          <View style={styles.texts}>
            <View style={styles.firstLine}>
              <AppText variant="note" numberOfLines={detail ? 1 : 2} style={styles.texts}>
                {label}
              </AppText>
              {!detail && <AppText variant="label">{percentages[index]}%</AppText>}
            </View>
            {detail && (
              <View style={styles.firstLine}>
                <AppText variant="caption" isSecondary style={styles.texts}>
                  {detail}
                </AppText>
                <AppText variant="label">{percentages[index]}%</AppText>
              </View>
            )}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 32, borderRadius: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.strongBorder,
  },
  tallSwatch: { height: 'auto', alignSelf: 'stretch' },
  texts: { flex: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
