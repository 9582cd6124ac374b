// Each value band in its drawn color, with its share. Tapping one highlights it in the picture.
import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { roundPercentages } from '../../../analysis/roundPercentages';
import { chooseTextColor } from '../../../color/chooseTextColor';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, radii } from '../../../constants/theme';
import { getBandName } from '../../../studies/describeView';

const MAX_NAMED_BAND_COUNT = 3;

export function BandBar({ studyState: { view$, toggleHighlight } }) {
  const bands = useSelector(view$.bands);
  const highlightedIndex = useSelector(() => {
    const highlight = view$.highlight.get();
    return highlight?.kind === 'band' ? highlight.index : null;
  });
  const [width, setWidth] = useState(Infinity);

  const percentages = roundPercentages(bands.map((band) => band.areaFraction));
  const rowCount = bands.length * MIN_TOUCH_SIZE > width ? 2 : 1;
  // Rounded down so that a full row never wraps; the bands then grow to fill it.
  const flexBasis = `${Math.floor(100 / Math.ceil(bands.length / rowCount))}%`;

  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {bands.map(({ hex }, index) => {
        const name = getBandName(index, bands.length);
        const share = `${percentages[index]}%`;
        const textColor = chooseTextColor(hex);
        return (
          <Touchable
            key={index}
            aria-label={`${name}, ${share}`}
            aria-selected={index === highlightedIndex}
            accessibilityHint="Shows where this value lies"
            onPress={() => toggleHighlight('band', index)}
            style={[styles.band, { flexBasis, backgroundColor: hex }]}
          >
            <AppText variant="label" isCompact color={textColor} style={styles.label}>
              {bands.length <= MAX_NAMED_BAND_COUNT ? `${name} ${share}` : share}
            </AppText>
            {index === highlightedIndex && (
              <View style={[styles.selection, { borderColor: textColor }]} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: radii.input,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
  },
  band: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { textAlign: 'center' },
  selection: { position: 'absolute', inset: 3, borderRadius: radii.input - 3, borderWidth: 2 },
});
