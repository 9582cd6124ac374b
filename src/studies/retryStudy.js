// Runs the analysis of a failed study again, from its stored working copy.
import { markStudyFailed, saveAnalysis } from './analysisRecord';
import { analyzeWorkingCopy, decodeWorkingCopy, scaleProgress } from './analyzeWorkingCopy';

const ANALYZED_PROGRESS = 0.9;

/** Resolves with `{ study, image }`; the caller disposes `image`. A rejection leaves it failed. */
export async function retryStudy(context, location, study, { signal, onProgress }) {
  const { files } = context.services;
  const image = await decodeWorkingCopy(context, study);
  let storedStudy = study;
  try {
    const results = await analyzeWorkingCopy(context.renderer, image, {
      signal,
      onProgress: scaleProgress(onProgress, 0, ANALYZED_PROGRESS),
    });
    storedStudy = await saveAnalysis(files, location, study, results);
    signal?.throwIfAborted();
    return { study: storedStudy, image };
  } catch (error) {
    image.dispose();
    await markStudyFailed(files, location, storedStudy);
    throw error;
  }
}
