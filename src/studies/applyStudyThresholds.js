// Combines a screen's view settings with the thresholds that one study has saved.
import { restrictViewSettings } from './tierRules';

/** Returns the settings with the thresholds of their step count, as far as the tier allows. */
export function applyStudyThresholds(viewSettings, thresholdsByStepCount, isPremium) {
  const customThresholds = thresholdsByStepCount[viewSettings.valueSteps] ?? null;
  return restrictViewSettings({ ...viewSettings, customThresholds }, isPremium);
}
