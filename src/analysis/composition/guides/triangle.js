// Triangle: two edges meet at an apex, or the subject's mass widens from a peak to a base.
import { closePolygon, convertToUnitPoint, intersectSegments } from '../geometry';
import { computeRamp } from '../math';

const MAX_SEGMENT_COUNT = 30;
const INVERTED_WEIGHT = 0.75;
// Edges with this much support, around this fraction of the image, are
// drawn in preference to the fitted mass.
const MIN_DRAWN_SUPPORT = 9;
const MIN_DRAWN_AREA = 0.06;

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

function measureArea([apex, first, second]) {
  return (
    Math.abs((first.x - apex.x) * (second.y - apex.y) - (first.y - apex.y) * (second.x - apex.x)) /
    2
  );
}

export function detectTriangle({ segments, fine, massTriangle, readers, layout }) {
  const { vertical, rising, falling } = readers;
  const edgeTriangle = findEdgeTriangle(segments, fine);
  const hasClearEdges =
    edgeTriangle.support >= MIN_DRAWN_SUPPORT &&
    measureArea(edgeTriangle.vertices) >= MIN_DRAWN_AREA;
  const { vertices } = hasClearEdges ? edgeTriangle : massTriangle;
  return [
    {
      model: 'triangle',
      evidence: {
        meetingEdges: Math.sqrt(edgeTriangle.support),
        massContrast: massTriangle.contrast,
        lowerFan: layout.lowerFan,
        uprightSides: (vertical(0, 0, 0.2, 1) + vertical(0.8, 0, 1, 1)) / layout.edgeTotal,
        obliqueTop: (rising(0, 0, 1, 0.4) + falling(0, 0, 1, 0.4)) / layout.edgeTotal,
        mirroredSlants: layout.mirroredSlants,
        sideSharpness: layout.sideSharpness,
      },
      counterEvidence: {
        lopsidedness: layout.lopsidedness,
        reflection: layout.reflection,
        curvature: layout.curvature,
        centerGlow: layout.centerGlow,
      },
      shape: { primary: [closePolygon(vertices)] },
    },
  ];
}
