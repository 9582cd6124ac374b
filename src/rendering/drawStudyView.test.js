// The image layer and the lines and markers over it.
import { loadNodeRenderer } from '../../scripts/skia/loadNodeRenderer';
import { readColorAt } from '../../tests/support/imagePixels';
import {
  createBitmap,
  createGray,
  cropBitmap,
  findPixels,
  getMaxDifference,
  getPixel,
  measureMismatch,
} from '../../tests/support/pixels';
import {
  createLineGuide,
  createRenderedStudy,
  renderBitmap,
} from '../../tests/support/renderedStudy';
import { convertHexToRgb } from '../color/conversions';
import { colors } from '../constants/theme';
import { createView } from './createView';
import { drawStudyView } from './drawStudyView';

const BACKGROUND = createGray(128);
const FLAT_IMAGE = createBitmap(8, 4, () => BACKGROUND);
const TEXTURE = createBitmap(40, 30, (x, y) => [6 * x, 8 * y, (x * y) % 256]);

// An overlay unit is one pixel at this size.
const SIZE = { width: 480, height: 240 };

let renderer;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
});

const isLight = (rgb) => Math.min(...rgb) > 170;
const isDark = (rgb) => Math.max(...rgb) < 110;

async function renderOverlay(viewSettings, analysisOverrides, size = SIZE) {
  const { renderView } = await createRenderedStudy(renderer, FLAT_IMAGE, analysisOverrides);
  return renderView(viewSettings, { size });
}

/** The centers of the light runs in row `y`, rounded to the nearest 10 pixels. */
function findLightColumns(bitmap, y) {
  const row = cropBitmap(bitmap, { x: 0, y, width: bitmap.width, height: 1 });
  return [...new Set(findPixels(row, isLight).map(({ x }) => 10 * Math.round(x / 10)))];
}

describe('the image', () => {
  test('is unaltered in Original', async () => {
    const { renderView } = await createRenderedStudy(renderer, TEXTURE);
    expect(measureMismatch(renderView({ mode: 'original' }), TEXTURE)).toBe(0);
  });

  test.each(['original', 'values'])('is mirrored when flipped in %s', async (mode) => {
    const { renderView } = await createRenderedStudy(renderer, TEXTURE);
    const plain = renderView({ mode });
    const mirrored = createBitmap(40, 30, (x, y) => getPixel(plain, 39 - x, y));
    expect(measureMismatch(renderView({ mode, isFlipped: true }), mirrored)).toBe(0);
  });

  test('does not alias when it is drawn small', async () => {
    const stripes = createBitmap(512, 32, (x) => createGray(255 * (x % 2)));
    const { renderView } = await createRenderedStudy(renderer, stripes);
    const rendered = renderView(
      { mode: 'values', isGrayscale: true },
      { size: { width: 93, height: 6 } },
    );
    expect(
      measureMismatch(
        rendered,
        createBitmap(93, 6, () => BACKGROUND),
        3,
      ),
    ).toBe(0);
  });

  test('fills its rect, and neither it nor an overlay leaves it', async () => {
    const contrastRegions = [{ rank: 1, cx: 0.02, cy: 0.02, radius: 0.3, strength: 1 }];
    const { image, analysis } = await createRenderedStudy(renderer, FLAT_IMAGE, {
      contrastRegions,
    });
    const view = createView(analysis, { mode: 'contrast', gridDivisions: 2, isFlipped: true });
    const rect = { x: 20, y: 30, width: 100, height: 50 };
    const rendered = renderBitmap(renderer, { width: 140, height: 100 }, (canvas) =>
      drawStudyView(renderer, canvas, { image, view, rect }),
    );
    const drawnPoints = findPixels(rendered, ([red]) => red > 0);
    expect(drawnPoints).toHaveLength(rect.width * rect.height);
    expect([drawnPoints[0], drawnPoints.at(-1)]).toEqual([
      { x: 20, y: 30 },
      { x: 119, y: 79 },
    ]);
  });
});

describe('the transfer grid', () => {
  const size = { width: 960, height: 480 };

  test.each([
    [2, [480]],
    [3, [320, 640]],
    [8, [120, 240, 360, 480, 600, 720, 840]],
  ])('has %i divisions each way', async (gridDivisions, expectedColumns) => {
    const rendered = await renderOverlay({ gridDivisions }, {}, size);
    expect(findLightColumns(rendered, 20)).toEqual(expectedColumns);
    expect(isLight(getPixel(rendered, 20, size.height / gridDivisions))).toBe(true);
  });

  test('adds both diagonals on request', async () => {
    const rendered = await renderOverlay({ gridDivisions: 2, hasGridDiagonals: true }, {}, size);
    expect(findLightColumns(rendered, 120)).toEqual([240, 480, 720]);
  });
});

describe('the guide', () => {
  const createVerticalGuide = (guideType, score, x) =>
    createLineGuide(
      guideType,
      score,
      [
        { x, y: 0 },
        { x, y: 1 },
      ],
      [{ x, y: 0.5 }],
    );
  const compositionMatches = [
    createVerticalGuide('symmetry', 0.9, 0.25),
    createVerticalGuide('ruleOfThirds', 0.6, 0.5),
    createVerticalGuide('diagonal', 0.3, 0.875),
  ];
  const renderGuide = (settings, size) =>
    renderOverlay({ mode: 'composition', ...settings }, { compositionMatches }, size);

  test.each([
    ['is the strongest by default', {}, [120]],
    ['is the selected one', { guideType: 'ruleOfThirds' }, [240]],
    ['is the strongest when the selected one is weak', { guideType: 'diagonal' }, [120]],
    ['flips with the image', { isFlipped: true }, [360]],
    ['is absent in other modes', { mode: 'original' }, []],
  ])('%s', async (_, settings, expectedColumns) => {
    expect(findLightColumns(await renderGuide(settings), 20)).toEqual(expectedColumns);
  });

  test('is absent when none is strong', async () => {
    const rendered = await renderOverlay(
      { mode: 'composition' },
      { compositionMatches: compositionMatches.slice(2) },
    );
    expect(findPixels(rendered, isLight)).toEqual([]);
  });

  test('has a dark outline and an accent focal point', async () => {
    const rendered = await renderGuide();
    expect(isDark(getPixel(rendered, 118, 20)) && isDark(getPixel(rendered, 121, 20))).toBe(true);
    expect(readColorAt(rendered, { x: 0.25, y: 0.5 })).toEqual(convertHexToRgb(colors.accent));
  });

  test('covers the same share of the image at any size', async () => {
    const measureCoverage = async (width) => {
      const rendered = await renderGuide({}, { width, height: width / 2 });
      return (
        findPixels(rendered, (rgb) => getMaxDifference(rgb, BACKGROUND) > 20).length / width ** 2
      );
    };
    expect((await measureCoverage(960)) / (await measureCoverage(480))).toBeCloseTo(1, 0);
  });
});

describe('contrast rings', () => {
  const createRegion = (rank, cx, cy, strength) => ({ rank, cx, cy, radius: 0.25, strength });
  const renderRings = (contrastRegions, settings) =>
    renderOverlay({ mode: 'contrast', ...settings }, { contrastRegions });

  test('are round on a wide image', async () => {
    const rendered = await renderRings([createRegion(1, 0.5, 0.5, 1)]);
    expect(findLightColumns(rendered, 120)).toEqual([180, 300]);
    expect([60, 180].map((y) => isLight(getPixel(rendered, 240, y)))).toEqual([true, true]);
  });

  test('are thicker where the contrast is stronger', async () => {
    const rendered = await renderRings([
      createRegion(1, 0.25, 0.5, 1),
      createRegion(2, 0.75, 0.5, 0.2),
    ]);
    const countLightPixels = (x) =>
      findPixels(cropBitmap(rendered, { x, y: 120, width: 240, height: 120 }), isLight).length;
    expect(countLightPixels(0)).toBeGreaterThan(1.5 * countLightPixels(240));
  });

  test('carry their rank', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map((rank) => renderRings([createRegion(rank, 0.5, 0.5, 1)])),
    );
    expect(measureMismatch(first, second, 100)).toBeGreaterThan(0);
  });

  test('move with a flip, but their numbers are not mirrored', async () => {
    const flipped = await renderRings([createRegion(2, 0.25, 0.5, 1)], { isFlipped: true });
    expect(measureMismatch(flipped, await renderRings([createRegion(2, 0.75, 0.5, 1)]))).toBe(0);
  });

  test.each([
    [0, 0],
    [1, 1],
  ])('keep the number of a ring at (%i, %i) inside the image', async (cx, cy) => {
    const measureDigitArea = async (x, y) => {
      const [first, second] = await Promise.all(
        [1, 2].map((rank) => renderRings([createRegion(rank, x, y, 1)])),
      );
      return measureMismatch(first, second, 60);
    };
    expect(await measureDigitArea(cx, cy)).toBeGreaterThan(
      0.7 * (await measureDigitArea(0.5, 0.5)),
    );
  });
});
