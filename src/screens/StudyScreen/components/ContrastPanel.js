// Lists the rings of the Contrast mode, strongest first.
import { useSelector } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { colors, radii, spacing } from '../../../constants/theme';
import { capitalizeText, formatPercentage } from '../../../content/formatText';
import { describeRegionPosition, NO_CONTRAST_MESSAGE } from '../../../studies/describeView';
import { panelStyles } from '../styles';
import { EmptyPanel } from './EmptyPanel';
import { LearnLink } from './LearnLink';
import { ScoreRow } from './ScoreRow';

export function ContrastPanel({ studyState: { analysis, viewSettings$ } }) {
  const isFlipped = useSelector(viewSettings$.isFlipped);
  const learnLink = <LearnLink entryId="contrast" label="How to read contrast" />;

  if (analysis.contrastRegions.length === 0) {
    return (
      <EmptyPanel
        title={NO_CONTRAST_MESSAGE}
        detail="Light never meets dark sharply in this picture, so there is nothing to ring."
      >
        {learnLink}
      </EmptyPanel>
    );
  }

  return (
    <Card title="Where light meets dark" style={styles.panel}>
      {analysis.contrastRegions.map((region) => {
        const position = describeRegionPosition(region, isFlipped);
        return (
          <View
            key={region.rank}
            accessible
            aria-label={`Ring ${region.rank}, ${position}, ${formatPercentage(region.strength)}`}
            style={styles.region}
          >
            <View style={styles.rankBadge}>
              <AppText variant="label" isCompact color={colors.inverseText}>
                {region.rank}
              </AppText>
            </View>
            <View style={panelStyles.fill}>
              <ScoreRow label={capitalizeText(position)} score={region.strength} />
            </View>
          </View>
        );
      })}
      {learnLink}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: spacing.xs },
  region: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: spacing.md },
  rankBadge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
