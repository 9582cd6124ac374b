// Scores a detector's candidates with logistic models, and keeps the best as the guide's match.
//
// A candidate is one way in which the image could follow a guide:
// - `model`: the key of its weights in guideWeights.json.
// - `evidence`, `counterEvidence`: named measures that raise and that lower its score.
// - `alignment`: 0-1, a fixed factor for being in the position that the guide defines (default 1).
// - `shape`: the argument of `createGeometry`.
import { findMaximumBy } from '../arithmetic';
import { createGeometry } from './geometry';
import { DETECTORS } from './guides';
import { computeRamp, roundFraction } from './math';

// Flat images, noise and plain gradients stay below the first value; pictures exceed the second.
const EDGE_PROMINENCE_RANGE = [0.95, 1.2];
// Keeps misaligned candidates in the order of their evidence, far below any score that is shown.
const MIN_ALIGNMENT = 0.1;

/** Returns `{ model, measures, alignment, shape }[]`, with counter-evidence negated. */
export function listCandidates(guideType, features) {
  const structure = computeRamp(features.layout.edgeProminence, ...EDGE_PROMINENCE_RANGE);
  return DETECTORS[guideType](features).map((candidate) => {
    const { model, evidence, counterEvidence, alignment = 1, shape } = candidate;
    const measures = { ...evidence };
    for (const [name, value] of Object.entries(counterEvidence)) measures[name] = -value;
    return { model, measures, alignment: Math.max(MIN_ALIGNMENT, alignment) * structure, shape };
  });
}

export function computeSigmoid(logit) {
  return 1 / (1 + Math.exp(-logit));
}

function scoreCandidate({ model, measures, alignment }, models) {
  const { bias, weights } = models[model];
  let logit = bias;
  for (const [name, weight] of Object.entries(weights)) logit += weight * measures[name];
  return alignment * computeSigmoid(logit);
}

/** Returns `{ guideType, score, geometry }`. `models` is the content of guideWeights.json. */
export function matchGuide(guideType, candidates, models) {
  const best = findMaximumBy(candidates, (candidate) => scoreCandidate(candidate, models));
  const score = best ? roundFraction(scoreCandidate(best, models)) : 0;
  return { guideType, score, geometry: createGeometry(score > 0 ? best.shape : {}) };
}
