// Diagonal: a long edge, or the border between the large masses, slants across the picture.
import { findMaximumBy } from '../../arithmetic';
import { extendAcrossLevel } from '../geometry';
import { computeRamp } from '../math';

// A segment with this much support is drawn in preference to the blurrier chord.
const MIN_DRAWN_SUPPORT = 14;

/** Returns a segment's support, faded out toward the horizontal and the vertical. */
function rateSegment({ support, directionY }) {
  const degrees = (Math.asin(Math.abs(directionY)) * 180) / Math.PI;
  return support * computeRamp(degrees, 4, 14) * computeRamp(degrees, 70, 50);
}

/** Returns -1 to 1: the balance of edge energy between rising (-1) and falling (1) at 45°. */
function measureSlant({ magnitude, weight, directionX, directionY }) {
  let slantSum = 0;
  let energySum = 0.1 * magnitude.length;
  for (let i = 0, count = magnitude.length; i < count; i++) {
    const energy = magnitude[i] * magnitude[i] * weight[i];
    slantSum += 2 * energy * directionX[i] * directionY[i];
    energySum += energy;
  }
  return slantSum / energySum;
}

export function detectDiagonal({ segments, fine, coarse, mediumEdges, massEdges, chords, layout }) {
  const massSlant = measureSlant(massEdges);
  const edgeSlant = Math.tanh(4 * measureSlant(mediumEdges));
  const selectSegments = (sign) => segments.filter(({ directionY }) => directionY * sign > 0);
  return chords.map((chord) => {
    const sign = Math.sign(chord.directionY);
    const segment = findMaximumBy(selectSegments(sign), rateSegment);
    const support = segment ? rateSegment(segment) : 0;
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
        lopsidedness: layout.lopsidedness,
        tonalRange: Math.log(layout.lightnessScale),
      },
      counterEvidence: {
        mirroredSides: layout.mirroredSides,
        reflection: layout.reflection,
        centralMass: layout.centralMass,
        bendPerContour: layout.bendPerContour,
        lowerFan: layout.lowerFan,
      },
      shape: { primary: [line] },
    };
  });
}
