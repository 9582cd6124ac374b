// Finds oblique line segments with a Hough transform in which a pixel votes near its own direction.

const ANGLE_COUNT = 90;
const VOTE_SPREAD = 3;
// Lines within this many angle bins (2° each) of horizontal or vertical are not searched.
const AXIS_MARGIN = 3;
const MIN_PEAK_VOTES = 2.5;
const MAX_PEAK_COUNT = 70;
// Each pixel of length costs this much edge weight, so a segment ends at a long gap.
const GAP_PENALTY = 0.12;
// A pixel supports a line if the sine of the angle between them is below this.
const MAX_DIRECTION_ERROR = 0.25;
const MIN_SUPPORT = 2;

const ANGLES = Array.from({ length: ANGLE_COUNT }, (_, i) => (i / ANGLE_COUNT - 0.5) * Math.PI);
const COSINES = ANGLES.map(Math.cos);
const SINES = ANGLES.map(Math.sin);
const IS_OBLIQUE = ANGLES.map((_, i) => {
  const axisOffset = i % (ANGLE_COUNT / 2);
  return axisOffset >= AXIS_MARGIN && axisOffset <= ANGLE_COUNT / 2 - AXIS_MARGIN;
});

/** Returns the votes by angle and by signed distance from the image center, plus `radius`. */
function accumulateVotes({ width, height, weight, directionY }, ridgePixels, radius) {
  const stride = 2 * radius + 1;
  const { asin, ceil, PI } = Math;
  const votes = new Float32Array(ANGLE_COUNT * stride);
  for (let ridgeIndex = 0; ridgeIndex < ridgePixels.length; ridgeIndex++) {
    const i = ridgePixels[ridgeIndex];
    const x = (i % width) + 0.5 - width / 2;
    const y = ((i / width) | 0) + 0.5 - height / 2;
    const edgeWeight = weight[i];
    const ownAngle = (asin(directionY[i]) / PI + 0.5) * ANGLE_COUNT;
    for (let angle = ceil(ownAngle - VOTE_SPREAD); angle < ownAngle + VOTE_SPREAD; angle++) {
      if (!IS_OBLIQUE[angle]) continue;
      const error = (angle - ownAngle) / VOTE_SPREAD;
      const vote = edgeWeight * (1 - error * error);
      const distance = y * COSINES[angle] - x * SINES[angle] + radius;
      const bin = distance | 0;
      const upperVote = vote * (distance - bin);
      const target = angle * stride + bin;
      votes[target] += vote - upperVote;
      votes[target + 1] += upperVote;
    }
  }
  return votes;
}

function findPeaks(votes, radius) {
  const stride = 2 * radius + 1;
  const peaks = [];
  for (let i = stride, end = votes.length - stride; i < end; i++) {
    const value = votes[i];
    if (value < MIN_PEAK_VOTES || value < votes[i - 1] || value < votes[i + 1]) continue;
    if (value < votes[i - stride] || value < votes[i + stride]) continue;
    peaks.push({ value, angle: Math.floor(i / stride), distance: (i % stride) - radius });
  }
  return peaks.sort((first, second) => second.value - first.value).slice(0, MAX_PEAK_COUNT);
}

/** Returns the best-supported run along the line of `peak`, and zeroes it in `unclaimed`. */
function extractSegment(edges, unclaimed, peak, radius) {
  const { width, height, directionX: edgeX, directionY: edgeY } = edges;
  const directionX = COSINES[peak.angle];
  const directionY = SINES[peak.angle];
  const originX = width / 2 - peak.distance * directionY;
  const originY = height / 2 + peak.distance * directionX;
  const getIndex = (step) =>
    ((originY + step * directionY) | 0) * width + ((originX + step * directionX) | 0);
  let run = 0;
  let runStart = 0;
  let best = 0;
  let first = 0;
  let last = 0;
  for (let step = -radius; step <= radius; step++) {
    const x = originX + step * directionX;
    const y = originY + step * directionY;
    if (x < 1 || y < 1 || x >= width - 1 || y >= height - 1) continue;
    const i = (y | 0) * width + (x | 0);
    const error = (edgeX[i] * directionY - edgeY[i] * directionX) / MAX_DIRECTION_ERROR;
    const agreement = 1 - error * error;
    if (run <= 0) {
      run = 0;
      runStart = step;
    }
    run += (agreement > 0 ? agreement * unclaimed[i] : 0) - GAP_PENALTY;
    if (run > best) {
      best = run;
      first = runStart;
      last = step;
    }
  }
  if (best < MIN_SUPPORT) return null;

  const across = directionX > Math.SQRT1_2 ? width : 1;
  for (let step = first; step <= last; step++) {
    const i = getIndex(step);
    unclaimed[i - across] = unclaimed[i] = unclaimed[i + across] = 0;
  }
  const getPoint = (step) => ({ x: originX + step * directionX, y: originY + step * directionY });
  return {
    ...getPoint((first + last) / 2),
    start: getPoint(first),
    end: getPoint(last),
    directionX,
    directionY,
    length: last - first,
    support: best - MIN_SUPPORT,
  };
}

/**
 * Returns `{ x, y, start, end, directionX, directionY, length, support }` in the pixels of
 * `edges`, best supported first. `x` and `y` are the midpoint, and `start` is the left end.
 */
export function findSegments(edges, ridgePixels) {
  const radius = Math.ceil(Math.hypot(edges.width, edges.height) / 2) + 1;
  const unclaimed = edges.weight.slice();
  return findPeaks(accumulateVotes(edges, ridgePixels, radius), radius)
    .map((peak) => extractSegment(edges, unclaimed, peak, radius))
    .filter(Boolean)
    .sort((first, second) => second.support - first.support);
}
