// Darkens the picture outside the crop frame.
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../../constants/theme';

// The scrim reaches this far past the picture, to cover its antialiased edge.
const BLEED = 1;

/** @param draggedRect a shared value of the normalized frame */
export function CropScrim({ draggedRect, pictureSize: { width, height } }) {
  const topStyle = useAnimatedStyle(() => ({ height: BLEED + draggedRect.get().y * height }));
  const leftStyle = useAnimatedStyle(() => ({ width: BLEED + draggedRect.get().x * width }));
  const openingStyle = useAnimatedStyle(() => ({
    width: draggedRect.get().width * width,
    height: draggedRect.get().height * height,
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.scrim, topStyle]} />
      <View style={styles.row}>
        <Animated.View style={[styles.scrim, leftStyle]} />
        <Animated.View style={openingStyle} />
        <View style={[styles.scrim, styles.fill]} />
      </View>
      <View style={[styles.scrim, styles.fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: -BLEED, right: -BLEED, bottom: -BLEED, left: -BLEED },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
});
