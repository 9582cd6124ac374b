// The warm, neutral and cool shares of the average study.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProportionBar } from '../../../components/ProportionBar';
import { ShareLegend } from '../../../components/ShareLegend';
import { colors, radii, spacing } from '../../../constants/theme';
import { getTemperatureShares } from '../../../studies/describeView';

const SHARE_COLORS = [colors.warm, colors.chartNeutral, colors.cool];

export function TemperatureBalance({ fractions }) {
  const shares = getTemperatureShares({ temperatureFractions: fractions }, 'hue');
  const segments = shares.map(({ percentage }, index) => ({
    hex: SHARE_COLORS[index],
    weight: percentage,
  }));
  return (
    <View accessible style={styles.panel}>
      <AppText variant="label">Your average picture</AppText>
      <ProportionBar segments={segments} style={styles.bar} />
      <ShareLegend shares={shares} />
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
});
