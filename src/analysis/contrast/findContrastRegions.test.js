// Tests the position, order and spacing of the contrast rings.
import { createEllipse, paintGrid } from '../../../scripts/evaluation/drawGrid';
import { buildPyramid } from '../composition/features/buildPyramid';
import { findContrastRegions } from './findContrastRegions';

const SIZE = { width: 256, height: 192 };

function findRegions(size, getGrayLevel) {
  return findContrastRegions(
    buildPyramid(paintGrid(size, (x, y) => Array(3).fill(getGrayLevel(x, y)))),
  );
}

test('rings the three strongest of four accents, strongest first', () => {
  const accents = [
    { x: 0.75, y: 0.3, level: 255 },
    { x: 0.25, y: 0.7, level: 200 },
    { x: 0.25, y: 0.25, level: 150 },
    { x: 0.75, y: 0.75, level: 100 },
  ].map((accent) => ({ ...accent, isInside: createEllipse(accent, 0.03, 0.04) }));
  const regions = findRegions(
    SIZE,
    (x, y) => accents.find(({ isInside }) => isInside(x, y))?.level ?? 20,
  );
  expect(regions.map(({ rank }) => rank)).toEqual([1, 2, 3]);
  regions.forEach(({ cx, cy }, i) => {
    expect(Math.hypot(cx - accents[i].x, cy - accents[i].y)).toBeLessThan(0.03);
  });
  expect(regions[0].strength).toBeGreaterThan(regions[2].strength);
});

test('one accent gets one ring', () => {
  const isInside = createEllipse({ x: 0.4, y: 0.6 }, 0.03, 0.04);
  expect(findRegions(SIZE, (x, y) => (isInside(x, y) ? 255 : 0))).toHaveLength(1);
});

test('an edge between black and white has a strength near 1', () => {
  const [{ cx, strength }] = findRegions(SIZE, (x) => (x < 0.5 ? 0 : 255));
  expect(cx).toBeCloseTo(0.5, 1);
  expect(strength).toBeGreaterThan(0.95);
});

test.each([
  [256, 192],
  [256, 31],
  [60, 256],
  [256, 8],
])('rings do not overlap in a %i×%i image', (width, height) => {
  const regions = findRegions({ width, height }, (x, y) => (x + y < 1 ? 0 : 255));
  expect(regions).toHaveLength(3);
  regions.forEach((first, i) => {
    for (const second of regions.slice(i + 1)) {
      const distance = Math.hypot((first.cx - second.cx) * width, (first.cy - second.cy) * height);
      expect(distance).toBeGreaterThanOrEqual(
        (first.radius + second.radius) * Math.min(width, height),
      );
    }
  });
});

test.each([
  ['a flat image', () => 128],
  ['a plain gradient', (x, y) => 255 * y],
])('%s gets no rings', (_, getGrayLevel) => {
  expect(findRegions(SIZE, getGrayLevel)).toEqual([]);
});
