// The rules for a study's name.
import { createDefaultName, studyNameSchema } from './studyName';

const getErrorMessage = (name) => studyNameSchema.safeParse(name).error?.issues[0].message;

test('a name is trimmed', () => {
  expect(studyNameSchema.parse('\u3000 Madame X \n')).toBe('Madame X');
});

test.each(['', '   ', '\u200B'])('%j is rejected as empty', (name) => {
  expect(getErrorMessage(name)).toBe('Enter a name.');
});

test.each([
  ['a Latin letter', 'a'],
  ['a letter with a combining accent', 'e\u0301'],
  ['a Han character outside the BMP', '𠮷'],
  ['a Devanagari syllable', 'कि'],
  ['a decomposed Hangul syllable', '한'.normalize('NFD')],
  ['an emoji', '🎨'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a joined emoji', '👩🏽‍🎨'],
  ['a family emoji', '👨‍👩‍👧‍👦'],
  ['a flag', '🇳🇱'],
  ['a keycap', '1️⃣'],
])('%s counts as one of 60 characters', (_description, character) => {
  expect(getErrorMessage(character.repeat(60))).toBeUndefined();
  expect(getErrorMessage(character.repeat(61))).toBe('Use 60 characters or fewer.');
});

test('the default name is "Study" and the local date', () => {
  expect(createDefaultName(new Date(2026, 2, 9, 23, 30))).toBe('Study Mar 9, 2026');
});
