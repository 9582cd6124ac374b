// The pixels of the harmony wheel.
import { loadNodeRenderer } from '../../scripts/skia/loadNodeRenderer';
import { createPalette } from '../../tests/support/pixelSamples';
import { findPixels, getMaxDifference, getPixel } from '../../tests/support/pixels';
import { renderBitmap } from '../../tests/support/renderedStudy';
import { convertHexToRgb } from '../color/conversions';
import { calculateAngularDistance, getWheelColor } from '../color/paintersWheel';
import { colors } from '../constants/theme';
import { drawHarmonyWheel } from './drawHarmonyWheel';

const RADIUS = 100;
const RED = '#C03028';
const GREEN = '#309030';

let renderer;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
});

function renderWheel(analysisOverrides) {
  const analysis = { palette: [], colorCloud: [], harmonyAngles: [], ...analysisOverrides };
  return renderBitmap(renderer, { width: 2 * RADIUS, height: 2 * RADIUS }, (canvas, rect) =>
    drawHarmonyWheel(renderer, canvas, { analysis, rect }),
  );
}

function readPolarPixel(bitmap, angle, distance) {
  const radians = (angle * Math.PI) / 180;
  return getPixel(
    bitmap,
    RADIUS + distance * Math.sin(radians),
    RADIUS - distance * Math.cos(radians),
  );
}

function measureDot(bitmap, hex) {
  const points = findPixels(bitmap, (rgb) => getMaxDifference(rgb, convertHexToRgb(hex)) === 0);
  const getOffset = (axis) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length - RADIUS;
  return {
    area: points.length,
    angle: (Math.atan2(getOffset('x'), -getOffset('y')) * 180) / Math.PI,
  };
}

test.each([0, 60, 120, 180, 240, 300])("the ring has the painter's hue at %i°", (angle) => {
  const expected = convertHexToRgb(getWheelColor(angle));
  expect(getMaxDifference(readPolarPixel(renderWheel(), angle, 94), expected)).toBeLessThan(6);
});

test('red and green dots lie opposite each other, sized by weight', () => {
  const rendered = renderWheel({ palette: createPalette({ [RED]: 0.8, [GREEN]: 0.2 }) });
  const [red, green] = [RED, GREEN].map((hex) => measureDot(rendered, hex));
  expect(calculateAngularDistance(red.angle, 0)).toBeLessThan(10);
  expect(calculateAngularDistance(red.angle, green.angle)).toBeGreaterThan(170);
  expect(red.area).toBeGreaterThan(2 * green.area);
});

test("wedges mark the pattern's angles", () => {
  const rendered = renderWheel({ harmonyAngles: [60, 240] });
  const fieldColors = [60, 150, 240, 330].map((angle) => readPolarPixel(rendered, angle, 60));
  const expected = [colors.card, colors.control, colors.card, colors.control];
  expect(fieldColors).toEqual(expected.map(convertHexToRgb));
});

test('a cloud color is a faint mark at its position', () => {
  const rendered = renderWheel({
    colorCloud: [{ hex: '#0000FF', angle: 90, radius: 1, weight: 0.1 }],
  });
  const [red, , blue] = readPolarPixel(rendered, 90, 79);
  expect(blue - red).toBeGreaterThan(50);
  expect(red).toBeGreaterThan(50);
});
