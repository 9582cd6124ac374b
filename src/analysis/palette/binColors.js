// Reduces a pixel sample to a few hundred weighted CIELAB points, the input of the clustering.
import { convertPixelsToLab } from '../../color/convertPixelsToLab';

// An image with at most this many colors keeps each one, even two that share a 4-bit bin.
const MAX_EXACT_COLOR_COUNT = 64;

// Pixels are read as little-endian 32-bit words: 0xAABBGGRR.
function viewAsWords(rgbaBytes) {
  const alignedBytes = rgbaBytes.byteOffset % 4 === 0 ? rgbaBytes : new Uint8Array(rgbaBytes);
  return new Uint32Array(alignedBytes.buffer, alignedBytes.byteOffset, alignedBytes.length / 4);
}

/** Returns one bin for each color, or null if there are more than MAX_EXACT_COLOR_COUNT. */
function binByExactColor(pixels) {
  const pixelCounts = new Map();
  const pixelCount = pixels.length;
  let end = 0;
  while (end < pixelCount) {
    const start = end;
    const pixel = pixels[start];
    while (end < pixelCount && pixels[end] === pixel) end++;
    const color = pixel & 0xffffff;
    pixelCounts.set(color, (pixelCounts.get(color) ?? 0) + end - start);
    if (pixelCounts.size > MAX_EXACT_COLOR_COUNT) return null;
  }
  return Array.from(pixelCounts, ([color, count]) => ({
    count,
    redSum: count * (color & 0xff),
    greenSum: count * ((color >> 8) & 0xff),
    blueSum: count * (color >> 16),
  }));
}

function binByHighBits(pixels) {
  const binsByIndex = new Array(4096).fill(null);
  const bins = [];
  const pixelCount = pixels.length;
  for (let i = 0; i < pixelCount; i++) {
    const pixel = pixels[i];
    const red = pixel & 0xff;
    const green = (pixel >> 8) & 0xff;
    const blue = (pixel >> 16) & 0xff;
    const binIndex = ((red >> 4) << 8) | (green & 0xf0) | (blue >> 4);
    let bin = binsByIndex[binIndex];
    if (bin === null) {
      bin = binsByIndex[binIndex] = { count: 0, redSum: 0, greenSum: 0, blueSum: 0 };
      bins.push(bin);
    }
    bin.count += 1;
    bin.redSum += red;
    bin.greenSum += green;
    bin.blueSum += blue;
  }
  return bins;
}

/** Returns `{ lightness, a, b, weight }` for the mean color of each bin. The weights sum to 1. */
export function binColors(rgbaBytes) {
  const pixels = viewAsWords(rgbaBytes);
  const bins = binByExactColor(pixels) ?? binByHighBits(pixels);

  const meanBytes = new Uint8ClampedArray(4 * bins.length);
  bins.forEach(({ count, redSum, greenSum, blueSum }, index) => {
    meanBytes[4 * index] = redSum / count;
    meanBytes[4 * index + 1] = greenSum / count;
    meanBytes[4 * index + 2] = blueSum / count;
  });
  const { lightness, a, b } = convertPixelsToLab(meanBytes);
  return bins.map(({ count }, index) => ({
    lightness: lightness[index],
    a: a[index],
    b: b[index],
    weight: count / pixels.length,
  }));
}
