// Arithmetic on the crop frame: a rect `{ x, y, width, height }`, normalized to the rotated picture.
// A handle `{ horizontal, vertical }` is -1 for the left or top edge, 1 for the opposite edge and 0
// for neither; two edges make a corner and none moves the frame.
// A worklet captures its callees when it is defined, so each one follows those that it calls.

export const WHOLE_RECT = { x: 0, y: 0, width: 1, height: 1 };

// In points.
const HIT_DISTANCE = 30;
const MIN_FRAME_SIZE = 64;

function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the handle's direction on one axis, or null if `position` is beyond `HIT_DISTANCE`. */
function findDirection(position, start, length) {
  'worklet';
  const offset = position - start;
  if (offset < -HIT_DISTANCE || offset > length + HIT_DISTANCE) return null;
  // The middle third always moves the frame, however small it is.
  const innerHitDistance = Math.min(HIT_DISTANCE, length / 3);
  if (offset <= innerHitDistance) return -1;
  return offset >= length - innerHitDistance ? 1 : 0;
}

/** Returns the handle under `point`, or null. `point` and `pictureRect` are in points. */
export function findHandle(point, rect, pictureRect) {
  'worklet';
  const { x, y, width, height } = pictureRect;
  const horizontal = findDirection(point.x - x, rect.x * width, rect.width * width);
  const vertical = findDirection(point.y - y, rect.y * height, rect.height * height);
  return horizontal === null || vertical === null ? null : { horizontal, vertical };
}

/** The factor by which a drag of `distance` points scales one axis, and that factor's limits. */
function measureScale(start, length, direction, distance, pictureLength) {
  'worklet';
  const maxLengths = [start + length, 1, 1 - start];
  return {
    dragged: 1 + (direction * distance) / (length * pictureLength),
    minimum: Math.min(1, MIN_FRAME_SIZE / (length * pictureLength)),
    maximum: maxLengths[direction + 1] / length,
  };
}

function applyScale(length, { dragged, minimum, maximum }) {
  'worklet';
  return Math.min(1, length * clampValue(dragged, minimum, maximum));
}

/** Where an axis starts once resized: the edge opposite the handle, or else the center, stays. */
function getResizedStart(start, length, resizedLength, direction) {
  'worklet';
  return clampValue(start + ((length - resizedLength) * (1 - direction)) / 2, 0, 1 - resizedLength);
}

/**
 * Returns `rect` after `handle` has been dragged by `translation`.
 * `translation` and `pictureSize` are in points.
 */
export function dragFrame(rect, { handle, translation, pictureSize, isRatioLocked }) {
  'worklet';
  const { horizontal, vertical } = handle;
  if (horizontal === 0 && vertical === 0) {
    return {
      ...rect,
      x: clampValue(rect.x + translation.x / pictureSize.width, 0, 1 - rect.width),
      y: clampValue(rect.y + translation.y / pictureSize.height, 0, 1 - rect.height),
    };
  }

  let scaleX = measureScale(rect.x, rect.width, horizontal, translation.x, pictureSize.width);
  let scaleY = measureScale(rect.y, rect.height, vertical, translation.y, pictureSize.height);
  if (isRatioLocked) {
    const edgeCount = Math.abs(horizontal) + Math.abs(vertical);
    scaleX = scaleY = {
      dragged: 1 + (scaleX.dragged + scaleY.dragged - 2) / edgeCount,
      minimum: Math.max(scaleX.minimum, scaleY.minimum),
      maximum: Math.min(scaleX.maximum, scaleY.maximum),
    };
  }
  const width = applyScale(rect.width, scaleX);
  const height = applyScale(rect.height, scaleY);
  return {
    x: getResizedStart(rect.x, rect.width, width, horizontal),
    y: getResizedStart(rect.y, rect.height, height, vertical),
    width,
    height,
  };
}

/** Returns the largest rect of `aspectRatio` (width / height), as near to `rect`'s center as fits. */
export function fitAspectRatio(rect, aspectRatio, pictureSize) {
  const normalizedRatio = aspectRatio / (pictureSize.width / pictureSize.height);
  const width = Math.min(1, normalizedRatio);
  const height = Math.min(1, 1 / normalizedRatio);
  return {
    x: getResizedStart(rect.x, rect.width, width, 0),
    y: getResizedStart(rect.y, rect.height, height, 0),
    width,
    height,
  };
}

/** Returns the rect that frames the same pixels after a clockwise quarter turn. */
export function rotateRect({ x, y, width, height }) {
  return { x: Math.max(0, 1 - y - height), y: x, width: height, height: width };
}

export function rotateSize({ width, height }, quarterTurns) {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}
