// The scrim, outline, thirds grid and handles that lie over the picture.
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getAdjustableProps } from '../../../components/getAdjustableProps';
import { colors, MIN_TOUCH_SIZE } from '../../../constants/theme';
import { CropScrim } from './CropScrim';

const HANDLE_LENGTH = 22;
const HANDLE_STROKE = 4;

const EDGES = [
  { side: 'left', label: 'Left edge', handle: { horizontal: -1, vertical: 0 } },
  { side: 'right', label: 'Right edge', handle: { horizontal: 1, vertical: 0 } },
  { side: 'top', label: 'Top edge', handle: { horizontal: 0, vertical: -1 } },
  { side: 'bottom', label: 'Bottom edge', handle: { horizontal: 0, vertical: 1 } },
];

/**
 * @param rect the settled frame, which a screen reader speaks
 * @param draggedRect a shared value of the frame that is drawn
 * @param onStepEdge receives an edge's handle, and 1 (right or down) or -1
 */
export function CropFrame({ rect, draggedRect, pictureSize, onStepEdge }) {
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = draggedRect.get();
    return {
      left: x * pictureSize.width,
      top: y * pictureSize.height,
      width: width * pictureSize.width,
      height: height * pictureSize.height,
    };
  });
  const edgePositions = {
    left: rect.x,
    right: rect.x + rect.width,
    top: rect.y,
    bottom: rect.y + rect.height,
  };

  return (
    <>
      <CropScrim draggedRect={draggedRect} pictureSize={pictureSize} />
      <Animated.View style={[styles.frame, frameStyle]}>
        <View style={[styles.thirds, styles.middleColumn]} />
        <View style={[styles.thirds, styles.middleRow]} />
        <View style={[StyleSheet.absoluteFill, styles.outline]} />
        <View style={[styles.corner, styles.leftCorner, styles.topCorner]} />
        <View style={[styles.corner, styles.rightCorner, styles.topCorner]} />
        <View style={[styles.corner, styles.leftCorner, styles.bottomCorner]} />
        <View style={[styles.corner, styles.rightCorner, styles.bottomCorner]} />
        {EDGES.map(({ side, label, handle }) => (
          <View
            key={side}
            style={[styles.edgeTarget, { [side]: -(MIN_TOUCH_SIZE + HANDLE_STROKE) / 2 + 1 }]}
            {...getAdjustableProps({
              label,
              percentage: edgePositions[side] * 100,
              onStep: (direction) => onStepEdge(handle, direction),
            })}
          >
            <View style={handle.vertical === 0 ? styles.verticalGrip : styles.horizontalGrip} />
          </View>
        ))}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 1, borderColor: colors.card },
  thirds: { position: 'absolute', borderColor: colors.card, opacity: 0.4 },
  middleColumn: { width: '33.33%', height: '100%', borderLeftWidth: 1, borderRightWidth: 1 },
  middleRow: { width: '100%', height: '33.33%', borderTopWidth: 1, borderBottomWidth: 1 },
  corner: {
    position: 'absolute',
    width: HANDLE_LENGTH,
    height: HANDLE_LENGTH,
    borderColor: colors.card,
  },
  leftCorner: { left: 1 - HANDLE_STROKE, borderLeftWidth: HANDLE_STROKE },
  rightCorner: { right: 1 - HANDLE_STROKE, borderRightWidth: HANDLE_STROKE },
  topCorner: { top: 1 - HANDLE_STROKE, borderTopWidth: HANDLE_STROKE },
  bottomCorner: { bottom: 1 - HANDLE_STROKE, borderBottomWidth: HANDLE_STROKE },
  edgeTarget: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  verticalGrip: { width: HANDLE_STROKE, height: HANDLE_LENGTH, backgroundColor: colors.card },
  horizontalGrip: { width: HANDLE_LENGTH, height: HANDLE_STROKE, backgroundColor: colors.card },
});
