// The crop frame's hit testing, dragging and rotation.
import * as fc from 'fast-check';
import { dragFrame, findHandle, fitAspectRatio, rotateRect, WHOLE_RECT } from './cropGeometry';

const PICTURE = { x: 20, y: 50, width: 400, height: 200 };
// 100-300 across and 50-150 down, in the picture's points.
const RECT = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

function dragHandle([horizontal, vertical], [x, y], { rect = RECT, ...options } = {}) {
  const handle = { horizontal, vertical };
  return dragFrame(rect, { handle, translation: { x, y }, pictureSize: PICTURE, ...options });
}

function createRectMatcher(x, y, width, height) {
  const entries = Object.entries({ x, y, width, height });
  return Object.fromEntries(entries.map(([key, value]) => [key, expect.closeTo(value, 9)]));
}

describe('findHandle', () => {
  test.each([
    ['the top left corner', { x: 110, y: 95 }, { horizontal: -1, vertical: -1 }],
    ['the bottom right corner', { x: 330, y: 190 }, { horizontal: 1, vertical: 1 }],
    ['the right edge', { x: 345, y: 150 }, { horizontal: 1, vertical: 0 }],
    ['the top edge', { x: 220, y: 100 }, { horizontal: 0, vertical: -1 }],
    ['the inside', { x: 220, y: 150 }, { horizontal: 0, vertical: 0 }],
    ['nothing beyond the hit distance', { x: 351, y: 150 }, null],
  ])('finds %s', (_, point, expectedHandle) => {
    expect(findHandle(point, RECT, PICTURE)).toEqual(expectedHandle);
  });

  test('keeps the middle of a thin frame for moving', () => {
    const thinPicture = { x: 0, y: 0, width: 400, height: 24 };
    const handle = findHandle({ x: 200, y: 12 }, WHOLE_RECT, thinPicture);
    expect(handle).toEqual({ horizontal: 0, vertical: 0 });
  });
});

describe('dragFrame', () => {
  test('a corner moves its two edges', () => {
    expect(dragHandle([-1, -1], [40, -20])).toEqual(createRectMatcher(0.35, 0.15, 0.4, 0.6));
  });

  test('an edge ignores movement along itself', () => {
    expect(dragHandle([1, 0], [40, 70])).toEqual(createRectMatcher(0.25, 0.25, 0.6, 0.5));
  });

  test('the frame moves without resizing and stops at the border', () => {
    expect(dragHandle([0, 0], [40, -900])).toEqual(createRectMatcher(0.35, 0, 0.5, 0.5));
  });

  test('an edge stops at the border', () => {
    expect(dragHandle([-1, 0], [-900, 0])).toEqual(createRectMatcher(0, 0.25, 0.75, 0.5));
  });

  test('an edge stops 64 points from the opposite edge', () => {
    expect(dragHandle([1, 0], [-900, 0])).toEqual(createRectMatcher(0.25, 0.25, 0.16, 0.5));
  });

  test('with a locked ratio, a corner scales about the opposite corner', () => {
    const rect = dragHandle([1, 1], [40, 20], { isRatioLocked: true });
    expect(rect).toEqual(createRectMatcher(0.25, 0.25, 0.6, 0.6));
  });

  test('with a locked ratio, an edge scales the other axis about its center', () => {
    const rect = dragHandle([1, 0], [40, 0], { isRatioLocked: true });
    expect(rect).toEqual(createRectMatcher(0.25, 0.2, 0.6, 0.6));
  });

  test('any drags keep the frame inside the picture, and keep a locked ratio', () => {
    const direction = fc.constantFrom(-1, 0, 1);
    const distance = fc.integer({ min: -900, max: 900 });
    const length = fc.double({ min: 0.1, max: 800, noNaN: true });
    const property = fc.property(
      fc.record({
        pictureSize: fc.record({ width: length, height: length }),
        isRatioLocked: fc.boolean(),
      }),
      fc.array(fc.tuple(fc.tuple(direction, direction), fc.tuple(distance, distance))),
      (options, drags) => {
        const rect = drags.reduce(
          (current, drag) => dragHandle(...drag, { ...options, rect: current }),
          { ...RECT, width: 0.75 },
        );
        expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0);
        expect(Math.min(rect.width, rect.height)).toBeGreaterThan(0);
        expect(Math.max(rect.x + rect.width, rect.y + rect.height)).toBeLessThanOrEqual(1);
        if (options.isRatioLocked) expect(rect.width / rect.height).toBeCloseTo(1.5, 6);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('calls only worklets, as the UI thread requires', () => {
    const listCallees = (worklet) =>
      Object.values(worklet.__closure ?? {})
        .filter((value) => typeof value === 'function')
        .flatMap((callee) => [callee, ...listCallees(callee)]);
    const functions = [dragFrame, findHandle].flatMap((root) => [root, ...listCallees(root)]);
    expect(functions.filter((callee) => !callee.__workletHash)).toEqual([]);
  });
});

test('fitAspectRatio takes the largest frame, near the old center', () => {
  const rect = fitAspectRatio({ x: 0.8, y: 0, width: 0.2, height: 0.4 }, 1, PICTURE);
  expect(rect).toEqual(createRectMatcher(0.5, 0, 0.5, 1));
});

test('rotateRect carries the top left corner to the top right', () => {
  const rect = rotateRect({ x: 0, y: 0, width: 0.5, height: 0.25 });
  expect(rect).toEqual(createRectMatcher(0.75, 0, 0.25, 0.5));
});
