// Golden ratio: the subject or the horizon lies 0.382 of the way in.
import { detectDivisions } from './divisions';

const GOLDEN_SECTION = {
  division: (3 - Math.sqrt(5)) / 2,
  subjectRange: [0.335, 0.38, 0.395, 0.485],
};

export function detectGoldenRatio(features) {
  return detectDivisions(features, GOLDEN_SECTION);
}
