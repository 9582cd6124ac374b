// The harmony type, its fit and the painter's wheel.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeHarmony } from '../../../analysis/describeHarmony';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HarmonyWheel } from '../../../components/HarmonyWheel';
import { spacing } from '../../../constants/theme';
import { formatPercentage } from '../../../content/formatText';
import { HARMONY_LABELS } from '../../../content/labels';
import { LearnLink } from './LearnLink';

const WHEEL_DIAMETER = 176;
// At normal text size; a narrower card puts the text under the wheel.
const MIN_TEXT_WIDTH = 140;

export function HarmonyCard({ analysis }) {
  const { fontScale } = useWindowDimensions();
  const { title, sentence } = describeHarmony(analysis);
  return (
    <Card title="Harmony" style={styles.card}>
      <View style={styles.content}>
        <HarmonyWheel analysis={analysis} size={WHEEL_DIAMETER} />
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="note" isSecondary>
            {formatPercentage(analysis.harmonyFit)} fit
          </AppText>
          <AppText style={styles.sentence}>{sentence}</AppText>
        </View>
      </View>
      <LearnLink
        entryId={analysis.harmonyType}
        label={`Learn: ${HARMONY_LABELS[analysis.harmonyType]}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  sentence: { marginTop: spacing.xs, fontSize: 14, lineHeight: 20 },
});
