// L-shape: an upright mass on one side joins a level mass below, around an open area.
import { createMeanReader } from '../features/maps';
import { listCombinations, maximizeParameters } from '../math';

// The upright arm spans outerX-innerX from tipY down; the level arm spans innerY-baseY to endX.
const STARTS = listCombinations({
  outerX: [0, 0.12, 0.24],
  thickness: [0.1, 0.22],
  tipY: [0.1, 0.3],
  innerY: [0.5, 0.65, 0.8],
}).map(({ outerX, thickness, tipY, innerY }) => ({
  outerX,
  innerX: outerX + thickness,
  tipY,
  innerY,
  baseY: Math.min(1, innerY + 0.2),
  endX: 0.85,
}));
const MIN_THICKNESS = 0.05;

function isPlausible({ outerX, innerX, tipY, innerY, baseY, endX }) {
  const isInImage = outerX >= 0 && tipY >= 0 && baseY <= 1 && endX <= 1;
  const isThick = innerX - outerX >= MIN_THICKNESS && baseY - innerY >= MIN_THICKNESS;
  const isLong = innerY - tipY >= 0.3 && endX - innerX >= 0.35;
  return isInImage && isThick && isLong && innerX <= 0.45 && innerY >= 0.45;
}

/** Rates an L by its weakest part, so that an upright or a horizon alone does not count. */
function rateShape(read, sign, shape) {
  if (!isPlausible(shape)) return -Infinity;
  const { outerX, innerX, tipY, innerY, baseY, endX } = shape;
  const open = read(innerX, tipY, endX, innerY);
  const upright = read(outerX, tipY, innerX, innerY);
  const level = read(innerX, innerY, endX, baseY);
  const weakestStep = Math.min(
    sign * (open - upright),
    sign * (read(0.92, tipY, 1, innerY) - upright),
    sign * (open - level),
    sign * (open - read(outerX, innerY, innerX, baseY)),
    sign * (read(innerX, tipY, innerX + 0.15, innerY) - upright),
    sign * (read(innerX, tipY, endX, tipY + 0.2) - read(outerX, tipY, innerX, tipY + 0.2)),
    sign *
      (read(endX - 0.25, innerY - 0.15, endX, innerY) - read(endX - 0.25, innerY, endX, baseY)),
  );
  const openArea = (innerY - tipY) * (endX - innerX);
  const cornerArea = (innerX - outerX) * (baseY - innerY);
  const step = weakestStep + 0.15 * sign * (2 * open - upright - level);
  return step * openArea ** 0.25 * cornerArea ** 0.08;
}

function mirrorReader(read) {
  return (left, top, right, bottom) => read(1 - right, top, 1 - left, bottom);
}

export function detectLShape({ medium, readers, layout }) {
  const readLightness = createMeanReader(medium.lightness, medium);
  return listCombinations({ isMirrored: [false, true], sign: [1, -1] }).map(
    ({ isMirrored, sign }) => {
      const orientReader = (reader) => (isMirrored ? mirrorReader(reader) : reader);
      const orientX = (x) => (isMirrored ? 1 - x : x);
      const read = orientReader(readLightness);
      const { parameters, value } = maximizeParameters(
        (shape) => rateShape(read, sign, shape),
        STARTS,
        [0.06, 0.02],
      );
      const { outerX, innerX, tipY, innerY, baseY, endX } = parameters;
      const farSideStep = read(0.75, tipY, 1, innerY) - read(outerX, tipY, innerX, innerY);
      const corner = { x: orientX((outerX + innerX) / 2), y: (innerY + baseY) / 2 };
      return {
        model: 'lShape',
        evidence: {
          step: value / layout.lightnessScale,
          openFarSide: (sign * farSideStep) / layout.lightnessScale,
          uprightEdge: Math.sqrt(
            Math.max(0, orientReader(readers.vertical)(innerX - 0.06, tipY, innerX + 0.06, innerY)),
          ),
          horizontalShare: layout.horizontalShare,
          isDarkMass: sign > 0 ? 1 : 0,
        },
        counterEvidence: { mirroredSides: layout.mirroredSides, lean: layout.lean },
        shape: { primary: [[{ x: corner.x, y: tipY }, corner, { x: orientX(endX), y: corner.y }]] },
      };
    },
  );
}
