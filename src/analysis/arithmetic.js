// Small numeric helpers of the analysis.

export const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

export function clampValue(value, minimum, maximum) {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

/** Rounds `value` for storage. Adding 0 turns -0, which JSON cannot hold, into 0. */
export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale + 0;
}

/** Returns the first of `items` with the smallest `getValue(item)`. */
export function findMinimumBy(items, getValue) {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

/** Returns the first of `items` with the largest `getValue(item)`. */
export const findMaximumBy = (items, getValue) => findMinimumBy(items, (item) => -getValue(item));

export function calculateMeanAndDeviation(values) {
  const count = values.length;
  let sum = 0;
  let squareSum = 0;
  for (let i = 0; i < count; i++) {
    const value = values[i];
    sum += value;
    squareSum += value * value;
  }
  const mean = sum / count;
  return { mean, deviation: Math.sqrt(Math.max(0, squareSum / count - mean * mean)) };
}
