// A slider from 0 to 1.
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { colors, MIN_TOUCH_SIZE, radii } from '../constants/theme';
import { getAdjustableProps } from './getAdjustableProps';
import { HorizontalDragArea } from './HorizontalDragArea';

const THUMB_SIZE = 24;
const SCREEN_READER_STEP = 0.1;

/** @param label what a screen reader says */
export function Slider({ label, value, onChange, style }) {
  const position = `${value * 100}%`;
  return (
    <HorizontalDragArea
      gestureId={label}
      inset={THUMB_SIZE / 2}
      onDrag={onChange}
      style={[styles.target, style]}
      {...getAdjustableProps({
        label,
        percentage: value * 100,
        onStep: (direction) => onChange(clamp(value + direction * SCREEN_READER_STEP, 0, 1)),
      })}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: position }]} />
        <View style={[styles.thumb, { left: position }]} />
      </View>
    </HorizontalDragArea>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: 4, borderRadius: radii.round, backgroundColor: colors.text },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.2)',
  },
});
