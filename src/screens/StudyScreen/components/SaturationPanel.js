// The legend and shares of the Saturation mode.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ShareLegend } from '../../../components/ShareLegend';
import { radii, saturationRamp, spacing } from '../../../constants/theme';
import { getSaturationShares } from '../../../studies/describeView';
import { panelStyles } from '../styles';
import { LearnLink } from './LearnLink';

export function SaturationPanel({ studyState: { analysis } }) {
  return (
    <Card title="From gray to pure color" style={[panelStyles.panel, styles.panel]}>
      <View aria-hidden style={styles.ramp} />
      <ShareLegend shares={getSaturationShares(analysis)} />
      <AppText variant="note" isSecondary>
        Vivid passages glow and muted ones sink into the dark. The scale is the same for every
        study.
      </AppText>
      <LearnLink entryId="saturation" label="How to read saturation" style={styles.link} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.lg },
  ramp: {
    height: 12,
    marginTop: spacing.xs,
    borderRadius: radii.round,
    backgroundImage: `linear-gradient(to right, ${saturationRamp.join(', ')})`,
  },
  link: { marginTop: -spacing.sm },
});
