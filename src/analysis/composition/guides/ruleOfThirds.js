// Rule of thirds: the subject or the horizon lies a third of the way in.
import { detectDivisions } from './divisions';

// The range fades out where the golden ratio's fades in, so the two do not fire as a pair.
const THIRDS = { division: 1 / 3, subjectRange: [0.1, 0.2, 0.345, 0.4] };

export function detectRuleOfThirds(features) {
  return detectDivisions(features, THIRDS);
}
