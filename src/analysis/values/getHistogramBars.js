// Resamples the stored L* histogram into bars of equal width, for drawing.
import { sumValues } from '../arithmetic';
import { MAX_BIN_WIDTH } from './buildLightnessHistogram';

/** Returns the fraction of the pixels in each of `barCount` bars over L* 0-100. */
export function getHistogramBars({ pixelCounts, meanLightnesses, boundaries }, barCount) {
  const totalPixelCount = sumValues(pixelCounts);
  const barsPerLightnessUnit = barCount / 100;
  const bars = new Array(barCount).fill(0);

  // A bin is shared among the bars that it overlaps; otherwise a smooth histogram looks jagged.
  meanLightnesses.forEach((lightness, binIndex) => {
    const minLightness = Math.max(boundaries[binIndex - 1] ?? 0, lightness - MAX_BIN_WIDTH / 2);
    const maxLightness = Math.min(boundaries[binIndex] ?? 100, lightness + MAX_BIN_WIDTH / 2);
    const start = minLightness * barsPerLightnessUnit;
    const end = Math.min(barCount, maxLightness * barsPerLightnessUnit);
    const density = pixelCounts[binIndex] / totalPixelCount / (end - start);
    for (let barIndex = Math.floor(start); barIndex < end; barIndex++) {
      bars[barIndex] += density * (Math.min(end, barIndex + 1) - Math.max(start, barIndex));
    }
  });
  return bars;
}
