// The rules for a study's name, shared by the form and the store.
import { format } from 'date-fns/format';
import { z } from 'zod/v3';

import { MAX_NAME_LENGTH } from '../constants/limits';

// Hermes has no Intl.Segmenter. These patterns cover the grapheme clusters that names contain.
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
// Combining marks and variation selectors, skin tones, emoji tags, Hangul vowel and final jamo,
// zero-width characters, and an emoji that a joiner attaches to the one before it.
const CLUSTER_CONTINUATION =
  /\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}\u1160-\u11FF\u200B\u200C]|\u200D\p{So}?/gu;

/** Counts characters as a reader does: an accented letter, a flag or a family emoji is one. */
export function countCharacters(text) {
  return [...text.replace(FLAG, '#').replace(CLUSTER_CONTINUATION, '')].length;
}

export const studyNameSchema = z
  .string()
  .trim()
  .refine((name) => countCharacters(name) > 0, 'Enter a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

export function createDefaultName(date) {
  return `Study ${format(date, 'MMM d, yyyy')}`;
}
