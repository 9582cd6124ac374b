// Leading lines: straight edges from several directions aim at one point.

const MAX_RAY_COUNT = 6;
const MIN_FRACTION_OF_STRONGEST = 0.12;
// A ray is drawn past the middle of its edges, to about where they end.
const RAY_EXTENSION = 1.7;

/** Returns the strongest rays, skipping any in a sector next to a stronger one. */
function selectRays(rays) {
  const sorted = rays.slice().sort((first, second) => second.vote - first.vote);
  const selected = [];
  for (const ray of sorted) {
    const isDistinct = selected.every(({ sector }) => Math.abs(sector - ray.sector) > 1);
    if (isDistinct && ray.vote >= MIN_FRACTION_OF_STRONGEST * sorted[0].vote) selected.push(ray);
  }
  // A narrow wedge has all its edges in neighboring sectors.
  return selected.length > 1 ? selected.slice(0, MAX_RAY_COUNT) : sorted.slice(0, 2);
}

function createRayLine(point, { center }) {
  const getLimit = (axis) =>
    (center[axis] > point[axis] ? 1 - point[axis] : point[axis]) /
    Math.abs(center[axis] - point[axis]);
  const scale = Math.min(RAY_EXTENSION, getLimit('x'), getLimit('y'));
  return [
    { x: point.x + scale * (center.x - point.x), y: point.y + scale * (center.y - point.y) },
    point,
  ];
}

export function detectLeadingLines({ convergence: { point, rays, strength, agreement }, layout }) {
  if (rays.length === 0) return [];
  return [
    {
      model: 'leadingLines',
      // The limbs and folds of a lone figure also meet; a deep scene has detail and a sky or ceiling.
      evidence: {
        strength,
        agreement,
        busyness: layout.busyness,
        skyStep: layout.skyStep,
        horizontalShare: layout.horizontalShare,
      },
      counterEvidence: { centralMass: layout.centralMass },
      shape: { primary: selectRays(rays).map((ray) => createRayLine(point, ray)), points: [point] },
    },
  ];
}
