// The dominant colors: a proportional bar and a row for each.
import { useSelector } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';
import { roundPercentages } from '../../../analysis/roundPercentages';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProportionBar } from '../../../components/ProportionBar';
import { colors, radii, spacing } from '../../../constants/theme';
import { PigmentRow } from './PigmentRow';

export function PaletteSection({ studyState: { analysis, viewSettings$, toggleHighlight } }) {
  const { palette } = analysis;
  const percentages = roundPercentages(palette.map((color) => color.weight));
  const highlightedIndex = useSelector(() => {
    const highlight = viewSettings$.highlight.get();
    return highlight?.kind === 'paletteColor' ? highlight.index : null;
  });

  return (
    <Card
      title="Palette"
      accessory={
        <AppText variant="caption" isSecondary>
          Tap a color to see where it is
        </AppText>
      }
      style={styles.card}
    >
      <ProportionBar segments={palette} style={styles.bar} />
      <View>
        {palette.map((color, index) => (
          <PigmentRow
            key={color.rank}
            color={color}
            percentage={percentages[index]}
            isHighlighted={index === highlightedIndex}
            onPress={() => toggleHighlight('paletteColor', index)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  bar: {
    height: 56,
    marginBottom: -spacing.xs,
    borderRadius: radii.tile,
    outlineWidth: StyleSheet.hairlineWidth,
    outlineStyle: 'solid',
    outlineColor: colors.border,
  },
});
