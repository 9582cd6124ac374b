// A label and a switch. The whole row is the touch target.
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, MIN_TOUCH_SIZE, radii, spacing } from '../constants/theme';
import { RowText } from './RowText';
import { TouchableSwitch } from './TouchableSwitch';

const THUMB_TRAVEL = 20;

/** @param detail optional second line */
export function SwitchRow({ label, detail, isOn, onChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fade }) }],
  }));

  return (
    <TouchableSwitch
      aria-label={label}
      isOn={isOn}
      accessibilityHint={detail}
      onChange={onChange}
      style={styles.row}
    >
      <RowText title={label} detail={detail} style={styles.texts} />
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </TouchableSwitch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.chartNeutral,
  },
  activeTrack: { backgroundColor: colors.text },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.card },
});
