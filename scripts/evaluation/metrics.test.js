// Tests the classification metrics on cases small enough to count.
import { calculateAuc, calculateDetection, countUsefulResults, summarizeGuides } from './metrics';

test('AUC counts a tie as half', () => {
  expect(calculateAuc([0.9, 0.4], [0.4, 0.1])).toBe(0.875);
});

test('precision, recall and F1 count scores from 0.5 up', () => {
  expect(calculateDetection([0.5, 0.2, 0.1], [0.8, 0.3])).toEqual({
    precision: 0.5,
    recall: 1 / 3,
    f1: 0.4,
  });
});

test('an undetermined label counts neither way', () => {
  const results = [
    { present: ['triangle'], absent: [], scores: { triangle: 0.8 } },
    { present: [], absent: ['triangle'], scores: { triangle: 0.2 } },
    { present: [], absent: [], scores: { triangle: 0.9 } },
  ];
  expect(summarizeGuides(results)).toMatchObject([{ guideType: 'triangle', auc: 1, f1: 1 }]);
});

test('results with no guide or with five are not useful', () => {
  const results = [0, 1, 4, 5].map((count) => ({ scores: { ...Array(count).fill(1) } }));
  expect(countUsefulResults(results)).toBe(2);
});
