// A decorative bar filled to a fraction.
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

/** @param fraction from 0 to 1 */
export function MeterBar({ fraction, style }) {
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.strongBorder,
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.text },
});
