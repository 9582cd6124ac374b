// Tests the cut-off and the order of the shown guides.
import { selectStrongGuides } from './selectStrongGuides';

test('keeps scores from 0.5 up, strongest first', () => {
  const matches = [0.5, 0.499, 0.9].map((score) => ({ score }));
  expect(selectStrongGuides(matches)).toEqual([{ score: 0.9 }, { score: 0.5 }]);
});
