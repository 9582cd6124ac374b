// Turns labelled grids into the examples that the fit and the evaluation share.
import { createHash } from 'node:crypto';

import { buildPyramid } from '../../src/analysis/composition/features/buildPyramid';
import { extractFeatures } from '../../src/analysis/composition/features/extractFeatures';
import { listCandidates, matchGuide } from '../../src/analysis/composition/matchGuide';
import { GUIDE_TYPES } from '../../src/constants/identifiers';

export const FOLD_COUNT = 5;

/** Runs `generator` to its end and returns its result. */
export function runToCompletion(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}

/** The fold depends only on `fileName`, so an image keeps it in whatever set it appears. */
export function getFoldIndex(fileName) {
  return createHash('sha256').update(fileName).digest()[0] % FOLD_COUNT;
}

/** Returns the candidates of each guide type. */
export function detectCandidates(grid) {
  const features = runToCompletion(extractFeatures(buildPyramid(grid)));
  return Object.fromEntries(GUIDE_TYPES.map((type) => [type, listCandidates(type, features)]));
}

/** Returns the score of each guide type. */
export function scoreGuides(candidates, models) {
  return Object.fromEntries(
    GUIDE_TYPES.map((type) => [type, matchGuide(type, candidates[type], models).score]),
  );
}
