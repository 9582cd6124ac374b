// Scenes compute in linear RGB, as `[r, g, b]` from 0 to 1.
import { convertHexToRgb } from '../../../src/color/conversions';
import { mixVectors } from './noise';

const GAMMA = 2.2;

export function parseColor(hex) {
  return convertHexToRgb(hex).map((channel) => (channel / 255) ** GAMMA);
}

export function encodeChannel(linearValue) {
  return 255 * Math.min(1, Math.max(0, linearValue)) ** (1 / GAMMA);
}

/** Returns a function from a fraction to the color at that position among evenly spaced stops. */
export function createGradient(hexColors) {
  const stops = hexColors.map(parseColor);
  return (fraction) => {
    const position = Math.min(0.9999, Math.max(0, fraction)) * (stops.length - 1);
    const index = Math.floor(position);
    return mixVectors(stops[index], stops[index + 1], position - index);
  };
}
