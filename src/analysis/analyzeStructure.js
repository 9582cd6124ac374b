// Finds the composition guides and the contrast regions of an image.
import { GUIDE_TYPES } from '../constants/identifiers';
import { buildPyramid } from './composition/features/buildPyramid';
import { extractFeatures, FEATURE_STEP_COUNT } from './composition/features/extractFeatures';
import guideWeights from './composition/guideWeights.json';
import { listCandidates, matchGuide } from './composition/matchGuide';
import { findContrastRegions } from './contrast/findContrastRegions';

export const STRUCTURE_STEP_COUNT = FEATURE_STEP_COUNT + 2;

/**
 * `grid` is `{ width, height, pixels }` in RGBA. Yields the name of each of `STRUCTURE_STEP_COUNT`
 * steps, then returns `{ compositionMatches, contrastRegions }`, both strongest first.
 */
export function* analyzeStructure(grid) {
  const pyramid = buildPyramid(grid);
  const contrastRegions = findContrastRegions(pyramid);
  yield 'pyramid and contrast';
  const features = yield* extractFeatures(pyramid);
  const compositionMatches = GUIDE_TYPES.map((guideType) =>
    matchGuide(guideType, listCandidates(guideType, features), guideWeights),
  ).sort((first, second) => second.score - first.score);
  yield 'guides';
  return { compositionMatches, contrastRegions };
}
