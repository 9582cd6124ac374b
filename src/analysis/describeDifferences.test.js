// Tests Compare's sentences on samples that differ in one known way.
import { createFlatSample } from '../../tests/support/pixelSamples';
import { convertPixelsToLab } from '../color/convertPixelsToLab';
import { analyzeSaturation } from './analyzeSaturation';
import { analyzeTemperature } from './analyzeTemperature';
import { describeDifferences } from './describeDifferences';
import { analyzeValues } from './values/analyzeValues';

function analyzeColors(hexes) {
  const sample = createFlatSample(Object.fromEntries(hexes.map((hex) => [hex, 1])));
  const labPixels = convertPixelsToLab(sample);
  return {
    ...analyzeValues(sample, labPixels.lightness),
    ...analyzeTemperature(labPixels),
    ...analyzeSaturation(labPixels),
  };
}

test.each([
  [['#808080'], ['#787878'], 'lightness', 'The second is a little darker overall.'],
  [['#808080'], ['#D0D0D0'], 'lightness', 'The second is much lighter overall.'],
  [['#303030', '#C0C0C0'], ['#404040', '#B0B0B0'], 'contrast', 'The second has less contrast.'],
  [['#808080'], ['#8C7E74'], 'temperature', 'The second is warmer.'],
  [['#B07040'], ['#4070B0'], 'temperature', 'The second is much cooler.'],
  [['#708070'], ['#20A020'], 'saturation', 'The second is much more saturated.'],
])('%j against %j differs in %s', (firstHexes, secondHexes, topic, sentence) => {
  const differences = describeDifferences(analyzeColors(firstHexes), analyzeColors(secondHexes));
  expect(differences).toContainEqual({ topic, sentence });
});

test('claims no difference that is too small to see', () => {
  const differences = describeDifferences(analyzeColors(['#A06040']), analyzeColors(['#A16141']));
  expect(differences.map(({ sentence }) => sentence)).toEqual(
    new Array(4).fill(expect.stringMatching(/^Both /)),
  );
});
