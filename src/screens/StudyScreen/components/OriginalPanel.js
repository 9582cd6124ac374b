// Three facts about the unaltered picture.
import { StyleSheet, View } from 'react-native';
import { findMaximumBy } from '../../../analysis/arithmetic';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { colors, radii, spacing } from '../../../constants/theme';
import { VALUE_KEY_LABELS } from '../../../content/labels';
import { getSaturationShares, getTemperatureShares } from '../../../studies/describeView';
import { panelStyles } from '../styles';
import { LearnLink } from './LearnLink';

function formatLargestShare(shares) {
  const { name, percentage } = findMaximumBy(shares, (share) => share.percentage);
  return `${percentage}% ${name}`;
}

export function OriginalPanel({ studyState: { analysis } }) {
  const facts = [
    { label: 'Values', text: VALUE_KEY_LABELS[analysis.valueKey] },
    { label: 'Temperature', text: formatLargestShare(getTemperatureShares(analysis, 'hue')) },
    { label: 'Saturation', text: formatLargestShare(getSaturationShares(analysis)) },
  ];
  return (
    <Card style={[panelStyles.panel, styles.panel]}>
      <View style={styles.facts}>
        {facts.map(({ label, text }) => (
          <View key={label} accessible aria-label={`${label}: ${text}`} style={styles.fact}>
            <AppText variant="caption" isSecondary>
              {label}
            </AppText>
            <AppText variant="label">{text}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="note" isSecondary>
        In any other view, press and hold the picture to see it like this.
      </AppText>
      <LearnLink entryId="original" label="How to look at a picture" style={styles.link} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingTop: spacing.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  fact: {
    flexGrow: 1,
    gap: 2,
    padding: 10,
    borderRadius: radii.input,
    backgroundColor: colors.control,
  },
  link: { marginTop: -spacing.md },
});
