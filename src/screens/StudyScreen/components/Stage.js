// The picture in its current view, whole, on neutral gray. Hold it for the original; tap to zoom.
import { useObservable, useSelector } from '@legendapp/state/react';
import { useCallback } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { drawStagedView } from '../../../components/drawStagedView';
import { SkiaDrawing } from '../../../components/SkiaDrawing';
import { colors, spacing } from '../../../constants/theme';
import { useStore } from '../../../hooks/useStore';
import { createView } from '../../../rendering/createView';
import { describeView } from '../../../studies/describeView';
import { useZoom } from '../useZoom';
import { StageButton } from './StageButton';
import { StageCaption } from './StageCaption';
import { ZoomedView } from './ZoomedView';

const HOLD_DELAY_MS = 220;

export function Stage({ studyState, onOpenEasel, style }) {
  const { openedStudy, analysis, viewSettings$, view$ } = studyState;
  const { renderer } = useStore();
  const isHeld$ = useObservable(false);
  const zoom = useZoom(studyState);
  const summary = useSelector(() => describeView(analysis, viewSettings$.get(), view$.get()));

  const drawStage = useCallback(
    (canvas, size) => {
      const view = isHeld$.get()
        ? createView(analysis, { ...viewSettings$.get(), mode: 'original', highlight: null })
        : view$.get();
      drawStagedView(renderer, canvas, { image: openedStudy.image, view, size });
    },
    [renderer, openedStudy, analysis, viewSettings$, view$, isHeld$],
  );

  return (
    <View style={[styles.stage, style]}>
      <Pressable
        role="img"
        aria-label={summary}
        accessibilityHint="Press and hold to see the original"
        delayLongPress={HOLD_DELAY_MS}
        onLongPress={() => isHeld$.set(true)}
        onPressOut={() => isHeld$.set(false)}
        onPress={zoom.openZoom}
        style={styles.pictureArea}
      >
        <SkiaDrawing testID="study-view" draw={drawStage} style={styles.picture} />
      </Pressable>
      <View style={styles.controls}>
        <StageButton icon="easel-outline" label="Easel tools" onPress={onOpenEasel} />
        <StageCaption studyState={studyState} isHeld$={isHeld$} />
        <StageButton
          icon="expand-outline"
          label="Zoom"
          isBusy={zoom.isRendering}
          onPress={zoom.openZoom}
        />
      </View>
      {zoom.uri && <ZoomedView uri={zoom.uri} onClose={zoom.closeZoom} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.stage },
  pictureArea: { flex: 1, padding: spacing.lg - 2 },
  picture: { flex: 1 },
  controls: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    left: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
