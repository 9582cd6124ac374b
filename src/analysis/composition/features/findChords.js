// Finds the oblique lines along which the large masses of the picture meet.
import { computeEdges } from './computeEdges';
import { blurMap } from './maps';

const CHORD_ANGLES = [16, 24, 32, 40, 48, 56].map((degrees) => (degrees * Math.PI) / 180);
// In pixels of the coarse level.
const MAX_CHORD_OFFSET = 9;
const CHORD_HALF_LENGTH = 20;
// An edge supports a chord if the sine of the angle between them is below this.
const MAX_DIRECTION_ERROR = 0.4;

/** Returns the edges of the picture after a blur that leaves only its large masses. */
export function computeMassEdges(coarse) {
  const [lightness, a, b] = [coarse.lightness, coarse.a, coarse.b].map((map) =>
    blurMap(map, coarse),
  );
  return computeEdges({ ...coarse, lightness, a, b });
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

/** Returns the best-supported line through the middle of the image that rises (`sign` -1) or falls (1). */
export function findChord(edges, sign) {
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
