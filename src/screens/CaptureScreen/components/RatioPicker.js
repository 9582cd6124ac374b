// The row of frame ratios, each drawn as a small canvas in the current orientation.
import { selectionAsync } from 'expo-haptics';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { fitRect } from '../../../rendering/fitRect';
import { CROP_RATIOS, getRatioSides } from '../cropState';

const GLYPH_BOUNDS = { width: 24, height: 24 };

/**
 * @param state the result of `createCropState` or of a transition
 * @param onSelect receives an entry of `CROP_RATIOS`
 */
export function RatioPicker({ state, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Frame ratio"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.options}
    >
      {CROP_RATIOS.map((ratio, index) => (
        <RatioOption
          key={index}
          name={ratio.label}
          sides={getRatioSides(state, ratio)}
          isSelected={ratio === state.ratio}
          onPress={() => {
            selectionAsync();
            onSelect(ratio);
          }}
        />
      ))}
    </ScrollView>
  );
}

function RatioOption({ name, sides, isSelected, onPress }) {
  const color = isSelected ? colors.inverseText : colors.secondaryTextOnDark;
  const [ratioWidth, ratioHeight] = sides ?? [1, 1];
  const { width, height } = fitRect({ width: ratioWidth, height: ratioHeight }, GLYPH_BOUNDS);
  return (
    <Touchable
      role="radio"
      aria-label={name ?? sides.join(' by ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.glyphBounds}>
        <View
          style={[styles.glyph, !sides && styles.freeGlyph, { width, height, borderColor: color }]}
        />
      </View>
      <AppText variant="label" isCompact color={color} style={styles.label}>
        {name ?? sides.join(':')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.md },
  option: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  selectedOption: { backgroundColor: colors.darkControl },
  glyphBounds: { ...GLYPH_BOUNDS, alignItems: 'center', justifyContent: 'center' },
  glyph: { borderRadius: 3, borderWidth: 1.5 },
  freeGlyph: { borderStyle: 'dashed' },
  label: { fontSize: 12, lineHeight: 16 },
});
