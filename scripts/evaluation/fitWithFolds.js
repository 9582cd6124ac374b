// Weights the labels of the image sets and the drawn examples, and fits once per fold and once on all.
import { GUIDE_TYPES } from '../../src/constants/identifiers';
import { drawExample } from './drawnExamples';
import { detectCandidates, FOLD_COUNT, getFoldIndex } from './examples';
import { fitModels } from './fitModels';

/** The fit uses the drawn examples of the seeds below this; tests use later ones. */
export const FITTED_SEED_COUNT = 20;

// F1 peaks at a probability of F1 / 2. A present label that weighs (2 - F1) / F1 moves that peak to
// a score of 0.5, so the more accurate guides get less. Sets of under SMALL_SET_SIZE images count
// for more, or the paintings would vanish among the photographs.
// A drawn example has to score well above 0.5, hence its margin.
const SMALL_SET_SIZE = 100;
const LABEL_WEIGHTS = {
  largeSet: { present: 2.3, absent: 1, presentByGuide: { ruleOfThirds: 1.6, symmetry: 1.8 } },
  smallSet: { present: 8.5, absent: 3 },
  drawn: { present: 4, absent: 0.5, presentMargin: 1.3 },
};

function listLabels(example, weights, foldIndex) {
  return ['present', 'absent'].flatMap((label) =>
    example[label].map((guideType) => ({
      candidates: example.candidates[guideType],
      isPresent: label === 'present',
      weight:
        label === 'present'
          ? (weights.presentByGuide?.[guideType] ?? weights.present)
          : weights.absent,
      margin: label === 'present' ? (weights.presentMargin ?? 0) : 0,
      foldIndex,
    })),
  );
}

function listDrawnLabels() {
  return GUIDE_TYPES.flatMap((guideType) =>
    Array.from({ length: FITTED_SEED_COUNT }, (_, seed) => {
      const example = drawExample(guideType, seed);
      const candidates = detectCandidates(example.grid);
      return listLabels({ ...example, candidates }, LABEL_WEIGHTS.drawn, null);
    }).flat(),
  );
}

/**
 * `imageSets` holds lists of `{ file, present, absent, candidates }`. Returns `models`, fitted on
 * everything, and `foldModels`, each fitted without the images of its fold.
 */
export function fitWithFolds(imageSets) {
  const imageLabels = imageSets.flatMap((examples) => {
    const weights = LABEL_WEIGHTS[examples.length < SMALL_SET_SIZE ? 'smallSet' : 'largeSet'];
    return examples.flatMap((example) => listLabels(example, weights, getFoldIndex(example.file)));
  });
  const labels = [...imageLabels, ...listDrawnLabels()];
  return {
    models: fitModels(labels),
    foldModels: Array.from({ length: FOLD_COUNT }, (_, heldOutIndex) =>
      fitModels(labels.filter(({ foldIndex }) => foldIndex !== heldOutIndex)),
    ),
  };
}
