// Follows smooth contours through the edge field, bridging short gaps.

const MIN_SEED_WEIGHT = 0.2;
const STEP_LENGTH = 2;
const MAX_STEP_COUNT = 80;
// Each step costs this much edge weight. A trace stops once it is MAX_DEFICIT below its best.
const STEP_PENALTY = 0.18;
const MAX_DEFICIT = 0.7;
// The sine of the sharpest turn that one step may take.
const MAX_TURN = 0.48;
const STEERING_GAIN = 0.7;
// In radians. A trace that has turned this far is going around a closed shape.
const MAX_TOTAL_TURN = 4;

function selectSeeds({ width, height, weight }, ridgePixels, cellSize) {
  const cellsPerRow = width / cellSize;
  const seeds = new Int32Array(cellsPerRow * (height / cellSize));
  for (let ridgeIndex = 0; ridgeIndex < ridgePixels.length; ridgeIndex++) {
    const i = ridgePixels[ridgeIndex];
    const cell = ((i / width / cellSize) | 0) * cellsPerRow + (((i % width) / cellSize) | 0);
    if (seeds[cell] === 0 || weight[i] > weight[seeds[cell]]) seeds[cell] = i;
  }
  return Array.from(seeds).filter((i) => i > 0 && weight[i] > MIN_SEED_WEIGHT);
}

/** Traces from the pixel `seed` along its edge (`sign` 1) or against it (`sign` -1). */
function traceFromSeed(edges, seed, sign) {
  const { width, height, weight, magnitude, directionX, directionY } = edges;
  const { sqrt } = Math;
  const points = [];
  let x = (seed % width) + 0.5;
  let y = Math.floor(seed / width) + 0.5;
  let headingX = sign * directionX[seed];
  let headingY = sign * directionY[seed];
  let total = 0;
  let bestTotal = 0;
  let bestCount = 0;
  let heading = 0;
  for (let count = 1; count <= MAX_STEP_COUNT && total > bestTotal - MAX_DEFICIT; count++) {
    x += STEP_LENGTH * headingX;
    y += STEP_LENGTH * headingY;
    if (x < 2 || y < 2 || x > width - 2 || y > height - 2) break;

    // Average three pixels across the path, each by how well it continues the heading.
    let support = 0;
    let pullSum = 1e-3;
    let shift = 0;
    let turn = 0;
    for (let offset = -1; offset <= 1; offset++) {
      const i = ((y + offset * headingX) | 0) * width + ((x - offset * headingY) | 0);
      const edgeX = directionX[i];
      const edgeY = directionY[i];
      const sine = headingX * edgeY - headingY * edgeX;
      const agreement = 1 - (sine * sine) / (MAX_TURN * MAX_TURN);
      if (agreement <= 0) continue;
      const value = weight[i] * agreement;
      const pull = value * magnitude[i];
      if (value > support) support = value;
      pullSum += pull;
      shift += pull * offset;
      turn += headingX * edgeX + headingY * edgeY > 0 ? pull * sine : -pull * sine;
    }
    x -= (headingY * shift) / pullSum;
    y += (headingX * shift) / pullSum;
    turn *= STEERING_GAIN / pullSum;
    const cosine = sqrt(1 - turn * turn);
    const turnedX = headingX * cosine - headingY * turn;
    headingY = headingY * cosine + headingX * turn;
    headingX = turnedX;
    heading += turn;
    if (heading > MAX_TOTAL_TURN || heading < -MAX_TOTAL_TURN) break;

    points.push({ x, y, heading, support });
    total += support - STEP_PENALTY;
    if (total > bestTotal) {
      bestTotal = total;
      bestCount = count;
    }
  }
  points.length = bestCount;
  return points;
}

/**
 * Returns contours as lists of `{ x, y, heading, support }`, `STEP_LENGTH` pixels apart.
 * `heading` is in radians from the direction at the seed, and `support` is the edge weight.
 * One trace starts from the strongest edge in each square of `cellSize` pixels.
 */
export function traceContours(edges, ridgePixels, cellSize) {
  const { width, weight } = edges;
  return selectSeeds(edges, ridgePixels, cellSize).map((seed) => {
    const x = (seed % width) + 0.5;
    const y = Math.floor(seed / width) + 0.5;
    const seedPoint = { x, y, heading: 0, support: weight[seed] };
    return traceFromSeed(edges, seed, -1)
      .reverse()
      .concat(seedPoint, traceFromSeed(edges, seed, 1));
  });
}
