// The Learn screen's sections. An entry is `{ id, title, summary, caption, definition, reading,
// exercise }`, where `caption` describes its illustration.
import { GUIDE_TYPES, HARMONY_TYPES, MODES } from '../../constants/identifiers';
import { MIN_GUIDE_SCORE } from '../../constants/thresholds';
import { GUIDE_LABELS, HARMONY_LABELS, MODE_LABELS } from '../labels';
import { GUIDE_LESSONS } from './guideLessons';
import { HARMONY_LESSONS } from './harmonyLessons';
import { MODE_LESSONS } from './modeLessons';

function createEntries(ids, labels, lessons) {
  return ids.map((id) => ({ id, title: labels[id], ...lessons[id] }));
}

export const LEARN_SECTIONS = [
  {
    title: 'Ways of looking',
    introduction: 'Each mode asks one question of a picture and sets the others aside.',
    entries: createEntries(MODES, MODE_LABELS, MODE_LESSONS),
  },
  {
    title: 'Color harmonies',
    introduction:
      'How the main hues sit on the painter’s wheel, where red faces green and blue faces orange. Larger dots cover more of the picture; dots near the center are grayer.',
    entries: createEntries(HARMONY_TYPES, HARMONY_LABELS, HARMONY_LESSONS),
  },
  {
    title: 'Composition guides',
    introduction: `Ten ways to hold a picture together. Composition mode lists those that match by ${MIN_GUIDE_SCORE * 100}% or more.`,
    entries: createEntries(GUIDE_TYPES, GUIDE_LABELS, GUIDE_LESSONS),
  },
];
