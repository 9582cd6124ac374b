// Tests the warm, neutral and cool shares, by hue and relative to the image.
import { createFlatSample, createGradientSample } from '../../tests/support/pixelSamples';
import { convertPixelsToLab } from '../color/convertPixelsToLab';
import { analyzeTemperature } from './analyzeTemperature';

const ALL_NEUTRAL = { warm: 0, neutral: 1, cool: 0 };

const analyzeSample = (sample) => analyzeTemperature(convertPixelsToLab(sample));

test.each([
  [0, 40, 'warm'],
  [90, 40, 'warm'],
  [90.1, 40, 'neutral'],
  [149.9, 40, 'neutral'],
  [150.1, 40, 'cool'],
  [299.9, 40, 'cool'],
  [300.1, 40, 'neutral'],
  [329.9, 40, 'neutral'],
  [330.1, 40, 'warm'],
  [0, 8, 'warm'],
  [0, 7.9, 'neutral'],
  [240, 7.9, 'neutral'],
])('hue %d° at chroma %d is %s', (hue, chroma, expectedClass) => {
  const radians = (hue * Math.PI) / 180;
  const labPixels = { a: [chroma * Math.cos(radians)], b: [chroma * Math.sin(radians)] };
  expect(analyzeTemperature(labPixels).temperatureFractions[expectedClass]).toBe(1);
});

test('divides an image that is all warm by hue into warmer and cooler parts', () => {
  const sample = createFlatSample({ '#D9804A': 25, '#C8906E': 50, '#B49C8A': 25 });
  const { temperatureFractions, relativeTemperature } = analyzeSample(sample);
  expect(temperatureFractions.warm).toBe(1);
  expect(relativeTemperature.fractions).toEqual({ warm: 0.25, neutral: 0.5, cool: 0.25 });
});

test('a gray image is neutral by both measures', () => {
  const result = analyzeSample(createGradientSample(256, (x) => [256 * x, 256 * x, 256 * x]));
  expect(result.temperatureFractions).toEqual(ALL_NEUTRAL);
  expect(result.relativeTemperature.fractions).toEqual(ALL_NEUTRAL);
});

test('a flat color with compression noise is relatively neutral', () => {
  const sample = createFlatSample({ '#E07020': 50, '#E17021': 25, '#DF711F': 25 });
  expect(analyzeSample(sample).relativeTemperature.fractions).toEqual(ALL_NEUTRAL);
});
