// Runs the analysis that the Analysing route describes, and cancels it when the screen goes away.
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from '../../hooks/useStore';
import { discardFile } from '../../studies/temporaryFiles';

/**
 * @param params `{ pickedImage, previewFile, source, crop }` for a new study, or `{ studyId }` for
 * a failed one
 * @param onComplete receives the id of the ready study
 */
export function useAnalysis(params, onComplete) {
  const store = useStore();
  const [request, setRequest] = useState(params);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState(null);
  const reportCompletion = useEffectEvent(onComplete);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const options = { signal, onProgress: setProgress };
    const analysis = request.studyId
      ? store.retryStudy(request.studyId, options).then(() => request.studyId)
      : store.createStudy({ ...request, ...options });
    analysis.then(
      (studyId) => signal.aborted || reportCompletion(studyId),
      (failure) => signal.aborted || setError(failure),
    );
    return () => controller.abort();
  }, [store, request]);

  // After some failures the store keeps the picked file for a Retry, which leaving rules out.
  useEffect(
    () => () => params.pickedImage && discardFile(store.services.files, params.pickedImage.uri),
    [store, params],
  );

  function retryAnalysis() {
    setRequest(error.studyId ? { studyId: error.studyId } : { ...request, previewFile: null });
    setProgress(0);
    setError(null);
  }

  return { progress, error, retryAnalysis };
}
