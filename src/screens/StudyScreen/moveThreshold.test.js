// Selection and clamping of a dragged threshold.
import { findNearestThresholdIndex, moveThreshold } from './moveThreshold';

test('a drag picks the nearest threshold', () => {
  expect(findNearestThresholdIndex([20, 50, 80], 62)).toBe(1);
});

test('moving one threshold leaves the others', () => {
  expect(moveThreshold([20, 50, 80], 1, 60)).toEqual([20, 60, 80]);
});

test('a threshold stops short of its neighbor', () => {
  expect(moveThreshold([20, 50, 80], 1, 95)).toEqual([20, 79, 80]);
});

test('a threshold stays inside the L* range', () => {
  expect(moveThreshold([20, 50], 0, -10)).toEqual([1, 50]);
});

test('thresholds that start closer than the minimum gap keep their order', () => {
  expect(moveThreshold([10, 10.4, 10.8], 1, 0)).toEqual([10, 10.4, 10.8]);
});
