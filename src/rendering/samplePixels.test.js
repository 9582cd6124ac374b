// The pixel sample and the grid that the analysis reads.
import { loadNodeRenderer } from '../../scripts/skia/loadNodeRenderer';
import { listFlatColors } from '../../tests/support/imagePixels';
import {
  createBitmap,
  createGray,
  getMaxDifference,
  getPixel,
  measureMismatch,
} from '../../tests/support/pixels';
import { GRID_EDGE, MAX_SAMPLE_PIXEL_COUNT } from '../constants/limits';
import { createImageFromPixels } from './pixels';
import { readAnalysisInput } from './samplePixels';

const RED = [255, 0, 0];
const YELLOW = [255, 255, 0];

let renderer;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
});

const readInput = (bitmap) => readAnalysisInput(renderer, createImageFromPixels(renderer, bitmap));
const getTexture = (x, y) => [(x * y) % 256, (7 * x) % 256, (x + 3 * y) % 256];

describe('the sample', () => {
  test('is every pixel of a small image', () => {
    const bitmap = createBitmap(30, 20, getTexture);
    expect([...readInput(bitmap).samplePixels]).toEqual([...bitmap.pixels]);
  });

  test('is the same each time', () => {
    const bitmap = createBitmap(300, 200, getTexture);
    const { samplePixels } = readInput(bitmap);
    expect(samplePixels).toHaveLength(4 * MAX_SAMPLE_PIXEL_COUNT);
    expect(getMaxDifference(samplePixels, readInput(bitmap).samplePixels)).toBe(0);
  });

  test.each([
    ['columns', (x) => x % 2],
    ['rows', (x, y) => y % 2],
    ['a checkerboard', (x, y) => (x + y) % 2],
  ])('keeps both colors of one-pixel %s, unmixed and in equal shares', (_, isYellow) => {
    // 400×400 is exactly four pixels per sample, where a constant stride sees only one color.
    const bitmap = createBitmap(400, 400, (x, y) => (isYellow(x, y) ? YELLOW : RED));
    const colors = listFlatColors({ pixels: readInput(bitmap).samplePixels }, 0);
    expect(colors.map((color) => color.rgb)).toEqual([RED, YELLOW]);
    expect(Math.abs(colors[0].areaFraction - 0.5)).toBeLessThan(0.01);
  });
});

describe('the grid', () => {
  test.each([
    [1, 1, 1, 1],
    [1, 2048, 1, GRID_EDGE],
    [2048, 3, GRID_EDGE, 1],
    [100, 60, 100, 60],
    [600, 300, GRID_EDGE, GRID_EDGE / 2],
  ])('of a flat %i×%i image is %i×%i pixels of its color', (width, height, ...gridSize) => {
    const { grid } = readInput(createBitmap(width, height, () => [200, 90, 30]));
    expect([grid.width, grid.height]).toEqual(gridSize);
    expect(listFlatColors(grid, 0)).toEqual([{ rgb: [200, 90, 30], areaFraction: 1 }]);
  });

  test.each([2048, 2047, 2000, 1531, 1024, 1010])('averages one-pixel stripes %i wide', (width) => {
    const { grid } = readInput(createBitmap(width, 16, (x) => createGray(255 * (x % 2))));
    const middleGray = createBitmap(grid.width, grid.height, () => createGray(127));
    expect(measureMismatch(grid, middleGray, 12)).toBe(0);
  });

  test.each([0, 3, 6])('keeps the share of a one-pixel line at offset %i of its cell', (offset) => {
    const { grid } = readInput(
      createBitmap(2048, 8, (x) => createGray(x === 80 + offset ? 255 : 0)),
    );
    expect(getMaxDifference(getPixel(grid, 10, 0), createGray(255 / 8))).toBeLessThan(2);
  });

  test.each([2048, 2047, 1531, 700])(
    'of a mirrored image %i wide is the mirrored grid',
    (width) => {
      const { grid } = readInput(createBitmap(width, 21, getTexture));
      const mirrored = readInput(
        createBitmap(width, 21, (x, y) => getTexture(width - 1 - x, y)),
      ).grid;
      const expected = createBitmap(grid.width, grid.height, (x, y) =>
        getPixel(grid, grid.width - 1 - x, y),
      );
      expect(getMaxDifference(mirrored.pixels, expected.pixels)).toBeLessThanOrEqual(3);
    },
  );
});
