// Shows an imperative Skia drawing and keeps it current without React renders.
import { observe } from '@legendapp/state';
import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { getBounds } from '../rendering/sizes';
import { withDisposal } from '../rendering/withDisposal';

// Longer than a screen transition.
const DEFERRAL_MS = 500;

function recordPicture(draw, size) {
  return withDisposal((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording(getBounds(size)), size);
    return recorder.finishRecordingAsPicture();
  });
}

// What a drawing shows before its first layout and after it unmounts. Never disposed.
const EMPTY_PICTURE = recordPicture(() => {}, { width: 1, height: 1 });

/**
 * The UI thread reads a shared value later than it is set, and a disposed picture throws, so
 * `picture` is disposed only after that thread has run everything that was queued before this call.
 */
function disposeAfterUiThread(picture) {
  const disposePicture = () => picture.dispose();
  scheduleOnUI(() => {
    'worklet';
    scheduleOnRN(disposePicture);
  });
}

/** Owns the picture in `sharedPicture`; the returned function replaces and disposes it. */
function createPictureSetter(sharedPicture) {
  let currentPicture = EMPTY_PICTURE;
  return (picture) => {
    sharedPicture.set(picture);
    if (currentPicture !== EMPTY_PICTURE) disposeAfterUiThread(currentPicture);
    currentPicture = picture;
  };
}

/**
 * Calls `callback` now, and again on the next frame after an observable that it read has changed,
 * so that a drag's events never queue up behind slow drawing. Returns a function that stops this.
 */
function observePerFrame(callback) {
  let frameId = null;
  let stopObserving;

  function startObserving() {
    stopObserving?.();
    frameId = null;
    stopObserving = observe(({ num: runIndex }) => {
      if (runIndex === 0) callback();
      else frameId ??= requestAnimationFrame(startObserving);
    });
  }

  startObserving();
  return () => {
    stopObserving();
    if (frameId !== null) cancelAnimationFrame(frameId);
  };
}

function useIsCanvasMounted(isDeferred) {
  const [hasDeferralElapsed, setHasDeferralElapsed] = useState(false);
  useEffect(() => {
    if (!isDeferred) return undefined;
    const timerId = setTimeout(() => setHasDeferralElapsed(true), DEFERRAL_MS);
    return () => clearTimeout(timerId);
  }, [isDeferred]);
  return !isDeferred || hasDeferralElapsed;
}

/**
 * - draw(canvas, { width, height }): draws in points; memoize it. It runs again when the size
 *   changes, or a Legend-State observable that it read with `get()`.
 * - accessibilityLabel: describes the drawing. Without one, the drawing is decorative.
 * - isDeferred: for a drawing below the fold. It keeps its space, but its GPU surface and shaders
 *   are created after the screen has appeared.
 * - Other props, such as `style` and `testID`, go to the containing view.
 */
export const SkiaDrawing = memo(function SkiaDrawing({
  draw,
  accessibilityLabel,
  isDeferred,
  ...viewProps
}) {
  const isCanvasMounted = useIsCanvasMounted(isDeferred);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const sharedPicture = useSharedValue(EMPTY_PICTURE);
  const [setPicture] = useState(() => createPictureSetter(sharedPicture));

  useEffect(() => {
    if (!isCanvasMounted || width === 0 || height === 0) return undefined;
    return observePerFrame(() => setPicture(recordPicture(draw, { width, height })));
  }, [draw, isCanvasMounted, width, height, setPicture]);

  useEffect(() => () => setPicture(EMPTY_PICTURE), [setPicture]);

  return (
    <View
      {...viewProps}
      {...(accessibilityLabel && { accessible: true, role: 'img', accessibilityLabel })}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {isCanvasMounted && (
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <Picture picture={sharedPicture} />
        </Canvas>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
