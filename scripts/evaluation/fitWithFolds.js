// Weights the labels of the image sets and the drawn examples, and fits once per fold and once on all.
import { GUIDE_TYPES } from '../../src/constants/identifiers';
import { drawExample } from './drawnExamples';
import { detectCandidates, FOLD_COUNT, getFoldIndex } from './examples';
import { fitModels } from './fitModels';

/** The fit uses the drawn examples of the seeds below this; tests use later ones. */
export const FITTED_SEED_COUNT = 20;

// A present guide outweighs an absent one, which puts the best F1 near a score of 0.5. Sets of
// under SMALL_SET_SIZE images count for more, or the paintings would vanish among the photographs.
// A drawn example has to score well above 0.5, hence its margin.
const SMALL_SET_SIZE = 100;
const LABEL_WEIGHTS = {
  largeSet: { present: 2.3, absent: 1 },
  smallSet: { present: 8.5, absent: 3 },
  drawn: { present: 2, absent: 0.5, presentMargin: 1.3 },
};

function listLabels(example, weights, foldIndex) {
  return ['present', 'absent'].flatMap((label) =>
    example[label].map((guideType) => ({
      candidates: example.candidates[guideType],
      isPresent: label === 'present',
      weight: weights[label],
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
