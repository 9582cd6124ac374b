// Scalar and list helpers that the features and the detectors share.
import { calculateMeanAndDeviation, findMaximumBy, roundToDecimals } from '../arithmetic';

/** Returns 0 at `start`, 1 at `end` and a linear blend between. `end` may be the smaller. */
export function computeRamp(value, start, end) {
  const fraction = (value - start) / (end - start);
  if (fraction < 0) return 0;
  return fraction > 1 ? 1 : fraction;
}

/** Returns a Gaussian of `offset` that peaks at 1. */
export function computeGaussian(offset, deviation) {
  return Math.exp((-offset * offset) / (2 * deviation * deviation));
}

/** Returns ln(`numerator` / `denominator`), with `offset` added to both to steady small values. */
export function computeLogRatio(numerator, denominator, offset) {
  return Math.log((numerator + offset) / (denominator + offset));
}

export function computeMean(values) {
  return calculateMeanAndDeviation(values).mean;
}

/** Rounds to the three decimals that the analysis record stores. */
export function roundFraction(value) {
  return roundToDecimals(value, 3);
}

function climbFrom(getValue, start, startValue, stepSizes) {
  const parameters = { ...start };
  const names = Object.keys(parameters);
  let value = startValue;
  for (const stepSize of stepSizes) {
    let bestMove;
    do {
      bestMove = null;
      for (const name of names) {
        const current = parameters[name];
        for (let sign = -1; sign <= 1; sign += 2) {
          const moved = roundFraction(current + sign * stepSize);
          parameters[name] = moved;
          const movedValue = getValue(parameters);
          if (movedValue > value + 1e-6) {
            value = movedValue;
            bestMove = { name, moved };
          }
        }
        parameters[name] = current;
      }
      if (bestMove) parameters[bestMove.name] = bestMove.moved;
    } while (bestMove);
  }
  return { parameters, value };
}

/**
 * Maximizes `getValue(parameters)` by steepest ascent, changing one named parameter at a time by
 * each of `stepSizes` in turn. Climbing from the `climbCount` best of `starts` keeps the result
 * from jumping between local maxima. Returns `{ parameters, value }`.
 */
export function maximizeParameters(getValue, starts, stepSizes, climbCount = 1) {
  const results = starts
    .map((start) => ({ start, value: getValue(start) }))
    .sort((first, second) => second.value - first.value)
    .slice(0, climbCount)
    .map(({ start, value }) => climbFrom(getValue, start, value, stepSizes));
  return findMaximumBy(results, ({ value }) => value);
}

/** Returns every combination of the listed values: `{ x: [1, 2] }` gives `[{ x: 1 }, { x: 2 }]`. */
export function listCombinations(valuesByName) {
  return Object.entries(valuesByName).reduce(
    (combinations, [name, values]) =>
      combinations.flatMap((partial) => values.map((value) => ({ ...partial, [name]: value }))),
    [{}],
  );
}
