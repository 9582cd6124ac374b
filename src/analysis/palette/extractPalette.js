// Extracts the dominant colors from binned colors, by deterministic k-means in CIELAB.
import { convertLabToHex } from '../../color/conversions';
import { MAX_PALETTE_COLOR_COUNT } from '../../constants/limits';
import { findMinimumBy, roundToDecimals } from '../arithmetic';
import { calculateSquaredDistance, runKMeans } from './runKMeans';
import { splitAlongPrincipalAxes } from './splitAlongPrincipalAxes';

const CONVERGENCE = { tolerance: 0.005, maxIterationCount: 12 };
const MIN_CLUSTER_WEIGHT = 0.02;

// A cluster is flat if one bin, within this CIELAB distance, has this fraction of its weight.
const MAX_FLAT_DISTANCE = 1.5;
const MIN_FLAT_FRACTION = 0.9;

const roundWeight = (weight) => roundToDecimals(weight, 6);

/** A cluster that is nearly one flat color takes that color, untinted by its blended edges. */
function snapToFlatColor(cluster, colorBins) {
  const largeBins = colorBins.filter((bin) => bin.weight >= MIN_FLAT_FRACTION * cluster.weight);
  const nearestBin = findMinimumBy(largeBins, (bin) => calculateSquaredDistance(bin, cluster));
  const isFlat =
    nearestBin && calculateSquaredDistance(nearestBin, cluster) <= MAX_FLAT_DISTANCE ** 2;
  return isFlat ? { ...nearestBin, weight: cluster.weight } : cluster;
}

/** The nearest cluster takes the weight and keeps its color, so no mixture is invented. */
function mergeSmallClusters(clusters) {
  const smallest = findMinimumBy(clusters, (cluster) => cluster.weight);
  if (roundWeight(smallest.weight) >= MIN_CLUSTER_WEIGHT) return clusters;

  const others = clusters.filter((cluster) => cluster !== smallest);
  const nearest = findMinimumBy(others, (cluster) => calculateSquaredDistance(cluster, smallest));
  const merged = { ...nearest, weight: nearest.weight + smallest.weight };
  return mergeSmallClusters(others.map((cluster) => (cluster === nearest ? merged : cluster)));
}

/** Returns `{ rank, hex, lab, weight }`, heaviest first. `colorBins` comes from `binColors`. */
export function extractPalette(colorBins) {
  const initialCenters = splitAlongPrincipalAxes(colorBins, MAX_PALETTE_COLOR_COUNT);
  const { centers } = runKMeans(colorBins, initialCenters, CONVERGENCE);
  return mergeSmallClusters(centers.map((center) => snapToFlatColor(center, colorBins)))
    .sort((first, second) => second.weight - first.weight || first.lightness - second.lightness)
    .map(({ lightness, a, b, weight }, index) => ({
      rank: index + 1,
      hex: convertLabToHex([lightness, a, b]),
      lab: [lightness, a, b].map((channel) => roundToDecimals(channel, 2)),
      weight: roundWeight(weight),
    }));
}
