// A progress bar shaped like a painter's nine-step value scale.
import { StyleSheet, View } from 'react-native';
import { convertLabToHex } from '../../../color/conversions';
import { MAX_VALUE_STEPS } from '../../../constants/limits';
import { colors, radii } from '../../../constants/theme';

const STEP_GRAYS = Array.from({ length: MAX_VALUE_STEPS }, (_, index) =>
  convertLabToHex([10 + index * 8, 0, 0]),
);

/** @param progress from 0 to 1; the first step shows from the start */
export function ValueScaleProgress({ progress }) {
  const lastFilledIndex = Math.round(progress * (MAX_VALUE_STEPS - 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Analysis progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.scale}
    >
      {STEP_GRAYS.map((gray, index) => (
        <View
          key={gray}
          style={[styles.step, index <= lastFilledIndex && { backgroundColor: gray }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    width: 252,
    height: 56,
    flexDirection: 'row',
    gap: 3,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  step: { flex: 1, backgroundColor: colors.border },
});
