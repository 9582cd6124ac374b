// Reports sideways drags and taps as a fraction of its width, and lets vertical scrolling through.
import { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

/**
 * @param inset points at each end that lie outside the 0-1 range, such as a thumb's radius
 * @param onDragStart receives the fraction at which the finger came down
 * @param onDrag receives each later fraction; a tap is a start, one drag and an end
 * @param gestureId names the pan gesture for tests
 */
export function HorizontalDragArea({
  inset = 0,
  onDragStart,
  onDrag,
  onDragEnd,
  gestureId,
  ...viewProps
}) {
  const [width, setWidth] = useState(0);

  function getFraction(x) {
    return clamp((x - inset) / Math.max(1, width - 2 * inset), 0, 1);
  }

  const pan = usePanGesture({
    testID: gestureId,
    runOnJS: true,
    // A slanted scroll has to fail the pan before it activates.
    activeOffsetX: [-10, 10],
    failOffsetY: [-8, 8],
    onActivate: ({ x, translationX }) => onDragStart?.(getFraction(x - translationX)),
    onUpdate: ({ x }) => onDrag(getFraction(x)),
    onDeactivate: () => onDragEnd?.(),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 10,
    onActivate: ({ x }) => {
      onDragStart?.(getFraction(x));
      onDrag(getFraction(x));
      onDragEnd?.();
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        {...viewProps}
      />
    </GestureDetector>
  );
}
