// Diagonal: a long edge, or the border between the large masses, slants across the picture.
import { findMaximumBy } from '../../arithmetic';
import { computeEdges } from '../features/computeEdges';
import { blurMap } from '../features/maps';
import { extendAcrossLevel } from '../geometry';
import { computeRamp } from '../math';

const CHORD_ANGLES = [16, 24, 32, 40, 48, 56].map((degrees) => (degrees * Math.PI) / 180);
// In pixels of the coarse level.
const MAX_CHORD_OFFSET = 9;
const CHORD_HALF_LENGTH = 20;
// An edge supports a chord if the sine of the angle between them is below this.
const MAX_DIRECTION_ERROR = 0.4;
// A segment with this much support is drawn in preference to the blurrier chord.
const MIN_DRAWN_SUPPORT = 14;

/** Returns a segment's support, faded out toward the horizontal and the vertical. */
function rateSegment({ support, directionY }) {
  const degrees = (Math.asin(Math.abs(directionY)) * 180) / Math.PI;
  return support * computeRamp(degrees, 4, 14) * computeRamp(degrees, 70, 50);
}

/** Returns the edges of the picture as seen through half-closed eyes. */
function computeMassEdges(coarse) {
  const [lightness, a, b] = [coarse.lightness, coarse.a, coarse.b].map((map) =>
    blurMap(map, coarse),
  );
  return computeEdges({ ...coarse, lightness, a, b });
}

/** Returns -1 to 1: the balance of edge energy between rising (-1) and falling (1) at 45°. */
function measureSlant({ magnitude, weight, directionX, directionY }) {
  let slantSum = 0;
  let energySum = 0.1 * magnitude.length;
  for (let i = 0; i < magnitude.length; i++) {
    const energy = magnitude[i] * magnitude[i] * weight[i];
    slantSum += 2 * energy * directionX[i] * directionY[i];
    energySum += energy;
  }
  return slantSum / energySum;
}

function measureChord(edges, { x, y, directionX, directionY }) {
  const { width, height, weight, directionX: edgeX, directionY: edgeY } = edges;
  let support = 0;
  for (let step = -CHORD_HALF_LENGTH + 0.5; step < CHORD_HALF_LENGTH; step++) {
    const pointX = x + step * directionX;
    const pointY = y + step * directionY;
    if (pointX < 0 || pointY < 0 || pointX >= width || pointY >= height) continue;
    const i = (pointY | 0) * width + (pointX | 0);
    const error = (edgeX[i] * directionY - edgeY[i] * directionX) / MAX_DIRECTION_ERROR;
    if (error * error < 1) support += weight[i] * (1 - error * error);
  }
  return support;
}

/** Returns the best-supported line through the middle of the image that slants by `sign`. */
function findChord(edges, sign) {
  let best = { support: -1 };
  for (const angle of CHORD_ANGLES) {
    const directionX = Math.cos(angle);
    const directionY = sign * Math.sin(angle);
    for (let offset = -MAX_CHORD_OFFSET; offset <= MAX_CHORD_OFFSET; offset++) {
      const x = edges.width / 2 - offset * directionY;
      const y = edges.height / 2 + offset * directionX;
      const line = { x, y, directionX, directionY };
      const support = measureChord(edges, line);
      if (support > best.support) best = { ...line, support };
    }
  }
  return best;
}

export function detectDiagonal({ segments, fine, coarse, mediumEdges, layout }) {
  const massEdges = computeMassEdges(coarse);
  const massSlant = measureSlant(massEdges);
  const edgeSlant = Math.tanh(4 * measureSlant(mediumEdges));
  const selectSegments = (sign) => segments.filter(({ directionY }) => directionY * sign > 0);
  return [-1, 1].map((sign) => {
    const segment = findMaximumBy(selectSegments(sign), rateSegment);
    const support = segment ? rateSegment(segment) : 0;
    const chord = findChord(massEdges, sign);
    const line =
      support >= MIN_DRAWN_SUPPORT
        ? extendAcrossLevel(segment, fine)
        : extendAcrossLevel(chord, coarse);
    return {
      model: 'diagonal',
      evidence: {
        longestLine: Math.log(3 + support),
        massBorder: Math.sqrt(chord.support),
        massSlant: sign * massSlant,
        edgeSlant: sign * edgeSlant,
        convergence: layout.convergence,
        tonalRange: Math.log(layout.lightnessScale),
      },
      counterEvidence: {
        mirroredSides: layout.mirroredSides,
        reflection: layout.reflection,
        centralMass: layout.centralMass,
        curvature: layout.curvature,
      },
      shape: { primary: [line] },
    };
  });
}
