// The rules for dragging a value threshold. All values are L*.
import { clampValue } from '../../analysis/arithmetic';

const MIN_THRESHOLD_GAP = 1;

export function findNearestThresholdIndex(thresholds, lightness) {
  const distances = thresholds.map((threshold) => Math.abs(threshold - lightness));
  return distances.indexOf(Math.min(...distances));
}

/** Returns `thresholds` with the one at `index` as near to `lightness` as its neighbors allow. */
export function moveThreshold(thresholds, index, lightness) {
  const current = thresholds[index];
  // Found thresholds can be closer together than the gap, so the current value is always allowed.
  const minimum = Math.min(current, (thresholds[index - 1] ?? 0) + MIN_THRESHOLD_GAP);
  const maximum = Math.max(current, (thresholds[index + 1] ?? 100) - MIN_THRESHOLD_GAP);
  const clamped = clampValue(lightness, minimum, maximum);
  return thresholds.map((threshold, i) => (i === index ? clamped : threshold));
}
