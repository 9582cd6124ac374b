// Decodes a working copy and computes everything that is stored about it.
import { analyzeImage } from '../analysis/analyzeImage';
import { yieldToEventLoop } from '../analysis/yieldToEventLoop';
import { decodeImage } from '../rendering/decodeImage';
import { renderMaps } from '../rendering/renderMaps';
import { readAnalysisInput } from '../rendering/samplePixels';
import { StudyError } from './StudyError';

// The share of this step's progress that has passed once the pixels are sampled, and analysed.
const SAMPLED_PROGRESS = 0.25;
const ANALYZED_PROGRESS = 0.85;

/** Returns an `onProgress` for one step, which spans `start` to `end` of the caller's progress. */
export function scaleProgress(onProgress, start, end) {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

/** Resolves with the SkImage of a stored study, which the caller disposes. */
export async function decodeWorkingCopy({ services: { files }, renderer }, study) {
  try {
    return decodeImage(renderer, await files.readBytes(files.documentUri + study.imagePath));
  } catch (cause) {
    throw new StudyError('damagedStudy', `${study.imagePath} cannot be decoded.`, { cause });
  }
}

/** Resolves with `{ analysis, maps }`. Rejects with an AbortError or with `analysisFailed`. */
export async function analyzeWorkingCopy(renderer, image, { signal, onProgress } = {}) {
  async function waitForNextStep() {
    await yieldToEventLoop();
    signal?.throwIfAborted();
  }

  try {
    // The caller has just decoded `image`, which is itself a long step.
    await waitForNextStep();
    const input = readAnalysisInput(renderer, image);
    onProgress?.(SAMPLED_PROGRESS);
    await waitForNextStep();
    const analysis = await analyzeImage(input, {
      signal,
      onProgress: scaleProgress(onProgress, SAMPLED_PROGRESS, ANALYZED_PROGRESS),
    });
    await waitForNextStep();
    const maps = renderMaps(renderer, image, analysis);
    onProgress?.(1);
    return { analysis, maps };
  } catch (cause) {
    signal?.throwIfAborted();
    throw new StudyError('analysisFailed', `The analysis failed: ${cause.message}`, { cause });
  }
}
