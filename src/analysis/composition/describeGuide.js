// Puts the geometry of a composition match into one sentence for the painter.
import { findMinimumBy } from '../arithmetic';
import { describePosition } from '../describePosition';
import { computeMean } from './math';

const getSideName = (x) => (x < 0.5 ? 'left' : 'right');
const isVertical = ([start, end]) => Math.abs(start.x - end.x) < Math.abs(start.y - end.y);

function getCentroid(points) {
  return { x: computeMean(points.map(({ x }) => x)), y: computeMean(points.map(({ y }) => y)) };
}

function describeDivision(lineName, { lines, points: [subject] }) {
  const names = lines.map((line) =>
    isVertical(line) ? getSideName(line[0].x) : line[0].y < 0.5 ? 'upper' : 'lower',
  );
  if (!subject) return `The horizon lies along the ${names[0]} ${lineName}.`;
  return names.length > 1
    ? `The subject sits near where the ${names.join(' and ')} ${lineName}s cross.`
    : `The subject sits along the ${names[0]} ${lineName}.`;
}

function describeSymmetry({ lines: [axis] }) {
  if (!isVertical(axis)) return 'The top and bottom mirror each other, like a reflection.';
  const offset = axis[0].x - 0.5;
  const position =
    Math.abs(offset) < 0.04 ? 'down the middle' : `${getSideName(axis[0].x)} of center`;
  return `The two sides mirror each other across a line ${position}.`;
}

function describeCurve({ lines: [path] }) {
  const [start, end] = [path[0], path[path.length - 1]];
  const sides = path.map(
    ({ x, y }) => (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x),
  );
  const bulges = [Math.max(...sides), -Math.min(...sides)];
  const isWinding = Math.min(...bulges) > 0.15 * Math.max(...bulges);
  const position = describePosition(getCentroid(path));
  return isWinding
    ? `A curve winds one way and then the other ${position}.`
    : `A curve sweeps around in one long bend ${position}.`;
}

function describeDiagonal({ lines: [line] }) {
  const top = findMinimumBy(line, ({ y }) => y);
  return top.x > getCentroid(line).x
    ? 'A strong slant rises from the lower left to the upper right.'
    : 'A strong slant falls from the upper left to the lower right.';
}

function describeLShape({ lines: [[, corner]] }) {
  return `An upright mass on the ${getSideName(corner.x)} meets a level one, around an open space.`;
}

const DESCRIBERS = {
  ruleOfThirds: (shape) => describeDivision('third line', shape),
  goldenRatio: (shape) => describeDivision('golden line', shape),
  symmetry: describeSymmetry,
  triangle: ({ lines: [[apex]] }) =>
    `The main shapes form a triangle with its tip ${describePosition(apex)}.`,
  leadingLines: ({ points: [point] }) =>
    `Lines lead the eye to a point ${describePosition(point)}.`,
  framing: ({ lines: [opening] }) =>
    `The outer shapes frame an opening ${describePosition(getCentroid(opening.slice(1)))}.`,
  sCurve: describeCurve,
  diagonal: describeDiagonal,
  centered: () => 'The subject holds the middle of the picture.',
  lShape: describeLShape,
};

/** `isFlipped` describes the match as it appears in a view that is mirrored left to right. */
export function describeGuide({ guideType, geometry }, { isFlipped = false } = {}) {
  const orientPoint = ({ x, y }) => ({ x: isFlipped ? 1 - x : x, y });
  const lines = geometry.lines
    .filter((line) => line.role === 'primary')
    .map((line) => line.points.map(orientPoint));
  if (lines.length === 0) return 'Nothing in the picture follows this guide.';
  return DESCRIBERS[guideType]({ lines, points: geometry.points.map(orientPoint) });
}
