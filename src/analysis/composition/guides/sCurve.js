// S-curve: a long contour winds or sweeps smoothly through the picture.
import { findMaximumBy, sumValues } from '../../arithmetic';
import { convertToUnitPoint } from '../geometry';
import { computeMean, computeRamp } from '../math';

const SMOOTHING_RADIUS = 2;
const ZIGZAG_COLUMNS = [0, 0.25, 0.5];
const ZIGZAG_ROWS = [0.3, 0.4, 0.5, 0.6, 0.7];

/**
 * Returns a curve with a `rating`, which is higher if it travels far and if it lies on
 * the ground rather than in the sky. `scale` is the level's pixel size in medium-level pixels.
 */
function rateCurve({ points, strength }, level, scale) {
  const [start, end] = [points[0], points[points.length - 1]];
  const reach = (scale * Math.hypot(end.x - start.x, end.y - start.y)) / 40;
  const middleY = (points[points.length >> 1].y + points[(points.length - 1) >> 1].y) / 2;
  const rating = scale * strength * reach * (0.5 + computeRamp(middleY / level.height, 0.25, 0.6));
  return { points, level, rating };
}

/** Measures the strongest reversal of slant between a region and the one below it. */
function measureZigzag({ rising, falling }) {
  const readSlant = (left, top, bottom) =>
    rising(left, top, left + 0.5, bottom) - falling(left, top, left + 0.5, bottom);
  const reversals = ZIGZAG_COLUMNS.flatMap((left) =>
    ZIGZAG_ROWS.map((y) => -readSlant(left, y - 0.2, y) * readSlant(left, y, y + 0.25)),
  );
  return Math.sqrt(Math.max(0, ...reversals));
}

function measureObliqueGround({ rising, falling, horizontal, vertical }) {
  const means = [rising, falling, horizontal, vertical].map((read) => read(0, 0.55, 1, 1));
  return (means[0] + means[1]) / (sumValues(means) + 0.05);
}

function smoothPath(points) {
  return points.map((_, i) => {
    const radius = Math.min(SMOOTHING_RADIUS, i, points.length - 1 - i);
    const neighbors = points.slice(i - radius, i + radius + 1);
    return {
      x: computeMean(neighbors.map(({ x }) => x)),
      y: computeMean(neighbors.map(({ y }) => y)),
    };
  });
}

export function detectSCurve({ curves, fineCurves, fine, medium, readers, layout }) {
  const ratedCurves = [
    ...curves.map((curve) => rateCurve(curve, medium, 1)),
    ...fineCurves.map((curve) => rateCurve(curve, fine, 0.5)),
  ];
  if (ratedCurves.length === 0) return [];
  const { points, level } = findMaximumBy(ratedCurves, ({ rating }) => rating);
  const longCurves = Math.log(1 + sumValues(ratedCurves.map(({ rating }) => rating * rating)));
  return [
    {
      model: 'sCurve',
      // The measures of the whole image may not fire the guide without a curve to draw.
      alignment: computeRamp(longCurves, 0, 1),
      evidence: {
        longCurves: longCurves ** 2,
        bendPerContour: layout.bendPerContour,
        obliqueGround: measureObliqueGround(readers),
        zigzag: Math.sqrt(measureZigzag(readers) / layout.edgeTotal),
        horizontalShare: layout.horizontalShare,
        groundSharpness: layout.groundSharpness,
        groundTextureStep: layout.groundTextureStep,
      },
      counterEvidence: {
        centralMass: layout.centralMass,
        reflection: layout.reflection,
        mirroredSides: layout.mirroredSides,
        busyness: layout.busyness,
      },
      shape: { primary: [smoothPath(points).map((point) => convertToUnitPoint(point, level))] },
    },
  ];
}
