// Runs the analysis without blocking the event loop, with progress and cancellation.
import { runAnalysisStages, STAGE_COUNT } from './runAnalysisStages';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Increase this when results change; a study with an older version is analyzed again. */
export const ANALYSIS_VERSION = 1;

// A timer can cost a whole frame in React Native, so short stages share one time slice.
const TIME_SLICE_MS = 20;

/**
 * `input` is `{ samplePixels, grid }`, both RGBA. Resolves with the object that `analysisSchema`
 * describes. `onProgress` receives the finished fraction after each stage.
 */
export async function analyzeImage(input, { signal, onProgress } = {}) {
  const stages = runAnalysisStages(input);
  let sliceStartMs = Date.now();
  for (let stageNumber = 1; ; stageNumber++) {
    signal?.throwIfAborted();
    const { done, value } = stages.next();
    if (done) return { version: ANALYSIS_VERSION, ...value };

    onProgress?.(stageNumber / STAGE_COUNT);
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
}
