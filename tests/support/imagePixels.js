// Measurements of decoded images. An image is `{ width, height, pixels }`, with RGBA bytes.
import sharp from 'sharp';

export async function decodeImageFile(bytes) {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** Returns `[r, g, b]` at a position normalized to 0-1. */
export function readColorAt({ width, height, pixels }, { x, y }) {
  const offset = 4 * (Math.round(y * (height - 1)) * width + Math.round(x * (width - 1)));
  return [...pixels.subarray(offset, offset + 3)];
}

/**
 * Returns `[{ rgb, areaFraction }]`, dark first, for each exact color that covers at least
 * `minAreaFraction` of the opaque pixels. The minimum leaves out antialiased edges.
 */
export function listFlatColors({ pixels }, minAreaFraction = 0.04) {
  const pixelCounts = new Map();
  let opaquePixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels[offset + 3] < 255) continue;
    const key = (pixels[offset] << 16) | (pixels[offset + 1] << 8) | pixels[offset + 2];
    pixelCounts.set(key, (pixelCounts.get(key) ?? 0) + 1);
    opaquePixelCount += 1;
  }
  const sumChannels = ({ rgb: [r, g, b] }) => r + g + b;
  return [...pixelCounts]
    .filter(([, pixelCount]) => pixelCount >= minAreaFraction * opaquePixelCount)
    .map(([key, pixelCount]) => ({
      rgb: [key >> 16, (key >> 8) & 255, key & 255],
      areaFraction: pixelCount / opaquePixelCount,
    }))
    .sort((first, second) => sumChannels(first) - sumChannels(second));
}

/** The largest channel minus the smallest: 0 for a gray. */
export function getChannelSpread(rgb) {
  return Math.max(...rgb) - Math.min(...rgb);
}
