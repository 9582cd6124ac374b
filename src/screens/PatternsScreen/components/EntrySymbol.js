// The small picture that stands for a chart entry: a map, a swatch, a hue pattern or a scene.
import { StyleSheet, View } from 'react-native';
import { HUE_OFFSETS } from '../../../analysis/harmony/analyzeHarmony';
import { getPigment } from '../../../color/pigments';
import { IllustrationThumbnail } from '../../../components/IllustrationThumbnail';
import { colors, radii } from '../../../constants/theme';
import { StudyMap } from './StudyMap';

const SYMBOL_SIZE = 40;
const DOT_SIZE = 7;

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

export function EntrySymbol({ topic, entryId, newestStudy }) {
  if (topic === 'harmony') return <HuePattern harmonyType={entryId} />;
  if (topic === 'guide') {
    return <IllustrationThumbnail entryId={entryId} style={[styles.tile, styles.scene]} />;
  }
  if (topic === 'temperature') {
    return <StudyMap study={newestStudy} kind="temperature" style={styles.tile} />;
  }
  return (
    <View style={[styles.tile, styles.swatch, { backgroundColor: getPigment(entryId).hex }]} />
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
