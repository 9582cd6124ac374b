// The warm, neutral and cool shares of the average study.
import { StyleSheet, View } from 'react-native';
import { roundPercentages } from '../../../analysis/roundPercentages';
import { AppText } from '../../../components/AppText';
import { ProportionBar } from '../../../components/ProportionBar';
import { colors, radii, spacing } from '../../../constants/theme';

export function TemperatureBalance({ fractions: { warm, neutral, cool } }) {
  const segments = [
    { label: 'warm', hex: colors.warm, weight: warm },
    { label: 'neutral', hex: colors.chartNeutral, weight: neutral },
    { label: 'cool', hex: colors.cool, weight: cool },
  ];
  const percentages = roundPercentages([warm, neutral, cool]);
  return (
    <View accessible style={styles.panel}>
      <AppText variant="label">Your average picture</AppText>
      <ProportionBar segments={segments} style={styles.bar} />
      <View style={styles.legend}>
        {segments.map(({ label }, index) => (
          <AppText key={label} variant="note" isSecondary>
            <AppText variant="label">{percentages[index]}%</AppText> {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.control,
  },
  bar: { height: 12, gap: 2, borderRadius: radii.round },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
