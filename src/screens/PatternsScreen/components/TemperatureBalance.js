// The warm, neutral and cool shares of the average study.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TemperatureBar } from '../../../components/TemperatureBar';
import { colors, radii, spacing } from '../../../constants/theme';
import { getTemperatureShares } from '../../../studies/describeView';

/** @param fractions `{ warm, neutral, cool }`, each from 0 to 1 */
export function TemperatureBalance({ fractions }) {
  const shares = getTemperatureShares({ temperatureFractions: fractions }, 'hue');

  return (
    <View accessible style={styles.panel}>
      <AppText variant="label">Your average picture</AppText>
      <TemperatureBar shares={shares} />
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
});
