// Finds the point that straight oblique edges from many directions aim at.
import { findMaximumBy, sumValues } from '../../arithmetic';
import { computeRamp, listCombinations, maximizeParameters } from '../math';

const MAX_EDGE_COUNT = 400;
const MIN_EDGE_WEIGHT = 0.05;
// Sines of the angle to the nearer axis. Level and upright edges say nothing about depth.
const OBLIQUE_RANGE = [0.11, 0.22];
const CONTINUATION_DISTANCES = [-6, -3, 3, 6];
const MAX_CONTINUATION_ERROR = 0.25;
// Sectors run clockwise on screen from straight down, so sectors k and 23 - k mirror each other.
const SECTOR_COUNT = 24;
// An edge aims at a point if its line misses by less than a margin in pixels plus this slope.
const ANGULAR_TOLERANCE = 0.07;
const SEARCH_MARGIN = 3.5;
const FINAL_MARGIN = 2;
// In pixels. Nearer edges hit the point whatever their direction.
const NEAR_DISTANCE = 11;
const SEARCH_POINTS = listCombinations({
  x: Array.from({ length: 13 }, (_, i) => (i + 2) / 16),
  y: Array.from({ length: 11 }, (_, i) => (i + 3) / 16),
});
// Edges that arrive in mirrored pairs, as in one-point perspective, count this much more.
const FAN_WEIGHT = 2;
// A point loses this fraction of its rating per squared unit of distance from the center.
const OFF_CENTER_PENALTY = 1.3;

/** Returns 0-1: how well the edge at pixel `i` continues in a straight line both ways. */
function measureStraightness({ width, height, weight, directionX, directionY }, i) {
  const centerX = (i % width) + 0.5;
  const centerY = ((i / width) | 0) + 0.5;
  const alongX = directionX[i];
  const alongY = directionY[i];
  const stepCount = CONTINUATION_DISTANCES.length;
  let sum = 0;
  for (let step = 0; step < stepCount; step++) {
    const distance = CONTINUATION_DISTANCES[step];
    const x = centerX + distance * alongX;
    const y = centerY + distance * alongY;
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const j = (y | 0) * width + (x | 0);
    const error = (alongX * directionY[j] - alongY * directionX[j]) / MAX_CONTINUATION_ERROR;
    if (error * error < 1) sum += (1 - error * error) * Math.sqrt(weight[j]);
  }
  return sum / stepCount;
}

function selectObliqueEdges(edges, ridgePixels) {
  const { width, weight, directionX, directionY } = edges;
  const [minSine, fullSine] = OBLIQUE_RANGE;
  const rated = [];
  for (const i of ridgePixels) {
    const alongX = directionX[i];
    const alongY = directionY[i];
    const sine = alongY < 0 ? -alongY : alongY;
    const axisSine = sine < alongX ? sine : alongX;
    if (axisSine <= minSine) continue;
    const slant = computeRamp(axisSine, minSine, fullSine);
    const value = 1.5 * slant * measureStraightness(edges, i) * Math.cbrt(weight[i]);
    if (value >= MIN_EDGE_WEIGHT) rated.push({ i, value });
  }
  const strongest = rated
    .sort((first, second) => second.value - first.value)
    .slice(0, MAX_EDGE_COUNT);
  return strongest.map(({ i, value }) => {
    // A vote is split between the two nearest sectors, so that it changes smoothly with the angle.
    const sectorPosition = (Math.asin(directionY[i]) / Math.PI + 0.5) * (SECTOR_COUNT / 2 - 1);
    return {
      x: (i % width) + 0.5,
      y: ((i / width) | 0) + 0.5,
      directionX: directionX[i],
      directionY: directionY[i],
      sector: sectorPosition | 0,
      nextSectorShare: sectorPosition % 1,
      weight: value,
    };
  });
}

/** Returns the votes for the point per sector. `onVote(edge, sector, vote)` is optional. */
function gatherVotes(obliqueEdges, pointX, pointY, margin, onVote) {
  const votes = new Float32Array(SECTOR_COUNT);
  for (let i = 0, count = obliqueEdges.length; i < count; i++) {
    const edge = obliqueEdges[i];
    const { directionX, directionY } = edge;
    const offsetX = edge.x - pointX;
    const offsetY = edge.y - pointY;
    const along = offsetX * directionX + offsetY * directionY;
    const distance = along < 0 ? -along : along;
    const across = offsetX * directionY - offsetY * directionX;
    const tolerance = margin + ANGULAR_TOLERANCE * distance;
    if (across >= tolerance || -across >= tolerance) continue;
    const miss = across / tolerance;
    const vote =
      edge.weight * (1 - miss * miss) * (distance < NEAR_DISTANCE ? distance / NEAR_DISTANCE : 1);
    const sector = along < 0 ? edge.sector : edge.sector + SECTOR_COUNT / 2;
    const nextSectorVote = vote * edge.nextSectorShare;
    votes[sector] += vote - nextSectorVote;
    votes[sector + 1] += nextSectorVote;
    if (onVote) onVote(edge, sector, vote);
  }
  return votes;
}

// The square root makes many directions count for more than one long line.
function rateVotes(votes, { x, y }) {
  const { sqrt } = Math;
  let total = 0;
  let voteSum = 0;
  let lowerLeft = 0;
  let lowerRight = 0;
  for (let sector = 0; sector < SECTOR_COUNT / 2; sector++) {
    const leftVote = votes[sector];
    const rightVote = votes[SECTOR_COUNT - 1 - sector];
    const left = sqrt(2 * leftVote + 1) - 1;
    const right = sqrt(2 * rightVote + 1) - 1;
    total += left + right + FAN_WEIGHT * sqrt(left * right);
    voteSum += leftVote + rightVote;
    if (sector >= SECTOR_COUNT / 4) continue;
    lowerLeft += left;
    lowerRight += right;
  }
  const centrality = 1 - OFF_CENTER_PENALTY * ((x - 0.5) ** 2 + (y - 0.5) ** 2);
  return {
    strength: total * centrality,
    agreement: total * voteSum,
    lowerFan: sqrt(lowerLeft * lowerRight),
  };
}

/** Returns `{ sector, vote, center }` per sector; `center` is the mean position of its edges. */
function listRays(obliqueEdges, pointX, pointY, level) {
  const sums = Array.from({ length: SECTOR_COUNT }, () => ({ x: 0, y: 0, vote: 0 }));
  gatherVotes(obliqueEdges, pointX, pointY, FINAL_MARGIN, (edge, sector, vote) => {
    sums[sector].x += vote * edge.x;
    sums[sector].y += vote * edge.y;
    sums[sector].vote += vote;
  });
  return sums
    .map(({ x, y, vote }, sector) => ({
      sector,
      vote,
      center: { x: x / vote / level.width, y: y / vote / level.height },
    }))
    .filter(({ vote }) => vote > 0);
}

/**
 * Returns `{ point, rays, strength, agreement, lowerFan }`, with points in 0-1. `agreement` is the
 * strength times the share of all oblique edges that take part. `lowerFan` counts the edges from
 * both lower quadrants, as a road's. The ratings are maxima over fixed points, so they change
 * smoothly with the image; only `point` is refined further.
 */
export function findConvergence(edges, ridgePixels) {
  const { width, height } = edges;
  const obliqueEdges = selectObliqueEdges(edges, ridgePixels);
  const ratePoint = (point, margin) =>
    rateVotes(gatherVotes(obliqueEdges, point.x * width, point.y * height, margin), point);
  const rated = SEARCH_POINTS.map((point) => ({ point, ...ratePoint(point, SEARCH_MARGIN) }));
  const best = findMaximumBy(rated, ({ strength }) => strength);
  const { parameters: point } = maximizeParameters(
    ({ x, y }) =>
      Math.min(x, y, 1 - x, 1 - y) > 0 ? ratePoint({ x, y }, FINAL_MARGIN).strength : 0,
    [best.point],
    [0.03, 0.01],
  );
  const weightSum = sumValues(obliqueEdges.map(({ weight }) => weight)) + 10;
  // Busy images collect votes by chance.
  const chanceLevel = weightSum ** 0.25;
  return {
    point,
    rays: listRays(obliqueEdges, point.x * width, point.y * height, edges),
    strength: best.strength / chanceLevel,
    agreement: Math.max(...rated.map(({ agreement }) => agreement)) / (weightSum * chanceLevel),
    lowerFan: Math.max(...rated.map(({ lowerFan }) => lowerFan)) / chanceLevel,
  };
}
