// The small picture that stands for a chart entry: a swatch, a hue pattern or a guide's scene.
import { StyleSheet, View } from 'react-native';
import { HUE_OFFSETS } from '../../../analysis/harmony/analyzeHarmony';
import { getPigment } from '../../../color/pigments';
import { IllustrationThumbnail } from '../../../components/IllustrationThumbnail';
import { ProportionBar } from '../../../components/ProportionBar';
import { colors, radii } from '../../../constants/theme';

const SYMBOL_SIZE = 40;
const DOT_SIZE = 7;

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
        <View key={angle} style={[styles.spoke, { transform: [{ rotate: `${angle}deg` }] }]}>
          <View style={styles.dot} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

export function EntrySymbol({ topic, entryId }) {
  if (topic === 'harmony') return <HuePattern harmonyType={entryId} />;
  if (topic === 'guide') {
    return <IllustrationThumbnail entryId={entryId} style={[styles.tile, styles.scene]} />;
  }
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
  scene: { width: (SYMBOL_SIZE * 4) / 3 },
  swatch: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  wheel: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rim: {
    width: SYMBOL_SIZE - DOT_SIZE,
    height: SYMBOL_SIZE - DOT_SIZE,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.strongBorder,
    backgroundColor: colors.control,
  },
  spoke: { position: 'absolute', height: SYMBOL_SIZE, alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  line: { width: 1.5, height: SYMBOL_SIZE / 2 - DOT_SIZE, backgroundColor: colors.text },
});
