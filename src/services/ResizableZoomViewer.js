// The zoom viewer for a rotated or split window: pinch, pan and double-tap, at any window size.
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '../constants/theme';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;
const IDENTITY_ZOOM = { scale: 1, x: 0, y: 0 };

/** Limits the translation so that the scaled view still covers `windowSize`. */
function constrainZoom({ scale, x, y }, windowSize) {
  'worklet';
  const maxX = (windowSize.width * (scale - 1)) / 2;
  const maxY = (windowSize.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Changes the scale while the image point under `focus` stays in position. */
function scaleAroundPoint(zoom, scale, focus, windowSize) {
  'worklet';
  const ratio = scale / zoom.scale;
  const x = ratio * zoom.x + (1 - ratio) * (focus.x - windowSize.width / 2);
  const y = ratio * zoom.y + (1 - ratio) * (focus.y - windowSize.height / 2);
  return constrainZoom({ scale, x, y }, windowSize);
}

function ZoomableImage({ uri, windowSize }) {
  const zoom = useSharedValue(IDENTITY_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
      zoom.set(scaleAroundPoint(zoom.get(), scale, { x: focalX, y: focalY }, windowSize));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, windowSize));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(scaleAroundPoint(zoom.get(), scale, { x, y }, windowSize)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} collapsable={false}>
        <Animated.Image
          testID="zoom-image"
          source={{ uri }}
          resizeMode="contain"
          // Keeps Android from decoding at the view's size, which would blur the zoomed image.
          resizeMethod="none"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

export function ResizableZoomViewer({ uri, onClose, HeaderComponent }) {
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.background}>
        <ZoomableImage key={`${width}x${height}`} uri={uri} windowSize={{ width, height }} />
        <View style={styles.header}>
          <HeaderComponent />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.darkBackground },
  viewport: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
