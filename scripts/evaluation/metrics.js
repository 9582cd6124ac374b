// Classification metrics of guide scores against labels.
import { sumValues } from '../../src/analysis/arithmetic';
import { GUIDE_TYPES } from '../../src/constants/identifiers';
import { MIN_GUIDE_SCORE } from '../../src/constants/thresholds';

const MAX_USEFUL_GUIDE_COUNT = 4;

const countShown = (scores) => scores.filter((score) => score >= MIN_GUIDE_SCORE).length;

/** Returns the area under the ROC curve: the chance that a positive outscores a negative. */
export function calculateAuc(positiveScores, negativeScores) {
  const wins = positiveScores.map((positive) =>
    sumValues(negativeScores.map((negative) => (Math.sign(positive - negative) + 1) / 2)),
  );
  return sumValues(wins) / (positiveScores.length * negativeScores.length);
}

/** Returns precision, recall and F1 at `MIN_GUIDE_SCORE`. */
export function calculateDetection(positiveScores, negativeScores) {
  const truePositiveCount = countShown(positiveScores);
  const shownCount = truePositiveCount + countShown(negativeScores);
  return {
    precision: shownCount > 0 ? truePositiveCount / shownCount : 0,
    recall: truePositiveCount / positiveScores.length,
    f1: (2 * truePositiveCount) / (shownCount + positiveScores.length),
  };
}

/** `results` holds `{ present, absent, scores }`. A guide needs both labels to get a row. */
export function summarizeGuides(results) {
  return GUIDE_TYPES.flatMap((guideType) => {
    const [positiveScores, negativeScores] = ['present', 'absent'].map((label) =>
      results
        .filter((result) => result[label].includes(guideType))
        .map(({ scores }) => scores[guideType]),
    );
    if (positiveScores.length === 0 || negativeScores.length === 0) return [];
    return {
      guideType,
      presentCount: positiveScores.length,
      absentCount: negativeScores.length,
      auc: calculateAuc(positiveScores, negativeScores),
      ...calculateDetection(positiveScores, negativeScores),
    };
  });
}

/** Counts the results that show one to four guides. */
export function countUsefulResults(results) {
  return results
    .map(({ scores }) => countShown(Object.values(scores)))
    .filter((count) => count >= 1 && count <= MAX_USEFUL_GUIDE_COUNT).length;
}
