// Compare's sentences. `lower` and `higher` word a slight, a plain and a large difference.

const createSentences = (verb, comparative) =>
  ['a little ', '', 'much '].map((degree) => `The second ${verb} ${degree}${comparative}.`);

export const DIFFERENCE_SENTENCES = {
  lightness: {
    same: 'Both are about equally light overall.',
    lower: createSentences('is', 'darker overall'),
    higher: createSentences('is', 'lighter overall'),
  },
  contrast: {
    same: 'Both have about the same contrast.',
    lower: createSentences('has', 'less contrast'),
    higher: createSentences('has', 'more contrast'),
  },
  temperature: {
    same: 'Both average about the same temperature.',
    lower: createSentences('is', 'cooler'),
    higher: createSentences('is', 'warmer'),
  },
  saturation: {
    same: 'Both are about equally saturated.',
    lower: createSentences('is', 'less saturated'),
    higher: createSentences('is', 'more saturated'),
  },
};
