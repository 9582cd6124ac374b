// Shows the rotated picture and turns drags into changes of the crop frame.
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing } from '../../../constants/theme';
import { fitRect } from '../../../rendering/fitRect';
import { dragFrame, findHandle, rotateSize } from '../cropGeometry';
import { CropFrame } from './CropFrame';

// Keeps the handles reachable, and clear of Android's back gesture at the screen's edges.
const STAGE_MARGIN = spacing.xl;
const SCREEN_READER_STEP = 0.05;

/**
 * @param rect the normalized frame
 * @param onChange receives the frame when a drag or a screen reader's adjustment ends
 */
export function CropStage({ uri, imageSize, quarterTurns, rect, isRatioLocked, onChange }) {
  const [stageSize, setStageSize] = useState(null);
  const draggedRect = useSharedValue(rect);
  const activeHandle = useSharedValue(null);
  const pictureRect =
    stageSize &&
    fitRect(rotateSize(imageSize, quarterTurns), {
      x: STAGE_MARGIN,
      y: STAGE_MARGIN,
      width: stageSize.width - 2 * STAGE_MARGIN,
      height: stageSize.height - 2 * STAGE_MARGIN,
    });

  useEffect(() => draggedRect.set(rect), [draggedRect, rect]);

  const pan = usePanGesture({
    testID: 'crop-frame',
    enabled: pictureRect !== null,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      activeHandle.set(findHandle({ x, y }, rect, pictureRect));
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const handle = activeHandle.get();
      if (!handle) return;
      const translation = { x: translationX, y: translationY };
      draggedRect.set(
        dragFrame(rect, { handle, translation, pictureSize: pictureRect, isRatioLocked }),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onChange, draggedRect.get());
    },
  });

  function stepEdge(handle, direction) {
    const step = direction * SCREEN_READER_STEP;
    const translation = { x: step * pictureRect.width, y: step * pictureRect.height };
    onChange(dragFrame(rect, { handle, translation, pictureSize: pictureRect, isRatioLocked }));
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        testID="crop-stage"
        collapsable={false}
        onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
        style={styles.stage}
      >
        {pictureRect && (
          <View style={[styles.picture, { width: pictureRect.width, height: pictureRect.height }]}>
            <Image
              accessible
              aria-label="Your picture"
              source={{ uri }}
              resizeMode="stretch"
              fadeDuration={0}
              style={[
                styles.image,
                rotateSize(pictureRect, quarterTurns),
                { transform: [{ rotate: `${quarterTurns * 90}deg` }] },
              ]}
            />
            <CropFrame
              rect={rect}
              draggedRect={draggedRect}
              pictureSize={pictureRect}
              onStepEdge={stepEdge}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
});
