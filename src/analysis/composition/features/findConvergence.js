// Finds the points that straight oblique edges from many directions aim at.
import { sumValues } from '../../arithmetic';
import { computeRamp, listCombinations, maximizeParameters } from '../math';

const MAX_EDGE_COUNT = 350;
const MIN_EDGE_WEIGHT = 0.05;
// Sines of the angle to the nearer axis. Level and upright edges say nothing about depth.
const OBLIQUE_RANGE = [0.11, 0.22];
const CONTINUATION_DISTANCES = [-6, -3, 3, 6];
const MAX_CONTINUATION_ERROR = 0.25;
// Sectors run clockwise on screen from straight down, so sectors k and 23 - k mirror each other.
const SECTOR_COUNT = 24;
// An edge aims at a point if its line misses by less than a margin in pixels plus this slope.
const ANGULAR_TOLERANCE = 0.07;
const SEARCH_MARGIN = 4;
const FINAL_MARGIN = 2.2;
// In pixels. Nearer edges hit the point whatever their direction.
const NEAR_DISTANCE = 11;
const SEARCH_POINTS = listCombinations({
  x: [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9],
  y: [0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75],
});
const REFINED_POINT_COUNT = 3;
// A point loses this fraction of its rating per squared unit of distance from the center.
const OFF_CENTER_PENALTY = 0.6;

/** Returns 0-1: how well the edge at pixel `i` continues in a straight line both ways. */
function measureStraightness({ width, height, weight, directionX, directionY }, i) {
  let sum = 0;
  for (let step = 0; step < CONTINUATION_DISTANCES.length; step++) {
    const x = (i % width) + 0.5 + CONTINUATION_DISTANCES[step] * directionX[i];
    const y = ((i / width) | 0) + 0.5 + CONTINUATION_DISTANCES[step] * directionY[i];
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const j = (y | 0) * width + (x | 0);
    const error =
      (directionX[i] * directionY[j] - directionY[i] * directionX[j]) / MAX_CONTINUATION_ERROR;
    if (error * error < 1) sum += (1 - error * error) * Math.sqrt(weight[j]);
  }
  return sum / CONTINUATION_DISTANCES.length;
}

function selectObliqueEdges(edges, ridgePixels) {
  const { width, weight, directionX, directionY } = edges;
  const selected = [];
  for (const i of ridgePixels) {
    const slant = computeRamp(
      Math.min(directionX[i], Math.abs(directionY[i])),
      OBLIQUE_RANGE[0],
      OBLIQUE_RANGE[1],
    );
    const value = slant && 1.5 * slant * measureStraightness(edges, i) * Math.cbrt(weight[i]);
    if (value < MIN_EDGE_WEIGHT) continue;
    // A vote is split between the two nearest sectors, so that it changes smoothly with the angle.
    const sectorPosition = (Math.asin(directionY[i]) / Math.PI + 0.5) * (SECTOR_COUNT / 2 - 1);
    selected.push({
      x: (i % width) + 0.5,
      y: Math.floor(i / width) + 0.5,
      directionX: directionX[i],
      directionY: directionY[i],
      sector: Math.floor(sectorPosition),
      nextSectorShare: sectorPosition % 1,
      weight: value,
    });
  }
  return selected.sort((first, second) => second.weight - first.weight).slice(0, MAX_EDGE_COUNT);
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
    const miss =
      (offsetX * directionY - offsetY * directionX) / (margin + ANGULAR_TOLERANCE * distance);
    if (miss * miss >= 1) continue;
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
function rateVotes(votes) {
  const ratings = votes.map((vote) => Math.sqrt(vote + 0.5) - Math.SQRT1_2);
  const sums = { spread: 0, fan: 0, lowerLeft: 0, lowerRight: 0 };
  for (let sector = 0; sector < SECTOR_COUNT / 2; sector++) {
    const left = ratings[sector];
    const right = ratings[SECTOR_COUNT - 1 - sector];
    sums.spread += left + right;
    sums.fan += Math.sqrt(Math.max(0, left * right));
    if (sector >= SECTOR_COUNT / 4) continue;
    sums.lowerLeft += left;
    sums.lowerRight += right;
  }
  return sums;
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
 * Returns `{ point, strength, fan, lowerFan, rays }[]`, with points in 0-1. `fan` counts edges that
 * arrive from mirrored directions, and `lowerFan` those from both lower quadrants, as a road's do.
 */
export function findConvergence(edges, ridgePixels) {
  const { width, height } = edges;
  const obliqueEdges = selectObliqueEdges(edges, ridgePixels);
  const createObjective =
    (margin) =>
    ({ x, y }) => {
      if (x < 0.02 || x > 0.98 || y < 0.02 || y > 0.9) return 0;
      const { spread, fan } = rateVotes(gatherVotes(obliqueEdges, x * width, y * height, margin));
      return (spread + fan) * (1 - OFF_CENTER_PENALTY * ((x - 0.5) ** 2 + (y - 0.5) ** 2));
    };
  const rateRoughly = createObjective(SEARCH_MARGIN);
  const refined = SEARCH_POINTS.map((point) => ({ point, value: rateRoughly(point) }))
    .sort((first, second) => second.value - first.value)
    .slice(0, REFINED_POINT_COUNT)
    .map(({ point }) => maximizeParameters(createObjective(FINAL_MARGIN), [point], [0.04, 0.015]));
  // Busy images collect votes by chance.
  const clutter = (sumValues(obliqueEdges.map(({ weight }) => weight)) + 10) ** 0.25;
  return refined.map(({ parameters: point, value }) => {
    const sums = rateVotes(
      gatherVotes(obliqueEdges, point.x * width, point.y * height, FINAL_MARGIN),
    );
    return {
      point,
      strength: value / clutter,
      fan: sums.fan / clutter,
      lowerFan: Math.sqrt(Math.max(0, sums.lowerLeft * sums.lowerRight)) / clutter,
      rays: listRays(obliqueEdges, point.x * width, point.y * height, edges),
    };
  });
}
