// Selects the guides that an image follows well enough to be shown.
import { MIN_GUIDE_SCORE } from '../../constants/thresholds';

/** Returns the matches that score at least `MIN_GUIDE_SCORE`, strongest first. */
export function selectStrongGuides(compositionMatches) {
  return compositionMatches
    .filter((match) => match.score >= MIN_GUIDE_SCORE)
    .sort((first, second) => second.score - first.score);
}
