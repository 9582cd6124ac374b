// Lays the first picture over the second, up to a divider that the painter drags.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { getAdjustableProps } from '../../../components/getAdjustableProps';
import { HorizontalDragArea } from '../../../components/HorizontalDragArea';
import { Icon } from '../../../components/Icon';
import { colors, MIN_TOUCH_SIZE, radii } from '../../../constants/theme';
import { SideDrawing } from './SideDrawing';

const SCREEN_READER_STEP = 0.1;
const OUTLINE_SHADOW = '0 0 3px rgba(0, 0, 0, 0.7)';

export function WipeOverlay({ sides: [firstSide, secondSide] }) {
  const [fraction, setFraction] = useState(0.5);
  const [width, setWidth] = useState(0);
  const position = `${fraction * 100}%`;

  // A drag only resizes the clipping view, so neither picture is drawn again.
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <SideDrawing side={secondSide} style={StyleSheet.absoluteFill} />
      <View style={[styles.clip, { width: position }]}>
        <SideDrawing side={firstSide} style={[styles.fill, { width }]} />
      </View>
      <HorizontalDragArea gestureId="wipe" onDrag={setFraction} style={StyleSheet.absoluteFill}>
        <View style={[styles.divider, { left: position }]}>
          <View
            style={styles.handle}
            {...getAdjustableProps({
              label: 'Wipe position',
              percentage: fraction * 100,
              onStep: (direction) =>
                setFraction(clamp(fraction + direction * SCREEN_READER_STEP, 0, 1)),
            })}
          >
            <Icon name="code" size={20} />
          </View>
        </View>
      </HorizontalDragArea>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clip: { height: '100%', overflow: 'hidden', backgroundColor: colors.stage },
  divider: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    boxShadow: OUTLINE_SHADOW,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: OUTLINE_SHADOW,
  },
});
