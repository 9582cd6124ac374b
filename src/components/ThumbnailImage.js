// A decorative, icon-sized image.
import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

/** @param uri while it is absent, a gray placeholder shows */
export function ThumbnailImage({ uri, style }) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: colors.border } });
