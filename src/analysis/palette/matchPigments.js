// Adds the nearest pigment to each palette color.
import { findNearestPigment } from '../../color/pigments';
import { roundToDecimals } from '../arithmetic';

export const matchPigments = (palette) =>
  palette.map((color) => {
    const { pigmentId, deltaE } = findNearestPigment(color.lab);
    return { ...color, pigmentId, deltaE: roundToDecimals(deltaE, 2) };
  });
