// Matching study names against a query.
import { searchStudies } from './searchStudies';

const STUDIES = ['Café Terrace', 'The Great Wave', '神奈川沖浪裏', 'Whistler’s Mother'].map(
  (name) => ({
    name,
  }),
);

test.each([
  ['ignores case and accents', 'CAFE', ['Café Terrace']],
  ['matches words in any order', 'wave great', ['The Great Wave']],
  ['matches any script', '沖浪', ['神奈川沖浪裏']],
  ['treats straight and curly apostrophes alike', "whistler's", ['Whistler’s Mother']],
  ['treats regular expression characters literally', '.*', []],
])('search %s', (_, query, expectedNames) => {
  expect(searchStudies(STUDIES, query).map((study) => study.name)).toEqual(expectedNames);
});

test('a blank query keeps every study', () => {
  expect(searchStudies(STUDIES, '  ')).toEqual(STUDIES);
});
