// Says how a second picture differs from a first in lightness, contrast, temperature and saturation.
import { DIFFERENCE_SENTENCES } from '../content/differenceSentences';

// `limits` are the CIELAB differences at which a change is slight, plain and large. Below the
// first, which is about one just noticeable difference, the pictures count as alike.
const TOPICS = [
  { topic: 'lightness', getValue: (analysis) => analysis.meanLightness, limits: [2, 5, 15] },
  { topic: 'contrast', getValue: (analysis) => analysis.lightnessDeviation, limits: [1.5, 4, 10] },
  {
    topic: 'temperature',
    getValue: (analysis) => analysis.relativeTemperature.meanWarmth,
    limits: [2, 5, 15],
  },
  { topic: 'saturation', getValue: (analysis) => analysis.meanChroma, limits: [2, 5, 15] },
];

/** Returns `{ topic, sentence }` for each of the four topics, about the second picture. */
export const describeDifferences = (firstAnalysis, secondAnalysis) =>
  TOPICS.map(({ topic, getValue, limits }) => {
    const difference = getValue(secondAnalysis) - getValue(firstAnalysis);
    const level = limits.filter((limit) => Math.abs(difference) >= limit).length;
    const { same, lower, higher } = DIFFERENCE_SENTENCES[topic];
    return { topic, sentence: level === 0 ? same : (difference < 0 ? lower : higher)[level - 1] };
  });
