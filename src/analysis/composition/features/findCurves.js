// Finds the stretch of each contour that bends most smoothly, one way or as an S.
import { computeRamp } from '../math';

// A stretch is split into this many parts of equal length, with a turn between each two.
const PART_COUNT = 6;
const PART_LENGTHS = [2, 3, 4, 5, 6, 8, 10, 13, 16];
// In radians. A sharper turn is a corner and earns no more.
const MAX_COUNTED_TURN = 0.44;
const MIN_BEND = 0.17;
const FULL_BEND = 1.2;
const MIN_COUNTER_BEND = 0.09;
const FULL_COUNTER_BEND = 0.6;
const S_CURVE_BONUS = 1.3;
const ROUGHNESS_PENALTY = 0.7;
const JITTER_PENALTY = 9;

const { abs, exp, max, min } = Math;

/** Returns running totals of the points' headings, support and jitter, each starting with 0. */
function accumulateContour(points) {
  const last = points.length - 1;
  const heading = new Float64Array(last + 2);
  const support = new Float64Array(last + 2);
  const jitter = new Float64Array(last + 2);
  let headingSum = 0;
  let supportSum = 0;
  let jitterSum = 0;
  for (let i = 0; i <= last; i++) {
    const point = points[i];
    const before = points[i > 2 ? i - 2 : 0];
    const after = points[i + 2 < last ? i + 2 : last];
    const deviation = point.heading - (before.heading + after.heading) / 2;
    headingSum += point.heading;
    supportSum += point.support;
    jitterSum += deviation < 0 ? -deviation : deviation;
    heading[i + 1] = headingSum;
    support[i + 1] = supportSum;
    jitter[i + 1] = jitterSum;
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
  let jointHeading = heading[start + partLength];
  let partHeading = jointHeading - heading[start];
  for (let part = 1; part < PART_COUNT; part++) {
    const nextJointHeading = heading[start + (part + 1) * partLength];
    const nextPartHeading = nextJointHeading - jointHeading;
    const turn = (nextPartHeading - partHeading) / partLength;
    jointHeading = nextJointHeading;
    partHeading = nextPartHeading;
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
  let bend = computeRamp(netTurn < 0 ? -netTurn : netTurn, MIN_BEND, FULL_BEND);
  if (firstHalfTurn * secondHalfTurn < 0) {
    const counterTurn = min(abs(firstHalfTurn), abs(secondHalfTurn));
    bend = max(bend, S_CURVE_BONUS * computeRamp(counterTurn, MIN_COUNTER_BEND, FULL_COUNTER_BEND));
  }
  if (bend === 0) return 0;
  const penalty =
    (ROUGHNESS_PENALTY * roughness) / (absoluteTurn + MIN_BEND) +
    (JITTER_PENALTY * (jitter[end] - jitter[start])) / (end - start);
  return (support[end] - support[start]) * bend * exp(-penalty);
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
