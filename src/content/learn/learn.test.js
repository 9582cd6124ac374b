// The completeness of the Learn text.
import { GUIDE_TYPES, HARMONY_TYPES, MODES } from '../../constants/identifiers';
import { LEARN_SECTIONS } from '.';

test.each([...MODES, ...HARMONY_TYPES, ...GUIDE_TYPES])('%s has one complete entry', (id) => {
  const entries = LEARN_SECTIONS.flatMap((section) => section.entries);
  const sentences = expect.stringMatching(/^[A-Z].{20,}[.?]$/);
  expect(entries.filter((entry) => entry.id === id)).toEqual([
    {
      id,
      title: expect.any(String),
      summary: expect.any(String),
      caption: sentences,
      definition: sentences,
      reading: sentences,
      exercise: sentences,
    },
  ]);
});
