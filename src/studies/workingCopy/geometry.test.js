// The working copy's orientation, crop and size, and its thumbnail.
import sharp from 'sharp';

import { readColorAt } from '../../../tests/support/imagePixels';
import { createFlatImage } from '../../../tests/support/flatImages';
import { getMaxDifference } from '../../../tests/support/pixels';
import { importFile } from '../../../tests/support/importHarness';
import { drawShapes } from '../../../tests/support/inputImages';
import { MAX_DECODED_PIXEL_COUNT } from '../../constants/limits';
import { calculateDecodeEdge } from './imageSizes';

const COLORS = { red: [255, 0, 0], green: [0, 255, 0], blue: [0, 0, 255], white: [255, 255, 255] };
const GRAY = [128, 128, 128];
const WHOLE_RECT = { x: 0, y: 0, width: 1, height: 1 };
const QUADRANT_CENTERS = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => ({ x, y })));

/** Stored as 64x32, with red and green above blue and white. */
async function drawQuadrants(orientation = 1) {
  const rects = QUADRANT_CENTERS.map(
    ({ x, y }, index) => `<rect x="${100 * x - 25}" y="${100 * y - 25}" width="50" height="50"
      fill="rgb(${Object.values(COLORS)[index]})"/>`,
  );
  const bytes = await drawShapes(rects.join(''), { width: 64, height: 32 });
  return sharp(bytes).withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer();
}

function listQuadrantColors(image) {
  return QUADRANT_CENTERS.map((position) =>
    Object.keys(COLORS).find(
      (name) => getMaxDifference(COLORS[name], readColorAt(image, position)) < 40,
    ),
  );
}

describe.each([
  [1, [64, 32], ['red', 'green', 'blue', 'white']],
  [2, [64, 32], ['green', 'red', 'white', 'blue']],
  [3, [64, 32], ['white', 'blue', 'green', 'red']],
  [4, [64, 32], ['blue', 'white', 'red', 'green']],
  [5, [32, 64], ['red', 'blue', 'green', 'white']],
  [6, [32, 64], ['blue', 'red', 'white', 'green']],
  [7, [32, 64], ['white', 'green', 'blue', 'red']],
  [8, [32, 64], ['green', 'white', 'red', 'blue']],
])('EXIF orientation %i', (orientation, [width, height], expectedColors) => {
  test('gives an upright working copy', async () => {
    const { image } = await importFile(await drawQuadrants(orientation));
    expect(image).toMatchObject({ width, height });
    expect(listQuadrantColors(image)).toEqual(expectedColors);
  });

  test('applies before a crop', async () => {
    const crop = { quarterTurns: 0, rect: { x: 0.5, y: 0, width: 0.5, height: 0.5 } };
    const { image } = await importFile(await drawQuadrants(orientation), { crop });
    expect(image).toMatchObject({ width: width / 2, height: height / 2 });
    expect(listQuadrantColors(image)).toEqual(Array(4).fill(expectedColors[1]));
  });
});

describe('crop', () => {
  test.each([
    [1, [32, 32], ['blue', 'red', 'blue', 'red']],
    [2, [64, 16], ['white', 'blue', 'white', 'blue']],
    [3, [32, 32], ['green', 'white', 'green', 'white']],
  ])('takes its rect from the image after %i quarter turns', async (quarterTurns, size, colors) => {
    const crop = { quarterTurns, rect: { ...WHOLE_RECT, height: 0.5 } };
    const { image } = await importFile(await drawQuadrants(), { crop });
    expect([image.width, image.height]).toEqual(size);
    expect(listQuadrantColors(image)).toEqual(colors);
  });

  test('rotates the whole image clockwise', async () => {
    const crop = { quarterTurns: 1, rect: WHOLE_RECT };
    const { image } = await importFile(await drawQuadrants(), { crop });
    expect(listQuadrantColors(image)).toEqual(['blue', 'red', 'white', 'green']);
  });

  test('keeps one pixel of a rect that is smaller than a pixel', async () => {
    const crop = { quarterTurns: 0, rect: { x: 0.999, y: 0.999, width: 0.001, height: 0.001 } };
    expect(await importFile(await drawQuadrants(), { crop })).toMatchObject({
      width: 1,
      height: 1,
    });
  });

  test('keeps the one-pixel stripes of a large source in a tight crop', async () => {
    const raw = { width: 6000, height: 40, channels: 1 };
    const pixels = Uint8Array.from({ length: 6000 * 40 }, (_, index) => (index % 2) * 255);
    const crop = { quarterTurns: 0, rect: { ...WHOLE_RECT, width: 0.1 } };
    const { image } = await importFile(await sharp(pixels, { raw }).png().toBuffer(), { crop });
    expect(image.width).toBe(600);
    expect([image.pixels[0], image.pixels[4], image.pixels[8]]).toEqual([0, 255, 0]);
  });

  test.each([
    ['correctly', undefined],
    ['with swapped edges', { width: 60, height: 6000 }],
    ['not at all', { width: -1, height: -1 }],
  ])('stays within 2048 px when the picker reports the size %s', async (_, pickerSize) => {
    const bytes = await createFlatImage(GRAY, { width: 6000, height: 60 }).jpeg().toBuffer();
    const crop = { quarterTurns: 0, rect: { ...WHOLE_RECT, width: 0.8, height: 0.5 } };
    expect((await importFile(bytes, { crop, pickerSize })).width).toBe(2048);
  });

  test('decodes at most 24 megapixels of a 200-megapixel source', () => {
    const crop = { quarterTurns: 0, rect: { x: 0, y: 0, width: 0.01, height: 0.01 } };
    const edge = calculateDecodeEdge({ width: 20_000, height: 10_000 }, crop);
    expect((edge * edge) / 2).toBeLessThanOrEqual(MAX_DECODED_PIXEL_COUNT);
    expect((edge * edge) / 2).toBeGreaterThan(0.99 * MAX_DECODED_PIXEL_COUNT);
  });
});

test.each([
  ['a single pixel', [1, 1], [1, 1], [1, 1]],
  ['a small image', [300, 200], [300, 200], [300, 200]],
  ['a landscape photo', [2400, 1800], [2048, 1536], [600, 450]],
  ['a portrait', [900, 1200], [900, 1200], [600, 800]],
  ['a hanging scroll', [800, 3200], [512, 2048], [300, 1200]],
  ['a handscroll', [8000, 400], [2048, 102], [600, 30]],
  ['a 3x9000 strip', [3, 9000], [1, 2048], [1, 2048]],
])('sizes the working copy and thumbnail of %s', async (_, [width, height], ...expectedSizes) => {
  const result = await importFile(await createFlatImage(GRAY, { width, height }).jpeg().toBuffer());
  const sizes = [result, result.thumbnail].map((size) => [size.width, size.height]);
  expect(sizes).toEqual(expectedSizes);
});
