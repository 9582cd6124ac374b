// Framing: darker or warmer shapes on both sides and above surround an opening, or the reverse.
import { createMeanReader } from '../features/maps';
import { createRectangle } from '../geometry';
import { computeLogRatio, computeRamp, listCombinations, maximizeParameters } from '../math';

const STARTS = listCombinations({
  left: [0.12, 0.25, 0.38],
  right: [0.62, 0.75, 0.88],
  top: [0.1, 0.28],
  bottom: [0.7, 0.9],
});
// Distance is light and blue, so the search runs on L* minus this much of b*.
const YELLOWNESS_WEIGHT = 0.7;
const FRAME_THICKNESS = 0.2;
const MIN_MARGIN = 0.035;
// A light shape that starts lower is an object, such as a tablecloth, and not a view.
const MAX_TOP = 0.335;
// Many frames, such as a pair of trees, are open above and below.
const TOP_WEIGHT = 0.35;
const BOTTOM_WEIGHT = 0.15;
const MIDDLE_HALF_WIDTH = 0.1;
const CORNER_SIZE = 0.12;
const CORNERS = listCombinations({ x: [0, 1 - CORNER_SIZE], y: [0, 1 - CORNER_SIZE] });

/** Returns how far the mean of `read` in the opening exceeds that of each side of the frame. */
function measureSteps(read, { left, top, right, bottom }) {
  const inside = read(left, top, right, bottom);
  return {
    left: inside - read(left - FRAME_THICKNESS, top, left, bottom),
    right: inside - read(right, top, right + FRAME_THICKNESS, bottom),
    top: inside - read(left, top - FRAME_THICKNESS, right, top),
    bottom: inside - read(left, bottom, right, bottom + FRAME_THICKNESS),
  };
}

function rateOpening(readDepth, sign, opening) {
  const { left, top, right, bottom } = opening;
  const margin = Math.min(left, top, 1 - right, 1 - bottom);
  if (margin < MIN_MARGIN || top > MAX_TOP || right - left < 0.195 || bottom - top < 0.3) {
    return -Infinity;
  }
  const steps = measureSteps(readDepth, opening);
  const sideStep = Math.min(sign * steps.left, sign * steps.right);
  const step = sideStep + sign * (TOP_WEIGHT * steps.top + BOTTOM_WEIGHT * steps.bottom);
  return step * ((right - left) * (bottom - top)) ** 0.4;
}

/** Returns how much bluer `box` is than both sides, if it is also lighter (`sign` 1) or darker (-1). */
function measureCoolness({ lightness, b }, sign, box) {
  const yellowSteps = measureSteps(b, box);
  const coolness = -Math.max(yellowSteps.left, yellowSteps.right) / 10;
  if (coolness <= 0) return coolness;
  const { left, right } = measureSteps(lightness, box);
  return coolness * computeRamp(Math.min(sign * left, sign * right), -10, 0);
}

/** Returns the vertical edge weight on the weaker side of the opening's middle, per image area. */
function measureUprights(readVertical, { left, right }) {
  const leftEnd = (left + right) / 2 - MIDDLE_HALF_WIDTH;
  const rightStart = (left + right) / 2 + MIDDLE_HALF_WIDTH;
  const leftWeight = readVertical(0, 0, leftEnd, 1) * leftEnd;
  const rightWeight = readVertical(rightStart, 0, 1, 1) * (1 - rightStart);
  return Math.max(0, Math.min(leftWeight, rightWeight));
}

/** Returns the opening's step from the most similar image corner. An oval frame fills only those. */
function measureCornerStep(readDepth, sign, { left, top, right, bottom }) {
  const inside = readDepth(left, top, right, bottom);
  const steps = CORNERS.map(
    ({ x, y }) => sign * (inside - readDepth(x, y, x + CORNER_SIZE, y + CORNER_SIZE)),
  );
  return Math.min(...steps) * Math.sqrt(right - left);
}

export function detectFraming({ medium, readers, layout }) {
  const { vertical, detail } = readers;
  const depth = medium.lightness.map((value, i) => value - YELLOWNESS_WEIGHT * medium.b[i]);
  const readDepth = createMeanReader(depth, medium);
  const cornerDetail = Math.min(detail(0, 0, 0.25, 0.5), detail(0.75, 0, 1, 0.5));
  return [1, -1].map((sign) => {
    const { parameters: opening, value } = maximizeParameters(
      (box) => rateOpening(readDepth, sign, box),
      STARTS,
      [0.06, 0.02],
      3,
    );
    const cornerStep = measureCornerStep(readDepth, sign, opening);
    return {
      model: 'framing',
      evidence: {
        step: value / layout.lightnessScale,
        clearStep: computeRamp(value / layout.lightnessScale, 1.3, 2),
        clearCornerStep: computeRamp(cornerStep / layout.lightnessScale, 0.8, 1.4),
        isLightOpening: sign > 0 ? 1 : 0,
        // These tell a view through trees or a doorway from a lit face on a dark ground.
        coolOpening: Math.max(...STARTS.map((box) => measureCoolness(readers, sign, box))),
        uprightSides: Math.sqrt(measureUprights(vertical, opening) / layout.edgeTotal),
        detailedCorners: computeLogRatio(cornerDetail, detail(0, 0, 1, 1), 0.5),
      },
      counterEvidence: { convergence: layout.convergence },
      shape: { primary: [createRectangle(opening)] },
    };
  });
}
