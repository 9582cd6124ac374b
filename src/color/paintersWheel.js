// The painter's red-yellow-blue wheel. Angles are degrees, clockwise from red at the top.
import { convertHsvToRgb, convertRgbToHsv, lerp, serializeHex, unlerp } from 'culori/fn';

import { FULL_SCALE_CHROMA } from '../constants/thresholds';
import { calculateChroma, convertLabToRgb, createRgbColor } from './conversions';

// Red, orange, yellow, green, blue, violet and red again, on both scales.
const HSV_HUE_STOPS = [0, 30, 57, 120, 220, 280, 360];
const WHEEL_ANGLE_STOPS = [0, 60, 120, 180, 240, 300, 360];

const RIM_SATURATION = 0.8;
const RIM_VALUE = 0.9;

/** Returns the equivalent of `angle` in [0, 360). */
export const normalizeAngle = (angle) => ((angle % 360) + 360) % 360;

/** Returns the shortest rotation from `startAngle` to `endAngle`, in [-180, 180). */
export const calculateRotation = (startAngle, endAngle) =>
  normalizeAngle(endAngle - startAngle + 180) - 180;

export const calculateAngularDistance = (firstAngle, secondAngle) =>
  Math.abs(calculateRotation(firstAngle, secondAngle));

function mapAngle(angle, sourceStops, targetStops) {
  const sourceAngle = normalizeAngle(angle);
  const endIndex = sourceStops.findIndex((stop) => stop > sourceAngle);
  const fraction = unlerp(sourceStops[endIndex - 1], sourceStops[endIndex], sourceAngle);
  return lerp(targetStops[endIndex - 1], targetStops[endIndex], fraction);
}

/** `radius` (0-1) grows with the square root of chroma, which spreads out muted colors. */
export function getWheelPosition(lab) {
  const { h: hsvHue = 0 } = convertRgbToHsv(createRgbColor(convertLabToRgb(lab)));
  return {
    angle: mapAngle(hsvHue, HSV_HUE_STOPS, WHEEL_ANGLE_STOPS),
    radius: Math.min(1, Math.sqrt(calculateChroma(lab) / FULL_SCALE_CHROMA)),
  };
}

/** Returns the hex color of the wheel's rim at `angle`. */
export function getWheelColor(angle) {
  const hsvHue = mapAngle(angle, WHEEL_ANGLE_STOPS, HSV_HUE_STOPS);
  const color = convertHsvToRgb({ h: hsvHue, s: RIM_SATURATION, v: RIM_VALUE });
  return serializeHex(color).toUpperCase();
}
