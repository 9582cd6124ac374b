// Conversions of single colors: `rgb` is sRGB [r, g, b] in 0-255, `lab` is CIELAB D65 [L, a, b].
import { convertLab65ToRgb, convertRgbToLab65, parseHex, serializeHex } from 'culori/fn';

const convertChannelToByte = (channel) => Math.round(Math.min(1, Math.max(0, channel)) * 255);

const convertColorToRgb = ({ r, g, b }) => [r, g, b].map(convertChannelToByte);

/** Returns culori's object form of `rgb`. */
export const createRgbColor = ([r, g, b]) => ({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255 });

/** Returns culori's object form of `lab`. */
export const createLabColor = ([l, a, b]) => ({ mode: 'lab65', l, a, b });

export function convertRgbToLab(rgb) {
  const { l, a, b } = convertRgbToLab65(createRgbColor(rgb));
  return [l, a, b];
}

/** Returns integer channels, clamped to the sRGB gamut. */
export const convertLabToRgb = (lab) => convertColorToRgb(convertLab65ToRgb(createLabColor(lab)));

/** Returns "#RRGGBB" in upper case. */
export const convertRgbToHex = (rgb) => serializeHex(createRgbColor(rgb)).toUpperCase();

export const convertLabToHex = (lab) => convertRgbToHex(convertLabToRgb(lab));

export function convertHexToRgb(hex) {
  const color = parseHex(hex);
  if (!color) throw new RangeError(`hex must be a hexadecimal color, received "${hex}"`);
  return convertColorToRgb(color);
}

export const convertHexToLab = (hex) => convertRgbToLab(convertHexToRgb(hex));

export const calculateChroma = ([, a, b]) => Math.hypot(a, b);
