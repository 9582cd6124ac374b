// Computes the features that the detectors share, in steps short enough to yield between.
import { computeEdges, findRidgePixels } from './computeEdges';
import { computeSaliency } from './computeSaliency';
import { computeMassEdges, findChord } from './findChords';
import { findConvergence } from './findConvergence';
import { findCurves } from './findCurves';
import { findHorizons } from './findHorizons';
import { findMirrorAxes } from './findMirrorAxes';
import { findSegments } from './findSegments';
import { findSubjects } from './findSubjects';
import { fitMassTriangle } from './fitMassTriangle';
import { createMeanReader, halveMap } from './maps';
import { summarizeDirections } from './summarizeDirections';
import { summarizeLayout } from './summarizeLayout';
import { traceContours } from './traceContours';

export const FEATURE_STEP_COUNT = 8;

// In pixels. It limits the contours traced per level to about 190, and so bounds the run time.
const FINE_SEED_SPACING = 8;

function createMeanReaders(maps, level) {
  return Object.fromEntries(
    Object.entries(maps).map(([name, map]) => [name, createMeanReader(map, level)]),
  );
}

/**
 * Yields the name of each of `FEATURE_STEP_COUNT` steps, then returns the features.
 * `readers` holds a `createMeanReader` function for each map of the coarse level.
 */
export function* extractFeatures(pyramid) {
  const { fine, medium, coarse } = pyramid;
  const edges = computeEdges(fine);
  const ridgePixels = findRidgePixels(edges);
  yield 'edges';
  const segments = findSegments(edges, ridgePixels);
  const directions = summarizeDirections(edges, ridgePixels, coarse);
  const horizons = findHorizons(edges, ridgePixels);
  yield 'line segments';
  const convergence = findConvergence(edges, ridgePixels);
  yield 'convergence';
  const fineContours = traceContours(edges, ridgePixels, FINE_SEED_SPACING);
  yield 'fine contours';
  const fineCurves = findCurves(fineContours);
  yield 'fine curves';
  const mediumEdges = computeEdges(medium);
  const curves = findCurves(
    traceContours(mediumEdges, findRidgePixels(mediumEdges), FINE_SEED_SPACING / 2),
  );
  const massEdges = computeMassEdges(coarse);
  yield 'broad curves';
  const axes = findMirrorAxes(pyramid, mediumEdges, directions);
  yield 'mirror axes';
  const detail = halveMap(halveMap(edges.magnitude, fine), medium);
  const mediumDetail = halveMap(mediumEdges.magnitude, medium);
  const { saliency, marginContrast } = computeSaliency(coarse, detail);
  const { lightness, a, b } = coarse;
  const maps = { lightness, a, b, detail, mediumDetail, saliency, ...directions };
  const features = {
    ...pyramid,
    mediumEdges,
    segments,
    horizons,
    convergence,
    curves,
    ...axes,
    fineCurves,
    massEdges,
    chords: [-1, 1].map((sign) => findChord(massEdges, sign)),
    massTriangle: fitMassTriangle({ marginContrast, detail }, coarse),
    marginContrast,
    ...findSubjects(saliency, coarse),
    readers: createMeanReaders(maps, coarse),
  };
  const layout = summarizeLayout(features);
  yield 'saliency';
  return { ...features, layout };
}
