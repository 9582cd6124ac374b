// The coordinate system of the lines and markers over an image.
import { getMeanSide } from '../sizes';

// At this many units a side, one unit is about a point on a phone's stage.
const UNITS_PER_SIDE = 340;

/**
 * Returns `{ rect, unit, mapPoint }`. `unit` is the length that line widths and marker sizes are
 * multiples of; it scales with `rect`, so that screen and export look alike. `mapPoint` converts
 * normalized image coordinates to canvas coordinates.
 */
export function createOverlayFrame(rect, isFlipped) {
  return {
    rect,
    unit: getMeanSide(rect) / UNITS_PER_SIDE,
    mapPoint: ({ x, y }) => ({
      x: rect.x + (isFlipped ? 1 - x : x) * rect.width,
      y: rect.y + y * rect.height,
    }),
  };
}
