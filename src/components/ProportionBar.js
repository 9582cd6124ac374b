// A decorative bar of colored segments, each as wide as its share.
import { StyleSheet, View } from 'react-native';

/** @param segments `[{ hex, weight }]` */
export function ProportionBar({ segments, style }) {
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {segments.map(
        ({ hex, weight }, index) =>
          weight > 0 && (
            <View key={index} style={{ flexGrow: weight * 100, backgroundColor: hex }} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', overflow: 'hidden' } });
