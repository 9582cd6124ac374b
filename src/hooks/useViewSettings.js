// The view settings of one screen: started from Prefs, limited to the tier, and remembered.
import { computed, observable } from '@legendapp/state';
import { useCallback, useState } from 'react';
import { DEFAULT_VIEW_SETTINGS } from '../constants/viewSettings';
import { getErrorMessage } from '../content/errorMessages';
import { requiresPremium, restrictViewSettings } from '../studies/tierRules';
import { usePaywall } from './usePaywall';
import { usePremiumObservable } from './usePremiumObservable';
import { useStore } from './useStore';
import { useToast } from './useToast';

const PREF_KEY_BY_SETTING = {
  mode: 'lastMode',
  valueSteps: 'valueSteps',
  tinted: 'tinted',
  thresholdMethod: 'thresholdMethod',
};

function convertPrefsToSettings(prefs) {
  return Object.fromEntries(
    Object.entries(PREF_KEY_BY_SETTING).map(([setting, prefKey]) => [setting, prefs[prefKey]]),
  );
}

function convertSettingsToPrefs(settings) {
  return Object.fromEntries(
    Object.entries(PREF_KEY_BY_SETTING)
      .filter(([setting]) => setting in settings)
      .map(([setting, prefKey]) => [prefKey, settings[setting]]),
  );
}

/**
 * Returns `viewSettings$`, which never holds a setting that the tier lacks, and
 * `changeViewSettings(changes)`, which goes through the Paywall for such a setting.
 * @param studyId illustrates the Paywall
 */
export function useViewSettings(studyId) {
  const store = useStore();
  const isPremium$ = usePremiumObservable();
  const showToast = useToast();
  const openPaywall = usePaywall(studyId);

  const [chosenSettings$] = useState(() =>
    observable({ ...DEFAULT_VIEW_SETTINGS, ...convertPrefsToSettings(store.prefs$.peek()) }),
  );
  const [viewSettings$] = useState(() =>
    computed(() => restrictViewSettings(chosenSettings$.get(), isPremium$.get())),
  );

  const changeViewSettings = useCallback(
    (changes) => {
      function applyChanges() {
        chosenSettings$.set({ ...chosenSettings$.peek(), ...changes });
        const prefChanges = convertSettingsToPrefs(changes);
        if (Object.keys(prefChanges).length > 0) {
          store.updatePrefs(prefChanges).catch((error) => showToast(getErrorMessage(error).title));
        }
      }
      if (requiresPremium(changes) && !store.isPremium$.peek()) openPaywall(applyChanges);
      else applyChanges();
    },
    [chosenSettings$, openPaywall, showToast, store],
  );

  return { viewSettings$, changeViewSettings };
}
