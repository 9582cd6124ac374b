// The small picture that stands for a chart entry: a swatch, a hue pattern or a guide's scene.
import { StyleSheet, View } from 'react-native';
import { HUE_OFFSETS } from '../../../analysis/harmony/analyzeHarmony';
import { getWheelColor } from '../../../color/paintersWheel';
import { getPigment } from '../../../color/pigments';
import { IllustrationThumbnail } from '../../../components/IllustrationThumbnail';
import { ProportionBar } from '../../../components/ProportionBar';
import { colors, radii } from '../../../constants/theme';

const SYMBOL_SIZE = 40;
const DOT_SIZE = 10;

const TEMPERATURE_HEXES = {
  warm: [colors.warm],
  neutral: [colors.chartNeutral],
  cool: [colors.cool],
  mixed: [colors.warm, colors.chartNeutral, colors.cool],
};

function HuePattern({ harmonyType }) {
  return (
    <View style={styles.wheel}>
      <View style={styles.rim} />
      {HUE_OFFSETS[harmonyType].map((angle) => (
        <View
          key={angle}
          style={[
            styles.dot,
            {
              backgroundColor: getWheelColor(angle),
              transform: [{ rotate: `${angle}deg` }, { translateY: (DOT_SIZE - SYMBOL_SIZE) / 2 }],
            },
          ]}
        />
      ))}
    </View>
  );
}

export function EntrySymbol({ topic, entryId }) {
  if (topic === 'harmony') return <HuePattern harmonyType={entryId} />;
  if (topic === 'guide') return <IllustrationThumbnail entryId={entryId} style={styles.tile} />;
  const hexes = topic === 'pigment' ? [getPigment(entryId).hex] : TEMPERATURE_HEXES[entryId];
  return (
    <ProportionBar
      segments={hexes.map((hex) => ({ hex, weight: 1 }))}
      style={[styles.tile, styles.swatch]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { width: SYMBOL_SIZE, height: SYMBOL_SIZE, borderRadius: radii.input },
  swatch: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  wheel: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rim: {
    width: SYMBOL_SIZE - DOT_SIZE + 2,
    height: SYMBOL_SIZE - DOT_SIZE + 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.border,
  },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round },
});
