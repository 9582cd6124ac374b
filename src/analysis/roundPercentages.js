// Rounds fractions to whole percentages that sum to 100, by the largest remainder method.
import { sumValues } from './arithmetic';

export function roundPercentages(fractions) {
  const total = sumValues(fractions);
  if (total === 0) return fractions.map(() => 0);

  const exactPercentages = fractions.map((fraction) => (100 * fraction) / total);
  const percentages = exactPercentages.map(Math.floor);
  exactPercentages
    .map((percentage, index) => ({ index, remainder: percentage % 1 }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, 100 - sumValues(percentages))
    .forEach(({ index }) => percentages[index]++);
  return percentages;
}
