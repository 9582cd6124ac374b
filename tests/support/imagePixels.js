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

/** The largest channel spread of any pixel: 0 for an image of pure grays. */
export function findMaxChannelSpread({ pixels }) {
  let maxSpread = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    maxSpread = Math.max(maxSpread, getChannelSpread(pixels.subarray(offset, offset + 3)));
  }
  return maxSpread;
}

/** Returns the centroid of the pixels of color `rgb`, relative to the image's center. */
function findColorOffset({ width, height, pixels }, rgb) {
  const sum = { x: 0, y: 0, pixelCount: 0 };
  for (let index = 0; index < width * height; index += 1) {
    if (rgb.some((value, channel) => Math.abs(pixels[4 * index + channel] - value) > 2)) continue;
    sum.x += index % width;
    sum.y += Math.floor(index / width);
    sum.pixelCount += 1;
  }
  if (sum.pixelCount === 0) throw new Error(`No pixel has the color rgb(${rgb}).`);
  return { x: sum.x / sum.pixelCount - width / 2, y: sum.y / sum.pixelCount - height / 2 };
}

/** The angle at the image's center between the areas of two colors, from 0° to 180°. */
export function measureAngleBetweenColors(image, rgbColors) {
  const [first, second] = rgbColors.map((rgb) => findColorOffset(image, rgb));
  const crossProduct = first.x * second.y - first.y * second.x;
  const dotProduct = first.x * second.x + first.y * second.y;
  return Math.abs((Math.atan2(crossProduct, dotProduct) * 180) / Math.PI);
}
