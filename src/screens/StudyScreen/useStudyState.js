// The observable view of an opened study, and the actions that change it.
import { computed, observable } from '@legendapp/state';
import { useMemo, useState } from 'react';
import { getErrorMessage } from '../../content/errorMessages';
import { usePaywall } from '../../hooks/usePaywall';
import { usePremiumObservable } from '../../hooks/usePremiumObservable';
import { useStore } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { useViewSettings } from '../../hooks/useViewSettings';
import { createView } from '../../rendering/createView';
import { applyStudyThresholds } from '../../studies/applyStudyThresholds';

// These settings renumber or hide the bands, which ends a band's highlight.
const BAND_SETTING_KEYS = ['mode', 'valueSteps', 'isGrayscale'];

/**
 * The result keeps its identity, so a component re-renders only for the observables that it selects.
 */
export function useStudyState(openedStudy) {
  const { study, analysis } = openedStudy;
  const store = useStore();
  const isPremium$ = usePremiumObservable();
  const showToast = useToast();
  const openPaywall = usePaywall(study.id);
  const { viewSettings$: screenSettings$, changeViewSettings } = useViewSettings(study.id);
  const [thresholdsByStepCount$] = useState(() => observable({ ...study.customThresholds }));

  return useMemo(() => {
    const viewSettings$ = computed(() =>
      applyStudyThresholds(screenSettings$.get(), thresholdsByStepCount$.get(), isPremium$.get()),
    );

    function changeSettings(changes) {
      const endsHighlight =
        viewSettings$.peek().highlight?.kind === 'band' &&
        BAND_SETTING_KEYS.some((key) => key in changes);
      changeViewSettings(endsHighlight ? { ...changes, highlight: null } : changes);
    }

    /** Shows `thresholds` at the current step count without storing them; null resets them. */
    function previewThresholds(thresholds) {
      const { valueSteps } = viewSettings$.peek();
      thresholdsByStepCount$.set({ ...thresholdsByStepCount$.peek(), [valueSteps]: thresholds });
    }

    function saveThresholds() {
      const { valueSteps, customThresholds } = viewSettings$.peek();
      store
        .saveCustomThresholds(study.id, valueSteps, customThresholds)
        .catch((error) => showToast(getErrorMessage(error).title));
    }

    function toggleHighlight(kind, index) {
      const { highlight } = viewSettings$.peek();
      const isCurrent = highlight?.kind === kind && highlight.index === index;
      changeSettings({ highlight: isCurrent ? null : { kind, index } });
    }

    return {
      openedStudy,
      analysis,
      viewSettings$,
      view$: computed(() => createView(analysis, viewSettings$.get())),
      changeSettings,
      previewThresholds,
      saveThresholds,
      toggleHighlight,
      openPaywall,
    };
  }, [
    openedStudy,
    analysis,
    study.id,
    store,
    isPremium$,
    screenSettings$,
    thresholdsByStepCount$,
    changeViewSettings,
    openPaywall,
    showToast,
  ]);
}
