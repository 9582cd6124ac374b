// The crop editor's state, and the pure transitions that its controls make.
import { fitAspectRatio, rotateRect, rotateSize, WHOLE_RECT } from './cropGeometry';

const WHOLE_TOLERANCE = 1e-6;

export const FREE_RATIO = { label: 'Free' };
const ORIGINAL_RATIO = { label: 'Original' };

/** `sides` is `[short, long]`. */
export const CROP_RATIOS = [
  FREE_RATIO,
  ORIGINAL_RATIO,
  { sides: [1, 1] },
  { sides: [4, 5] },
  { sides: [3, 4] },
  { sides: [2, 3] },
  { sides: [11, 14] },
  { sides: [9, 16] },
];

/** @param imageSize of the picture before any rotation */
export function createCropState({ width, height }) {
  return {
    imageSize: { width, height },
    quarterTurns: 0,
    rect: WHOLE_RECT,
    ratio: FREE_RATIO,
    isLandscape: width > height,
  };
}

/** Returns `[width, height]` of `ratio` in the state's orientation, or null for the free ratio. */
export function getRatioSides({ imageSize: { width, height }, isLandscape }, ratio) {
  if (ratio === FREE_RATIO) return null;
  const [short, long] = ratio.sides ?? [Math.min(width, height), Math.max(width, height)];
  return isLandscape ? [long, short] : [short, long];
}

export function hasOrientation(state) {
  const sides = getRatioSides(state, state.ratio);
  return sides !== null && sides[0] !== sides[1];
}

function applyRatio(state, ratio) {
  const sides = getRatioSides(state, ratio);
  if (!sides) return { ...state, ratio };
  const pictureSize = rotateSize(state.imageSize, state.quarterTurns);
  return { ...state, ratio, rect: fitAspectRatio(state.rect, sides[0] / sides[1], pictureSize) };
}

export function selectRatio(state, ratio) {
  if (ratio !== ORIGINAL_RATIO) return applyRatio(state, ratio);
  const { width, height } = rotateSize(state.imageSize, state.quarterTurns);
  return applyRatio({ ...state, isLandscape: width > height }, ratio);
}

export function toggleOrientation(state) {
  return applyRatio({ ...state, isLandscape: !state.isLandscape }, state.ratio);
}

/** Turns the picture clockwise, and the frame with it. */
export function rotatePicture(state) {
  return {
    ...state,
    quarterTurns: (state.quarterTurns + 1) % 4,
    rect: rotateRect(state.rect),
    isLandscape: !state.isLandscape,
  };
}

/** Returns the `crop` of `store.createStudy`, which is null for the whole, unrotated picture. */
export function getCrop({ quarterTurns, rect }) {
  const isWhole = Math.min(rect.width, rect.height) > 1 - WHOLE_TOLERANCE;
  return isWhole && quarterTurns === 0 ? null : { quarterTurns, rect };
}
