// Paths, fills and color mixtures that scenes are built from.
import { lerp } from 'culori/fn';
import { convertHexToRgb, convertRgbToHex } from '../../color/conversions';

/** Mixes in sRGB, so that black, white or gray leaves the hue as it is. `amount` is 0-1. */
export function mixColors(baseHex, addedHex, amount) {
  const addedRgb = convertHexToRgb(addedHex);
  return convertRgbToHex(
    convertHexToRgb(baseHex).map((channel, index) => lerp(channel, addedRgb[index], amount)),
  );
}

export function createOvalPath(x, y, radiusX, radiusY = radiusX) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function createVerticalFill(top, bottom, colors) {
  return { from: [0, top], to: [0, bottom], colors };
}

/** A vertical gradient across the scene's whole width. */
export function createBand(top, bottom, colors) {
  return { path: `M0 ${top}H400V${bottom}H0Z`, fill: createVerticalFill(top, bottom, colors) };
}

/** A disc of `hex` that fades to nothing at `radius`. */
export function createGlow(x, y, radius, hex, opacity = 1) {
  return {
    path: createOvalPath(x, y, radius),
    fill: { center: [x, y], radius, colors: [hex, `${hex}88`, `${hex}26`, `${hex}00`] },
    opacity,
  };
}
