// Tests the mapping between colors and the painter's wheel.
import { convertHexToLab } from './conversions';
import { calculateAngularDistance, getWheelColor, getWheelPosition } from './paintersWheel';

const getAngle = (hex) => getWheelPosition(convertHexToLab(hex)).angle;

test.each([
  ['red and green', '#FF0000', '#00FF00'],
  ['orange and blue', '#FF8000', '#0055FF'],
  ['yellow and violet', '#FFF200', '#AA00FF'],
])('puts %s opposite each other', (_, firstHex, secondHex) => {
  expect(calculateAngularDistance(getAngle(firstHex), getAngle(secondHex))).toBeGreaterThan(179);
});

test('puts gray at the center and a pure hue on the rim', () => {
  expect(getWheelPosition(convertHexToLab('#808080'))).toEqual({ angle: 0, radius: 0 });
  expect(getWheelPosition(convertHexToLab('#FF0000'))).toEqual({ angle: 0, radius: 1 });
});

test.each([-30, 0, 45, 120, 210, 359, 360])('the rim color at %d° plots at that angle', (angle) => {
  expect(calculateAngularDistance(getAngle(getWheelColor(angle)), angle)).toBeLessThan(1);
});
