// Tests the phrases for positions in the picture.
import { describePosition } from './describePosition';

test.each([
  [0, 0, 'at the upper left'],
  [0.5, 0.55, 'near the center'],
  [0.618, 0.5, 'on the right'],
  [0.5, 1, 'at the bottom'],
])('(%f, %f) is "%s"', (x, y, expected) => {
  expect(describePosition({ x, y })).toBe(expected);
});
