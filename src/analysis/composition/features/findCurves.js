// Finds the stretch of each contour that bends most smoothly, one way or as an S.
import { computeRamp } from '../math';

// A stretch is split into this many parts of equal length, with a turn between each two.
const PART_COUNT = 6;
const PART_LENGTHS = [2, 3, 4, 5, 6, 8, 10, 13, 16];
// In radians. A sharper turn is a corner and earns no more.
const MAX_COUNTED_TURN = 0.44;
const BEND_RANGE = [0.17, 1.2];
const COUNTER_BEND_RANGE = [0.09, 0.6];
const S_CURVE_BONUS = 1.3;
const ROUGHNESS_PENALTY = 0.7;
const JITTER_PENALTY = 9;

/** Returns running totals of the points' headings, support and jitter, each starting with 0. */
function accumulateContour(points) {
  const last = points.length - 1;
  const heading = [0];
  const support = [0];
  const jitter = [0];
  for (let i = 0; i <= last; i++) {
    const point = points[i];
    const before = points[i > 2 ? i - 2 : 0];
    const after = points[i + 2 < last ? i + 2 : last];
    const deviation = point.heading - (before.heading + after.heading) / 2;
    heading[i + 1] = heading[i] + point.heading;
    support[i + 1] = support[i] + point.support;
    jitter[i + 1] = jitter[i] + (deviation < 0 ? -deviation : deviation);
  }
  return { heading, support, jitter };
}

function measureStretch({ heading, support, jitter }, start, partLength) {
  const end = start + PART_COUNT * partLength;
  let netTurn = 0;
  let firstHalfTurn = 0;
  let absoluteTurn = 0;
  let roughness = 0;
  let previous = 0;
  let beforePrevious = 0;
  for (let part = 1; part < PART_COUNT; part++) {
    const joint = start + part * partLength;
    const turn =
      (heading[joint + partLength] - 2 * heading[joint] + heading[joint - partLength]) / partLength;
    const counted =
      turn > MAX_COUNTED_TURN
        ? MAX_COUNTED_TURN
        : turn < -MAX_COUNTED_TURN
          ? -MAX_COUNTED_TURN
          : turn;
    if (part === PART_COUNT / 2) firstHalfTurn = netTurn + counted / 2;
    netTurn += counted;
    absoluteTurn += turn < 0 ? -turn : turn;
    // The second difference is 0 for an arc, and for an S whose curvature changes evenly.
    const secondDifference = turn - 2 * previous + beforePrevious;
    if (part > 2) roughness += secondDifference < 0 ? -secondDifference : secondDifference;
    beforePrevious = previous;
    previous = turn;
  }
  const secondHalfTurn = netTurn - firstHalfTurn;
  const counterTurn =
    firstHalfTurn * secondHalfTurn < 0
      ? Math.min(Math.abs(firstHalfTurn), Math.abs(secondHalfTurn))
      : 0;
  if (counterTurn <= COUNTER_BEND_RANGE[0] && Math.abs(netTurn) <= BEND_RANGE[0]) return 0;
  const bend = Math.max(
    computeRamp(Math.abs(netTurn), BEND_RANGE[0], BEND_RANGE[1]),
    S_CURVE_BONUS * computeRamp(counterTurn, COUNTER_BEND_RANGE[0], COUNTER_BEND_RANGE[1]),
  );
  const penalty =
    (ROUGHNESS_PENALTY * roughness) / (absoluteTurn + BEND_RANGE[0]) +
    (JITTER_PENALTY * (jitter[end] - jitter[start])) / (end - start);
  return (support[end] - support[start]) * bend * Math.exp(-penalty);
}

function findBestStretch(points) {
  const totals = accumulateContour(points);
  let bestStrength = 0;
  let bestStart = 0;
  let bestLength = points.length;
  // Long stretches go first: a strong one rules out most short ones by their support alone.
  for (let i = PART_LENGTHS.length - 1; i >= 0; i--) {
    const partLength = PART_LENGTHS[i];
    const length = PART_COUNT * partLength;
    const slack = points.length - length;
    if (slack < 0) continue;
    // The starts are spread evenly from both ends, so the direction of the trace does not matter.
    const shiftCount = Math.ceil(slack / partLength) || 1;
    for (let shift = 0; shift <= shiftCount; shift++) {
      const start = ((slack * shift) / shiftCount + 0.5) | 0;
      const support = totals.support[start + length] - totals.support[start];
      if (support * S_CURVE_BONUS <= bestStrength) continue;
      const strength = measureStretch(totals, start, partLength);
      if (strength <= bestStrength) continue;
      bestStrength = strength;
      bestStart = start;
      bestLength = length;
    }
  }
  return {
    points: points.slice(bestStart, bestStart + bestLength),
    strength: bestStrength,
    contourLength: points.length,
  };
}

/** Returns `{ points, strength, contourLength }[]`. `strength` rewards a long, smooth bend. */
export function findCurves(contours) {
  return contours
    .filter((points) => points.length >= PART_COUNT * PART_LENGTHS[0])
    .map(findBestStretch);
}
