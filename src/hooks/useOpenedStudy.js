// Holds a study's records and decoded image for as long as a screen shows them.
import { useEffect, useState } from 'react';
import { useStore } from './useStore';

/** Returns `{ openedStudy }`, `{ error }`, or neither while loading. */
export function useOpenedStudy(studyId) {
  const store = useStore();
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const opening = store.openStudy(studyId).then(
      (openedStudy) => ({ studyId, openedStudy }),
      (error) => ({ studyId, error }),
    );
    opening.then((outcome) => isCurrent && setResult(outcome));
    return () => {
      isCurrent = false;
      setResult({});
      opening.then(({ openedStudy }) => openedStudy?.release());
    };
  }, [store, studyId]);

  return result.studyId === studyId ? result : {};
}
