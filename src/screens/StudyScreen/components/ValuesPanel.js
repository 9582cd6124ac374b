// The controls of the Values mode.
import { useSelector } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Slider } from '../../../components/Slider';
import { ThresholdMethodSelector } from '../../../components/ThresholdMethodSelector';
import { ToggleChip } from '../../../components/ToggleChip';
import { ValueStepSelector } from '../../../components/ValueStepSelector';
import { NOTAN_VALUE_STEPS } from '../../../constants/limits';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';
import { VALUE_KEY_LABELS } from '../../../content/labels';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { requiresPremium } from '../../../studies/tierRules';
import { panelStyles } from '../styles';
import { BandBar } from './BandBar';
import { LearnLink } from './LearnLink';
import { ValueHistogram } from './ValueHistogram';

export function ValuesPanel({ studyState }) {
  const { analysis, viewSettings$, changeSettings } = studyState;
  const isPremium = useIsPremium();
  const valueSteps = useSelector(viewSettings$.valueSteps);
  const isGrayscale = useSelector(viewSettings$.isGrayscale);
  const tinted = useSelector(viewSettings$.tinted);
  const isPureNotan = useSelector(viewSettings$.isPureNotan);
  const isNotan = valueSteps === NOTAN_VALUE_STEPS;

  // Grayscale, tinted and black and white exclude one another.
  function changeFill(fill) {
    changeSettings({ isGrayscale: false, tinted: false, isPureNotan: false, ...fill });
  }

  return (
    <Card style={panelStyles.panel}>
      <ValueStepSelector
        valueSteps={isGrayscale ? null : valueSteps}
        onChange={(stepCount) => changeSettings({ valueSteps: stepCount, isGrayscale: false })}
      />
      <ValueHistogram studyState={studyState} hasThresholds={!isGrayscale} />
      {!isGrayscale && <BandBar studyState={studyState} />}
      {!isGrayscale && (
        <View style={panelStyles.wrappingRow}>
          <ThresholdSource studyState={studyState} />
          <SimplifyControl studyState={studyState} />
        </View>
      )}
      <View style={panelStyles.wrappingRow}>
        <ToggleChip
          label="Tinted bands"
          isOn={tinted && !isGrayscale}
          isLocked={!isPremium && requiresPremium({ tinted: true })}
          onChange={(isOn) => changeFill({ tinted: isOn })}
        />
        <ToggleChip
          label="Grayscale"
          isOn={isGrayscale}
          onChange={(isOn) => changeSettings({ isGrayscale: isOn })}
        />
        {isNotan && (
          <ToggleChip
            label="Black & white"
            isOn={isPureNotan && !isGrayscale}
            onChange={(isOn) => changeFill({ isPureNotan: isOn })}
          />
        )}
      </View>
      <View style={[panelStyles.wrappingRow, styles.footer]}>
        <LearnLink entryId="values" label="How to read values" />
        <AppText variant="label">{VALUE_KEY_LABELS[analysis.valueKey]}</AppText>
      </View>
    </Card>
  );
}

/** The method that finds the thresholds or, once they have been dragged, the way back to it. */
function ThresholdSource({ studyState }) {
  const { viewSettings$, changeSettings, previewThresholds, saveThresholds } = studyState;
  const thresholdMethod = useSelector(viewSettings$.thresholdMethod);
  const isCustom = useSelector(() => viewSettings$.customThresholds.get() !== null);

  function resetThresholds() {
    previewThresholds(null);
    saveThresholds();
  }

  return isCustom ? (
    <Button
      label="Reset thresholds"
      variant="secondary"
      onPress={resetThresholds}
      style={styles.resetButton}
    />
  ) : (
    <ThresholdMethodSelector
      thresholdMethod={thresholdMethod}
      onChange={(method) => changeSettings({ thresholdMethod: method })}
    />
  );
}

function SimplifyControl({ studyState: { viewSettings$, changeSettings } }) {
  const amount = useSelector(viewSettings$.simplifyAmount);
  return (
    <View style={styles.simplify}>
      <AppText aria-hidden variant="label">
        Simplify
      </AppText>
      <Slider
        label="Simplify"
        value={amount}
        onChange={(simplifyAmount) => changeSettings({ simplifyAmount })}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  resetButton: { minHeight: MIN_TOUCH_SIZE },
  simplify: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  slider: { flexGrow: 1, minWidth: 84, marginRight: -spacing.sm },
  footer: { justifyContent: 'space-between', marginTop: -spacing.sm },
});
