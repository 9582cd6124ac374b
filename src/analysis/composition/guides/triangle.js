// Triangle: two edges meet at an apex, or the subject's mass widens from a peak to a base.
import { fitMassTriangle } from '../features/fitMassTriangle';
import { closePolygon, convertToUnitPoint, intersectSegments } from '../geometry';
import { computeRamp } from '../math';

const MAX_SEGMENT_COUNT = 30;
const INVERTED_WEIGHT = 0.6;
// Edges with this much support are drawn in preference to the fitted mass.
const MIN_DRAWN_SUPPORT = 9;

/** Returns the far end of `segment` from `apex`, and its support as a side that starts there. */
function measureSide(segment, apex) {
  const [near, far] =
    segment.x > apex.x ? [segment.start, segment.end] : [segment.end, segment.start];
  const gapFraction = Math.abs(near.x - apex.x) / Math.abs(far.x - apex.x);
  const steepness = computeRamp(Math.abs(segment.directionY), 0.1, 0.4);
  return { far, support: segment.support * steepness * computeRamp(gapFraction, 0.9, 0.3) };
}

/** Returns the best pair of a rising and a falling segment as `{ support, vertices }`. */
function findEdgeTriangle(segments, fine) {
  const strongest = segments.slice(0, MAX_SEGMENT_COUNT);
  const fallingSegments = strongest.filter(({ directionY }) => directionY > 0);
  let best = { support: 0 };
  for (const rising of strongest.filter(({ directionY }) => directionY < 0)) {
    for (const falling of fallingSegments) {
      const apex = intersectSegments(rising, falling);
      if (!apex || apex.y < -0.1 * fine.height || apex.y > 1.1 * fine.height) continue;
      const first = measureSide(rising, apex);
      const second = measureSide(falling, apex);
      const isUpright = first.far.y > apex.y;
      if (isUpright !== second.far.y > apex.y) continue;
      const centrality = computeRamp(Math.abs(apex.x / fine.width - 0.5), 0.45, 0.12);
      const support =
        Math.sqrt(first.support * second.support) * centrality * (isUpright ? 1 : INVERTED_WEIGHT);
      if (support <= best.support) continue;
      const vertices = [apex, first.far, second.far].map((point) =>
        convertToUnitPoint(point, fine),
      );
      best = { support, vertices };
    }
  }
  return best;
}

export function detectTriangle(features) {
  const { segments, fine, convergences, layout } = features;
  const edgeTriangle = findEdgeTriangle(segments, fine);
  const massTriangle = fitMassTriangle(features);
  const { vertices } = edgeTriangle.support >= MIN_DRAWN_SUPPORT ? edgeTriangle : massTriangle;
  return [
    {
      model: 'triangle',
      evidence: {
        meetingEdges: Math.sqrt(edgeTriangle.support),
        massContrast: massTriangle.contrast,
        lowerFan: Math.max(...convergences.map(({ lowerFan }) => lowerFan)),
        mirroredSlants: layout.mirroredSlants,
        sideSharpness: layout.sideSharpness,
      },
      counterEvidence: {
        lopsidedness: layout.lopsidedness,
        lean: layout.lean,
        reflection: layout.reflection,
        curvature: layout.curvature,
        centerGlow: layout.centerGlow,
      },
      shape: { primary: [closePolygon(vertices)] },
    },
  ];
}
