// Measures the area, mean L* and mean color of the value bands between given thresholds.
import { convertLabToHex, convertLabToRgb, convertRgbToHex } from '../../color/conversions';
import { sumValues } from '../arithmetic';

function measureBins({ pixelCounts, meanLightnesses, meanRgbs }, start, end) {
  let pixelCount = 0;
  let lightnessSum = 0;
  const rgbSums = [0, 0, 0];
  for (let i = start; i < end; i++) {
    pixelCount += pixelCounts[i];
    lightnessSum += pixelCounts[i] * meanLightnesses[i];
    for (let channel = 0; channel < 3; channel++) {
      rgbSums[channel] += pixelCounts[i] * meanRgbs[i][channel];
    }
  }
  return {
    pixelCount,
    meanLightness: lightnessSum / pixelCount,
    meanRgb: rgbSums.map((sum) => Math.round(sum / pixelCount)),
  };
}

function createEmptyBand(minLightness, maxLightness) {
  const meanLightness = (minLightness + maxLightness) / 2;
  return { pixelCount: 0, meanLightness, meanRgb: convertLabToRgb([meanLightness, 0, 0]) };
}

/**
 * Returns `thresholds.length + 1` bands, dark first. A band without pixels takes the gray in the
 * middle of its L* range.
 */
export function measureBands(lightnessHistogram, thresholds) {
  const { pixelCounts, meanLightnesses } = lightnessHistogram;
  const totalPixelCount = sumValues(pixelCounts);
  let end = 0;

  return [...thresholds, Infinity].map((threshold, bandIndex) => {
    const start = end;
    while (end < meanLightnesses.length && meanLightnesses[end] < threshold) end++;
    const { pixelCount, meanLightness, meanRgb } =
      end > start
        ? measureBins(lightnessHistogram, start, end)
        : createEmptyBand(thresholds[bandIndex - 1] ?? 0, Math.min(threshold, 100));
    return {
      meanLightness,
      areaFraction: pixelCount / totalPixelCount,
      meanRgb,
      grayHex: convertLabToHex([meanLightness, 0, 0]),
      tintHex: convertRgbToHex(meanRgb),
    };
  });
}
