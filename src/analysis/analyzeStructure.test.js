// Tests the composition scores and geometry on drawn examples and on images without a design.
import sharp from 'sharp';

import {
  createEllipse,
  drawGrid,
  measurePolylineDistance,
  paintGrid,
} from '../../scripts/evaluation/drawGrid';
import { createRandom, drawExample } from '../../scripts/evaluation/drawnExamples';
import { runToCompletion } from '../../scripts/evaluation/examples';
import { FITTED_SEED_COUNT } from '../../scripts/evaluation/fitWithFolds';
import { GUIDE_TYPES } from '../constants/identifiers';
import { analyzeStructure, STRUCTURE_STEP_COUNT } from './analyzeStructure';
import { selectStrongGuides } from './composition/selectStrongGuides';

const SIZE = { width: 256, height: 192 };
// Five consecutive seeds cover every size: landscape, portrait, square, wide and tall.
const UNFITTED_SEEDS = [0, 1, 2, 3, 4].map((offset) => FITTED_SEED_COUNT + offset);

const findMatches = (grid) => runToCompletion(analyzeStructure(grid)).compositionMatches;
const findMatch = (matches, guideType) => matches.find((match) => match.guideType === guideType);
const createGray = (level) => [level, level, level];

async function resampleGrid({ width, height, pixels }, size, { isMirrored = false } = {}) {
  const resampled = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .resize(size.width, size.height, { fit: 'fill', kernel: 'linear' })
    .flop(isMirrored)
    .raw()
    .toBuffer();
  return { width: size.width, height: size.height, pixels: resampled };
}

/** A single expected point is compared with the focal marker, if any; others with the lines. */
function measureGeometryError({ lines, points: [marker] }, expectedPoints) {
  if (marker && expectedPoints.length === 1) {
    return Math.hypot(marker.x - expectedPoints[0].x, marker.y - expectedPoints[0].y);
  }
  const primaryLines = lines.filter(({ role }) => role === 'primary');
  const measureDistance = ({ x, y }) =>
    Math.min(...primaryLines.map(({ points }) => measurePolylineDistance(points, x, y)));
  return Math.max(...expectedPoints.map(measureDistance));
}

function measureLargestChange(firstMatches, secondMatches) {
  const changes = firstMatches.map(
    ({ guideType, score }) => score - findMatch(secondMatches, guideType).score,
  );
  return Math.max(...changes.map(Math.abs));
}

describe.each(GUIDE_TYPES)('a drawn example of %s', (guideType) => {
  test.each(UNFITTED_SEEDS)('scores above 0.7 with its geometry within 0.03 (seed %i)', (seed) => {
    const { grid, expectedPoints } = drawExample(guideType, seed);
    const { score, geometry } = findMatch(findMatches(grid), guideType);
    expect(score).toBeGreaterThan(0.7);
    expect(measureGeometryError(geometry, expectedPoints)).toBeLessThanOrEqual(0.03);
  });

  test('keeps every score within 0.1 when mirrored or resized', async () => {
    const { grid } = drawExample(guideType, UNFITTED_SEEDS[0]);
    const matches = findMatches(grid);
    const variants = [
      await resampleGrid(grid, grid, { isMirrored: true }),
      await resampleGrid(grid, { width: 192, height: 144 }),
    ];
    for (const variant of variants) {
      expect(measureLargestChange(matches, findMatches(variant))).toBeLessThanOrEqual(0.1);
    }
  });
});

test.each([
  ['ruleOfThirds', 1 / 3],
  ['goldenRatio', 0.382],
  ['centered', 0.5],
])('of the three positional guides, only %s fires for a subject at %f', (guideType, position) => {
  const disc = createEllipse({ x: position, y: position }, 0.06, 0.08);
  const grid = drawGrid(SIZE, disc, { foreground: createGray(20), background: createGray(220) });
  const shownTypes = selectStrongGuides(findMatches(grid)).map((match) => match.guideType);
  const positionalTypes = ['ruleOfThirds', 'goldenRatio', 'centered'];
  expect(shownTypes.filter((type) => positionalTypes.includes(type))).toEqual([guideType]);
});

describe('an image without a design', () => {
  const random = createRandom(1);
  test.each([
    ['flat gray', SIZE, () => createGray(128)],
    ['black', SIZE, () => createGray(0)],
    ['gray noise', SIZE, () => createGray(random(0, 255))],
    ['color noise', SIZE, () => [random(0, 255), random(0, 255), random(0, 255)]],
    ['coarse noise', { width: 64, height: 48 }, () => createGray(random(0, 255))],
    ['a horizontal gradient', SIZE, (x) => createGray(255 * x)],
    ['a vertical color gradient', SIZE, (x, y) => [255 * y, 0, 255 * (1 - y)]],
    ['a diagonal gradient', SIZE, (x, y) => createGray(127 * (x + y))],
    ['a radial gradient', SIZE, (x, y) => createGray(255 - 360 * Math.hypot(x - 0.5, y - 0.5))],
    ['a noisy gradient', SIZE, (x) => createGray(200 * x + random(0, 50))],
  ])('%s shows no guide', (_, size, getColor) => {
    expect(selectStrongGuides(findMatches(paintGrid(size, getColor)))).toEqual([]);
  });
});

test.each([
  [1, 1],
  [1, 256],
  [256, 1],
  [2, 3],
  [256, 31],
  [20, 256],
])(
  'a %i×%i grid gives all ten guides, strongest first, with every number in 0-1',
  async (width, height) => {
    const grid = await resampleGrid(drawExample('triangle', 0).grid, { width, height });
    const { compositionMatches, contrastRegions } = runToCompletion(analyzeStructure(grid));
    const scores = compositionMatches.map(({ score }) => score);
    const points = compositionMatches.flatMap(({ geometry }) => [
      ...geometry.points,
      ...geometry.lines.flatMap((line) => line.points),
    ]);
    const numbers = [
      ...scores,
      ...points.flatMap(({ x, y }) => [x, y]),
      ...contrastRegions.flatMap(({ cx, cy, radius, strength }) => [cx, cy, radius, strength]),
    ];
    expect(compositionMatches.map(({ guideType }) => guideType).sort()).toEqual(
      [...GUIDE_TYPES].sort(),
    );
    expect(scores).toEqual([...scores].sort((first, second) => second - first));
    expect(numbers.filter((value) => !(value >= 0 && value <= 1))).toEqual([]);
  },
);

test('yields STRUCTURE_STEP_COUNT distinct step names', () => {
  const stepNames = [...analyzeStructure(drawExample('centered', 0).grid)];
  expect(stepNames).toHaveLength(STRUCTURE_STEP_COUNT);
  expect(new Set(stepNames).size).toBe(STRUCTURE_STEP_COUNT);
});
