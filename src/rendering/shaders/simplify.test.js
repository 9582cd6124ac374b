// The pixels of Values mode with Simplify.
import { loadNodeRenderer } from '../../../scripts/skia/loadNodeRenderer';
import { listFlatColors } from '../../../tests/support/imagePixels';
import {
  countRegions,
  createBitmap,
  createGray,
  createStripes,
  getPixel,
  measureMismatch,
  readStripes,
} from '../../../tests/support/pixels';
import { createRenderedStudy } from '../../../tests/support/renderedStudy';

const [DARK, MIDDLE, LIGHT] = [25, 125, 230].map(createGray);
const SIDE = 160;

/** Deterministic noise from -1 to 1. */
const getNoise = (x, y) => (Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;

// Large masses under a fine texture, like foliage.
const FOLIAGE = createBitmap(SIDE, SIDE, (x, y) =>
  createGray(125 + 75 * Math.sin(x / 19) * Math.cos(y / 23) + 45 * getNoise(x, y)),
);

let renderer;
let foliageStudy;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
  foliageStudy = await createRenderedStudy(renderer, FOLIAGE);
});

const createSettings = (simplifyAmount, settings) => ({
  mode: 'values',
  thresholdMethod: 'natural',
  simplifyAmount,
  ...settings,
});

test('mid-slider leaves under a twentieth of the regions, and the end fewer still', () => {
  const [fullCount, middleCount, endCount] = [0, 0.5, 1].map((amount) =>
    countRegions(foliageStudy.renderView(createSettings(amount))),
  );
  expect(middleCount).toBeLessThan(fullCount / 20);
  expect(endCount).toBeLessThan(middleCount);
});

test('the start of the slider continues from full detail', () => {
  const [fullDetail, slight] = [0, 0.01].map((amount) =>
    foliageStudy.renderView(createSettings(amount)),
  );
  expect(measureMismatch(slight, fullDetail)).toBeLessThan(0.01);
});

test('the shapes are the same at twice the output size', () => {
  const small = foliageStudy.renderView(createSettings(0.5));
  const large = foliageStudy.renderView(createSettings(0.5), {
    size: { width: 2 * SIDE, height: 2 * SIDE },
  });
  const reduced = createBitmap(SIDE, SIDE, (x, y) => getPixel(large, 2 * x, 2 * y));
  expect(measureMismatch(reduced, small)).toBeLessThan(0.03);
});

test.each([0.5, 1])(
  'at %d, edges keep their position and isolated pixels are removed, out to the borders',
  async (amount) => {
    const getMass = (x) => (x < 50 ? DARK : x < 110 ? LIGHT : MIDDLE);
    const isSpeck = (x, y) => x % 20 === 0 && y % 20 === 0;
    const bitmap = createBitmap(SIDE, SIDE, (x, y) =>
      isSpeck(x, y) ? getMass(SIDE - x) : getMass(x),
    );
    const { renderView } = await createRenderedStudy(renderer, bitmap);
    expect(
      measureMismatch(renderView(createSettings(amount)), createBitmap(SIDE, SIDE, getMass)),
    ).toBe(0);
  },
);

test.each([3, 9])('a soft edge from dark to light gets no halo in %i steps', async (valueSteps) => {
  const bitmap = createBitmap(SIDE, SIDE, (x, y) => {
    const distance = Math.hypot(x - 80, y - 80);
    return Math.abs(distance - 50) < 0.7 ? MIDDLE : distance < 50 ? LIGHT : DARK;
  });
  const customThresholds = Array.from(
    { length: valueSteps - 1 },
    (_, i) => (100 * (i + 1)) / valueSteps,
  );
  const { renderView } = await createRenderedStudy(renderer, bitmap);
  const rendered = renderView(createSettings(1, { valueSteps, customThresholds }));
  expect(listFlatColors(rendered, 0).map((color) => color.rgb)).toEqual([DARK, LIGHT]);
});

test('nine flat tones survive, even one level apart', async () => {
  const tones = [0, 30, 31, 90, 120, 121, 180, 254, 255].map(createGray);
  const { renderView } = await createRenderedStudy(renderer, createStripes(tones, 12));
  expect(readStripes(renderView(createSettings(1, { valueSteps: 9 })), 9)).toEqual(tones);
});

test.each([
  [1, 1],
  [1, 300],
])('a %i×%i image keeps its tones', async (width, height) => {
  const bitmap = createBitmap(width, height, (x, y) => (y < 150 ? DARK : LIGHT));
  const { renderView } = await createRenderedStudy(renderer, bitmap);
  expect(measureMismatch(renderView(createSettings(1)), bitmap)).toBe(0);
});
