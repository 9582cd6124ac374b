// The controls and shares of the Temperature mode.
import { useSelector } from '@legendapp/state/react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { TemperatureBar } from '../../../components/TemperatureBar';
import { spacing } from '../../../constants/theme';
import { getTemperatureShares } from '../../../studies/describeView';
import { panelStyles } from '../styles';
import { LearnLink } from './LearnLink';

const BASIS_OPTIONS = [
  { value: 'hue', label: 'By hue' },
  { value: 'relative', label: 'Relative' },
];

const BASIS_NOTES = {
  hue: 'Neutral covers grays, and the hues between warm and cool: lemon yellow to leaf green, and deep blue to violet.',
  relative: 'Warmer and cooler than this picture’s own average.',
};

export function TemperaturePanel({ studyState: { analysis, viewSettings$, changeSettings } }) {
  const hasOverlay = useSelector(viewSettings$.hasTemperatureOverlay);
  const basis = useSelector(viewSettings$.temperatureBasis);
  const shares = getTemperatureShares(analysis, basis);

  return (
    <Card style={panelStyles.panel}>
      <SwitchRow
        label="Overlay"
        isOn={hasOverlay}
        onChange={(isOn) => changeSettings({ hasTemperatureOverlay: isOn })}
      />
      <TemperatureBar shares={shares} />
      <SegmentedControl
        label="Temperature basis"
        options={BASIS_OPTIONS}
        value={basis}
        onChange={(temperatureBasis) =>
          changeSettings({ temperatureBasis, hasTemperatureOverlay: true })
        }
        style={styles.basis}
      />
      <AppText variant="note" isSecondary>
        {BASIS_NOTES[basis]}
      </AppText>
      <LearnLink entryId="temperature" label="How to read temperature" style={styles.link} />
    </Card>
  );
}

const styles = StyleSheet.create({
  basis: { alignSelf: 'flex-start', marginTop: spacing.xs },
  link: { marginTop: -spacing.sm },
});
