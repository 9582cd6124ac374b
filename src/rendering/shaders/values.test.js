// The pixels of Values mode.
import { loadNodeRenderer } from '../../../scripts/skia/loadNodeRenderer';
import { getChannelSpread, listFlatColors } from '../../../tests/support/imagePixels';
import {
  createBitmap,
  createGray,
  createStripes,
  findPixels,
  getMaxDifference,
  getPixel,
  readStripes,
} from '../../../tests/support/pixels';
import { createRenderedStudy } from '../../../tests/support/renderedStudy';
import { convertLabToRgb, convertRgbToLab } from '../../color/conversions';
import { createView } from '../createView';

const GRADIENT = createBitmap(128, 16, (x, y) => [2 * x, 1.6 * x + y, 40 + x]);
const STEP_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9];

let renderer;
let gradientStudy;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
  gradientStudy = await createRenderedStudy(renderer, GRADIENT);
});

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const listRgbs = (bitmap) => listFlatColors(bitmap, 0).map((color) => color.rgb);

/** The colors of the gradient that lie under `bandRgb` in `rendered`. */
function listSourceRgbs(rendered, bandRgb) {
  return findPixels(rendered, (rgb) => getMaxDifference(rgb, bandRgb) === 0).map(({ x, y }) =>
    getPixel(GRADIENT, x, y),
  );
}

test.each(STEP_COUNTS)('%i bands each cover an equal area, within 2 points', (valueSteps) => {
  const colors = listFlatColors(gradientStudy.renderView({ mode: 'values', valueSteps }), 0);
  expect(colors).toHaveLength(valueSteps);
  for (const { areaFraction } of colors) {
    expect(Math.abs(areaFraction - 1 / valueSteps)).toBeLessThan(0.02);
  }
});

test.each([2, 3, 9])('each of %i bands is the gray of its mean L*', (valueSteps) => {
  const rendered = gradientStudy.renderView({ mode: 'values', valueSteps });
  for (const rgb of listRgbs(rendered)) {
    const lightnesses = listSourceRgbs(rendered, rgb).map((source) => convertRgbToLab(source)[0]);
    expect(getChannelSpread(rgb)).toBe(0);
    expect(
      getMaxDifference(rgb, convertLabToRgb([getMean(lightnesses), 0, 0])),
    ).toBeLessThanOrEqual(1);
  }
});

test('each of 7 tinted bands is its mean color', () => {
  const rendered = gradientStudy.renderView({ mode: 'values', valueSteps: 7, tinted: true });
  expect(listRgbs(rendered)).toHaveLength(7);
  for (const rgb of listRgbs(rendered)) {
    const sourceRgbs = listSourceRgbs(rendered, rgb);
    const meanRgb = [0, 1, 2].map((channel) =>
      getMean(sourceRgbs.map((source) => source[channel])),
    );
    expect(getMaxDifference(rgb, meanRgb)).toBeLessThanOrEqual(1);
  }
});

test.each([3, 9])('three flat tones stay themselves at %i steps', async (valueSteps) => {
  const tones = [30, 31, 220].map(createGray);
  const { renderView } = await createRenderedStudy(renderer, createStripes(tones));
  expect(readStripes(renderView({ mode: 'values', valueSteps }), 3)).toEqual(tones);
});

test('Natural separates a small light area that Equal areas merges', async () => {
  const bitmap = createBitmap(100, 4, (x) => createGray(x < 94 ? 10 + x * 0.7 : 220));
  const { renderView } = await createRenderedStudy(renderer, bitmap);
  const renderLight = (thresholdMethod) =>
    getPixel(renderView({ mode: 'values', thresholdMethod }), 97, 0);
  expect(renderLight('natural')).toEqual(createGray(220));
  expect(renderLight('equalAreas')[0]).toBeLessThan(120);
});

test('custom thresholds decide where the bands meet', () => {
  const rendered = gradientStudy.renderView({ mode: 'values', customThresholds: [20, 70] });
  const lightnesses = listSourceRgbs(rendered, listRgbs(rendered)[1]).map(
    (rgb) => convertRgbToLab(rgb)[0],
  );
  expect(Math.min(...lightnesses)).toBeCloseTo(20, 0);
  expect(Math.max(...lightnesses)).toBeCloseTo(70, 0);
});

test('the pure notan is black and white', () => {
  const rendered = gradientStudy.renderView({ mode: 'values', valueSteps: 2, isPureNotan: true });
  expect(readStripes(rendered, 2)).toEqual([createGray(0), createGray(255)]);
});

test('the pure notan option leaves other step counts alone', () => {
  expect(gradientStudy.renderView({ mode: 'values', isPureNotan: true })).toEqual(
    gradientStudy.renderView({ mode: 'values' }),
  );
});

test('the pure notan of a flat light image is white', async () => {
  const { renderView } = await createRenderedStudy(renderer, createStripes([createGray(230)]));
  expect(listRgbs(renderView({ mode: 'values', valueSteps: 2, isPureNotan: true }))).toEqual([
    createGray(255),
  ]);
});

test('plain grayscale gives each pixel the gray of its own L*', () => {
  const rendered = gradientStudy.renderView({ mode: 'values', isGrayscale: true });
  const expected = createBitmap(GRADIENT.width, GRADIENT.height, (x, y) =>
    convertLabToRgb([convertRgbToLab(getPixel(GRADIENT, x, y))[0], 0, 0]),
  );
  expect(getMaxDifference(rendered.pixels, expected.pixels)).toBeLessThanOrEqual(1);
});

test("a band source applies another study's thresholds and grays", async () => {
  const reference = await createRenderedStudy(
    renderer,
    createStripes([20, 120, 230].map(createGray)),
  );
  const darkerCopy = await createRenderedStudy(
    renderer,
    createStripes([10, 40, 130].map(createGray)),
  );
  const bandSource = createView(reference.analysis, { mode: 'values' });
  const rendered = darkerCopy.renderView({ mode: 'values' }, { bandSource });
  expect(readStripes(rendered, 3)).toEqual([20, 20, 120].map(createGray));
});
