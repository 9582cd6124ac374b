// The guides that the picture follows, strongest first. Tapping one draws it.
import { useSelector } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';
import { describeGuide } from '../../../analysis/composition/describeGuide';
import { selectStrongGuides } from '../../../analysis/composition/selectStrongGuides';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { formatPercentage } from '../../../content/formatText';
import { GUIDE_LABELS } from '../../../content/labels';
import { NO_GUIDE_MESSAGE } from '../../../studies/describeView';
import { EmptyPanel } from './EmptyPanel';
import { LearnLink } from './LearnLink';
import { ScoreRow } from './ScoreRow';

export function CompositionPanel({ studyState }) {
  const { analysis, viewSettings$, view$, changeSettings } = studyState;
  const drawnGuideType = useSelector(() => view$.guide.get()?.guideType);
  const isFlipped = useSelector(viewSettings$.isFlipped);
  const matches = selectStrongGuides(analysis.compositionMatches);

  if (matches.length === 0) {
    return (
      <EmptyPanel
        title={NO_GUIDE_MESSAGE}
        detail="Many good pictures follow none of the ten. Look at the big shapes in Values instead."
      >
        <LearnLink entryId="composition" label="How to read composition" />
      </EmptyPanel>
    );
  }

  return (
    <Card style={styles.panel}>
      <View role="radiogroup" aria-label="Guides">
        {matches.map((match) => {
          const { guideType, score } = match;
          const isDrawn = guideType === drawnGuideType;
          const sentence = describeGuide(match, { isFlipped });
          return (
            <Touchable
              key={guideType}
              role="radio"
              aria-label={`${GUIDE_LABELS[guideType]}, ${formatPercentage(score)}. ${sentence}`}
              aria-checked={isDrawn}
              onPress={() => changeSettings({ guideType })}
              style={[styles.guide, isDrawn && styles.drawnGuide]}
            >
              <ScoreRow label={GUIDE_LABELS[guideType]} score={score} />
              <AppText variant="note" isSecondary>
                {sentence}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <LearnLink
        entryId={drawnGuideType}
        label={`Learn: ${GUIDE_LABELS[drawnGuideType]}`}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 6, paddingBottom: spacing.xs },
  guide: { gap: 2, padding: 10, borderRadius: radii.input },
  drawnGuide: {
    backgroundColor: colors.control,
    boxShadow: `inset 0 0 0 1px ${colors.strongBorder}`,
  },
  link: { paddingHorizontal: 10 },
});
