// Tests the whole pipeline: its result on any input, its progress, and cancellation.
import * as fc from 'fast-check';

import {
  createFlatSample,
  createGradientSample,
  createSample,
  PROPERTY_OPTIONS,
  rgbArbitrary,
} from '../../tests/support/pixelSamples';
import { GUIDE_TYPES } from '../constants/identifiers';
import { analysisSchema } from './analysisSchema';
import { analyzeImage } from './analyzeImage';
import { sumValues } from './arithmetic';
import { STAGE_COUNT } from './runAnalysisStages';

const createInput = (pixels, width) => ({
  samplePixels: pixels,
  grid: { width, height: pixels.length / 4 / width, pixels },
});

const GRADIENT_INPUT = createInput(
  createGradientSample(32 * 24, (x) => [255 * x, 90, 255 - 255 * x]),
  32,
);

function expectValidAnalysis(analysis) {
  // The round trip fails on NaN, on -0, and on any field that the schema would drop.
  expect(analysisSchema.parse(JSON.parse(JSON.stringify(analysis)))).toEqual(analysis);

  const shareLists = [
    analysis.palette.map(({ weight }) => weight),
    Object.values(analysis.temperatureFractions),
    Object.values(analysis.relativeTemperature.fractions),
    Object.values(analysis.saturationFractions),
  ];
  shareLists.forEach((shares) => expect(sumValues(shares)).toBeCloseTo(1, 4));
  expect(Math.min(...shareLists[0])).toBeGreaterThanOrEqual(0.02);

  const coordinates = analysis.compositionMatches
    .flatMap(({ geometry }) => [
      ...geometry.points,
      ...geometry.lines.flatMap((line) => line.points),
    ])
    .flatMap(({ x, y }) => [x, y]);
  expect(coordinates.filter((coordinate) => coordinate < 0 || coordinate > 1)).toEqual([]);
  expect(analysis.compositionMatches).toHaveLength(GUIDE_TYPES.length);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['an all-white image', '#FFFFFF', 64, 8],
  ['an all-black image', '#000000', 64, 8],
  ['one pixel', '#C8503C', 1, 1],
  ['one column', '#3C50C8', 256, 1],
])('analyzes %s', async (_, hex, pixelCount, width) => {
  const analysis = await analyzeImage(createInput(createFlatSample({ [hex]: pixelCount }), width));
  expectValidAnalysis(analysis);
  expect(analysis).toMatchObject({
    palette: [{ rank: 1, hex, weight: 1 }],
    harmonyType: 'monochromatic',
    lightnessDeviation: 0,
    relativeTemperature: { fractions: { neutral: 1 } },
  });
});

test('gives a valid analysis of any small image', async () => {
  const sideArbitrary = fc.integer({ min: 1, max: 16 });
  const inputArbitrary = fc
    .tuple(sideArbitrary, sideArbitrary)
    .chain(([width, height]) =>
      fc
        .array(rgbArbitrary, { minLength: width * height, maxLength: width * height })
        .map((rgbs) => createInput(createSample(rgbs), width)),
    );
  await fc.assert(
    fc.asyncProperty(inputArbitrary, async (input) =>
      expectValidAnalysis(await analyzeImage(input)),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 25 },
  );
}, 60_000);

test('reports the mean color and the shares of muted, moderate and vivid pixels', async () => {
  const pixels = createFlatSample({ '#808080': 2, '#A07850': 1, '#FF0000': 1 });
  expect(await analyzeImage(createInput(pixels, 2))).toMatchObject({
    meanRgb: [168, 94, 84],
    saturationFractions: { muted: 0.5, moderate: 0.25, vivid: 0.25 },
  });
});

test('gives the same analysis twice', async () => {
  expect(await analyzeImage(GRADIENT_INPUT)).toEqual(await analyzeImage(GRADIENT_INPUT));
});

test('reports progress after each stage, ending at 1', async () => {
  const fractions = [];
  await analyzeImage(GRADIENT_INPUT, { onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual(Array.from({ length: STAGE_COUNT }, (_, i) => (i + 1) / STAGE_COUNT));
});

test.each(Array.from({ length: STAGE_COUNT + 1 }, (_, i) => i))(
  'stops with an AbortError when aborted after %d stages',
  async (stageCount) => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => {
      if (onProgress.mock.calls.length === stageCount) controller.abort();
    });
    if (stageCount === 0) controller.abort();
    await expect(
      analyzeImage(GRADIENT_INPUT, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(onProgress).toHaveBeenCalledTimes(stageCount);
  },
);

test('lets a pending timer cancel it after a slow stage', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(analyzeImage(GRADIENT_INPUT, { signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('sets no timer while the stages fit in one time slice', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(0);
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  await analyzeImage(GRADIENT_INPUT);
  expect(setTimeoutSpy).not.toHaveBeenCalled();
});

test('rejects an empty sample', async () => {
  await expect(analyzeImage({ ...GRADIENT_INPUT, samplePixels: new Uint8Array() })).rejects.toThrow(
    'samplePixels.length',
  );
});

test('the schema rejects a histogram whose columns differ in length', async () => {
  const analysis = await analyzeImage(GRADIENT_INPUT);
  analysis.lightnessHistogram.pixelCounts.pop();
  expect(analysisSchema.safeParse(analysis).success).toBe(false);
});
