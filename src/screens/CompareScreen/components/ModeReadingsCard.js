// The current mode's controls, and what it shows in each study.
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { ThresholdMethodSelector } from '../../../components/ThresholdMethodSelector';
import { ToggleChip } from '../../../components/ToggleChip';
import { ValueStepSelector } from '../../../components/ValueStepSelector';
import { spacing } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { requiresPremium } from '../../../studies/tierRules';
import { MODE_READINGS } from './modeReadings';
import { SideColumns } from './SideColumns';

export function ModeReadingsCard({
  sides,
  viewSettings: { mode, valueSteps, thresholdMethod, tinted },
  hasSameThresholds,
  onChangeViewSettings,
  onChangeSameThresholds,
}) {
  const isPremium = useIsPremium();
  const hasLargeText = useHasLargeText();
  const Reading = MODE_READINGS[mode];
  if (!Reading) return null;

  return (
    <Card>
      {mode === 'values' && (
        <>
          <SwitchRow
            label="Same thresholds"
            detail="Use the first’s bands for both"
            isOn={hasSameThresholds}
            onChange={onChangeSameThresholds}
          />
          <ValueStepSelector
            valueSteps={valueSteps}
            onChange={(value) => onChangeViewSettings({ valueSteps: value })}
          />
          <View style={[styles.methods, !hasLargeText && styles.methodRow]}>
            <ThresholdMethodSelector
              thresholdMethod={thresholdMethod}
              onChange={(value) => onChangeViewSettings({ thresholdMethod: value })}
            />
            <ToggleChip
              label="Tinted"
              isOn={tinted}
              isLocked={!isPremium && requiresPremium({ tinted: true })}
              onChange={(value) => onChangeViewSettings({ tinted: value })}
            />
          </View>
        </>
      )}
      <SideColumns sides={sides} Reading={Reading} />
    </Card>
  );
}

const styles = StyleSheet.create({
  methods: { gap: spacing.sm },
  methodRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
