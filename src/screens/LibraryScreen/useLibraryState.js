// The Library's search, selection and open overlay, and what each press does.
import { useSelector } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { usePaywall } from '../../hooks/usePaywall';
import { useStore } from '../../hooks/useStore';
import { canCreateStudy } from '../../studies/tierRules';
import { searchStudies } from './searchStudies';

/** @param compareWithId set by another screen to start a comparison with that study */
export function useLibraryState(compareWithId) {
  const navigation = useNavigation();
  const store = useStore();
  const openPaywall = usePaywall();
  const allStudies = useSelector(store.studies$);
  // null, or the text of the open search field.
  const [query, setQuery] = useState(null);
  // null, or `{ purpose: 'compare' | 'delete', ids }`.
  const [localSelection, setLocalSelection] = useState(null);
  // null, or `{ kind: 'actions' | 'rename' | 'delete', study }`, or `{ kind: 'limit', source }`.
  const [overlay, setOverlay] = useState(null);

  const selection = useMemo(
    () => (compareWithId ? { purpose: 'compare', ids: [compareWithId] } : localSelection),
    [compareWithId, localSelection],
  );
  const setSelection = useCallback(
    (nextSelection) => {
      navigation.setParams({ compareWithId: undefined });
      setLocalSelection(nextSelection);
    },
    [navigation],
  );

  const isComparing = selection?.purpose === 'compare';
  const studies = useMemo(() => {
    if (isComparing) return allStudies.filter((study) => study.status === 'ready');
    return searchStudies(allStudies, query ?? '');
  }, [allStudies, query, isComparing]);

  // Android can close the app while the picker is open; its result arrives at the next launch.
  useEffect(() => {
    store.takePendingImage().then((pickedImage) => {
      if (pickedImage) navigation.navigate('Capture', { source: 'library', pickedImage });
    });
  }, [store, navigation]);

  function startCapture(source) {
    if (canCreateStudy(store.studyCount$.peek(), store.isPremium$.peek())) {
      navigation.navigate('Capture', { source });
    } else {
      setOverlay({ kind: 'limit', source });
    }
  }

  const showActions = useCallback((study) => {
    impactAsync(ImpactFeedbackStyle.Light);
    setOverlay({ kind: 'actions', study });
  }, []);

  const openStudy = useCallback(
    (study) => {
      if (study.status === 'ready') navigation.navigate('Study', { studyId: study.id });
      else if (study.status === 'failed') navigation.navigate('Analysing', { studyId: study.id });
      else setOverlay({ kind: 'actions', study });
    },
    [navigation],
  );

  function selectStudy(study) {
    selectionAsync();
    const [firstId] = selection.ids;
    if (selection.purpose === 'delete') {
      setOverlay({ kind: 'delete', study });
    } else if (firstId && firstId !== study.id) {
      setSelection(null);
      navigation.navigate('Compare', { studyIds: [firstId, study.id] });
    } else {
      setSelection({ purpose: 'compare', ids: firstId ? [] : [study.id] });
    }
  }

  return {
    studies,
    canCompare: allStudies.filter((study) => study.status === 'ready').length >= 2,
    query,
    setQuery,
    selection,
    setSelection,
    overlay,
    setOverlay,
    startCapture,
    startCaptureAfterPurchase: (source) => openPaywall(() => startCapture(source)),
    showActions,
    openStudy,
    selectStudy,
  };
}
