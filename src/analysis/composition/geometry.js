// Builds the geometry of a match: polylines and markers, with x and y normalized to 0-1.
import { clampValue } from '../arithmetic';
import { roundFraction } from './math';

function normalizePoint({ x, y }) {
  return { x: roundFraction(clampValue(x, 0, 1)), y: roundFraction(clampValue(y, 0, 1)) };
}

/** `primary` and `secondary` are lists of polylines; `points` are focal markers. */
export function createGeometry({ primary = [], secondary = [], points = [] }) {
  const createLines = (polylines, role) =>
    polylines.map((polyline) => ({ points: polyline.map(normalizePoint), role }));
  return {
    lines: [...createLines(primary, 'primary'), ...createLines(secondary, 'secondary')],
    points: points.map(normalizePoint),
  };
}

export function createVerticalLine(x) {
  return [0, 1].map((y) => ({ x, y }));
}

export function createHorizontalLine(y) {
  return [0, 1].map((x) => ({ x, y }));
}

export function closePolygon(vertices) {
  return [...vertices, vertices[0]];
}

export function createRectangle({ left, top, right, bottom }) {
  return closePolygon([
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ]);
}

/** Converts a point in the pixels of `level`, where pixel 0 spans 0 to 1, to 0-1. */
export function convertToUnitPoint({ x, y }, level) {
  return { x: x / level.width, y: y / level.height };
}

/** Returns the ends of the part of a line that lies inside `level`, in 0-1. The line is oblique. */
export function extendAcrossLevel({ x, y, directionX, directionY }, level) {
  const crossingsX = [-x / directionX, (level.width - x) / directionX];
  const crossingsY = [-y / directionY, (level.height - y) / directionY];
  const entry = Math.max(Math.min(...crossingsX), Math.min(...crossingsY));
  const exit = Math.min(Math.max(...crossingsX), Math.max(...crossingsY));
  return [entry, exit].map((distance) =>
    convertToUnitPoint({ x: x + distance * directionX, y: y + distance * directionY }, level),
  );
}

/** Returns where the infinite lines through two segments cross, or null if they are parallel. */
export function intersectSegments(first, second) {
  const sine = first.directionX * second.directionY - first.directionY * second.directionX;
  if (Math.abs(sine) < 0.05) return null;
  const distance =
    ((second.x - first.x) * second.directionY - (second.y - first.y) * second.directionX) / sine;
  return { x: first.x + distance * first.directionX, y: first.y + distance * first.directionY };
}
