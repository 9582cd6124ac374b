// Tests the scoring of candidates, and that the stored weights agree with the detectors.
import { drawExample } from '../../../scripts/evaluation/drawnExamples';
import { detectCandidates } from '../../../scripts/evaluation/examples';
import foldWeights from '../../../scripts/evaluation/foldWeights.json';
import guideWeights from './guideWeights.json';
import { matchGuide } from './matchGuide';

const MODELS = { example: { bias: -1, weights: { size: 2 } } };

function createCandidate(size, alignment, x) {
  return { model: 'example', measures: { size }, alignment, shape: { points: [{ x, y: 0.5 }] } };
}

test('the candidate with the best aligned score gives the score and the geometry', () => {
  const candidates = [createCandidate(5, 0.2, 0.1), createCandidate(0.5, 1, 0.9)];
  expect(matchGuide('centered', candidates, MODELS)).toEqual({
    guideType: 'centered',
    score: 0.5,
    geometry: { lines: [], points: [{ x: 0.9, y: 0.5 }] },
  });
});

test('a guide without candidates scores 0 and draws nothing', () => {
  expect(matchGuide('sCurve', [], MODELS)).toMatchObject({
    score: 0,
    geometry: { lines: [], points: [] },
  });
});

test('the stored weights name exactly the measures of the detectors', () => {
  const grids = [drawExample('sCurve', 0).grid, drawExample('ruleOfThirds', 3).grid];
  const candidates = grids.flatMap((grid) => Object.values(detectCandidates(grid)).flat());
  const expectedNames = Object.fromEntries(
    candidates.map(({ model, measures }) => [model, Object.keys(measures)]),
  );
  for (const models of [guideWeights, ...foldWeights]) {
    const names = Object.entries(models).map(([model, { weights }]) => [
      model,
      Object.keys(weights),
    ]);
    expect(Object.fromEntries(names)).toEqual(expectedNames);
  }
});
