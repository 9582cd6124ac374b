// Names the part of the picture that a point lies in.

const POSITION_PHRASES = [
  ['at the upper left', 'at the top', 'at the upper right'],
  ['on the left', 'near the center', 'on the right'],
  ['at the lower left', 'at the bottom', 'at the lower right'],
];

// Narrower than a third, so that a point on a thirds or golden line counts as off-center.
const CENTER_HALF_WIDTH = 0.1;

function getZoneIndex(coordinate) {
  if (Math.abs(coordinate - 0.5) <= CENTER_HALF_WIDTH) return 1;
  return coordinate < 0.5 ? 0 : 2;
}

/** Returns a phrase such as "at the upper left" for `x` and `y` in 0-1. */
export function describePosition({ x, y }) {
  return POSITION_PHRASES[getZoneIndex(y)][getZoneIndex(x)];
}
