// What the free tier and Premium may see and do. No other module decides this.
import { MODES } from '../constants/identifiers';
import { FREE_EXPORT_EDGE, FREE_STUDY_LIMIT, FREE_VALUE_STEPS } from '../constants/limits';

const PREMIUM_MODES = ['composition', 'contrast'];

// The only value that the free tier allows for each of these view settings.
const FREE_VIEW_SETTINGS = {
  valueSteps: FREE_VALUE_STEPS,
  tinted: false,
  isPureNotan: false,
  customThresholds: null,
};

export function isModeLocked(mode, isPremium) {
  return !isPremium && PREMIUM_MODES.includes(mode);
}

export function getAllowedModes(isPremium) {
  return MODES.filter((mode) => !isModeLocked(mode, isPremium));
}

/** Whether any setting present in `partialViewSettings` is a Premium one. */
export function requiresPremium(partialViewSettings) {
  return (
    isModeLocked(partialViewSettings.mode, false) ||
    Object.entries(FREE_VIEW_SETTINGS).some(
      ([key, freeValue]) => (partialViewSettings[key] ?? freeValue) !== freeValue,
    )
  );
}

/** Returns `viewSettings` itself if the tier allows them, and otherwise the nearest free ones. */
export function restrictViewSettings(viewSettings, isPremium) {
  if (isPremium || !requiresPremium(viewSettings)) return viewSettings;
  const mode = isModeLocked(viewSettings.mode, false) ? 'original' : viewSettings.mode;
  return { ...viewSettings, ...FREE_VIEW_SETTINGS, mode };
}

/** Returns null for no limit. */
export function getStudyLimit(isPremium) {
  return isPremium ? null : FREE_STUDY_LIMIT;
}

export function canCreateStudy(studyCount, isPremium) {
  return isPremium || studyCount < FREE_STUDY_LIMIT;
}

/** The long edge of an exported file. Premium's is never smaller than the free tier's. */
export function getExportEdge(workingEdge, isPremium) {
  return isPremium ? Math.max(workingEdge, FREE_EXPORT_EDGE) : FREE_EXPORT_EDGE;
}
