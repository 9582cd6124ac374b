// Tests the fit on labels whose rule is known.
import { matchGuide } from '../../src/analysis/composition/matchGuide';
import { fitModels } from './fitModels';

const createCandidates = (signal) => [
  { model: 'example', measures: { signal, opposite: -signal }, alignment: 1, shape: {} },
];

const models = fitModels(
  Array.from({ length: 101 }, (_, signal) => ({
    candidates: createCandidates(signal),
    isPresent: signal > 60,
    weight: 1,
    margin: 0,
  })),
);

test('the fitted score crosses 0.5 where the labels change', () => {
  expect(matchGuide('triangle', createCandidates(55), models).score).toBeLessThan(0.5);
  expect(matchGuide('triangle', createCandidates(66), models).score).toBeGreaterThan(0.5);
});

test('a measure that works against its name gets no weight', () => {
  expect(models.example.weights.opposite).toBe(0);
});
