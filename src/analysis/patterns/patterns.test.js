// Grouping studies into patterns, and the sentences about them.
import pigments from '../../content/pigments.json';
import { describeTopic } from './describePatterns';
import { findPatterns } from './findPatterns';

const [FIRST_PIGMENT, SECOND_PIGMENT] = pigments;

const createPalette = (...members) => members.map(({ id }) => ({ pigmentId: id }));
const createTemperatures = (warm, cool) => ({
  temperatureFractions: { warm, cool, neutral: 1 - warm - cool },
});

function findTestPatterns(...overrides) {
  return findPatterns(
    overrides.map((override, index) => ({
      id: index,
      status: 'ready',
      valueKey: 'low',
      harmonyType: 'analogous',
      palette: [],
      guideTypes: [],
      ...createTemperatures(0, 0),
      ...override,
    })),
  );
}

function listStudyIds(patterns, topic) {
  return patterns.entriesByTopic[topic].map(({ id, studies }) => [
    id,
    studies.map((study) => study.id),
  ]);
}

describe('findPatterns', () => {
  test('counts only analysed studies', () => {
    expect(findTestPatterns({}, { status: 'failed', temperatureFractions: null }).studyCount).toBe(
      1,
    );
  });

  test('keeps the value keys in order, empty ones too', () => {
    const patterns = findTestPatterns({ valueKey: 'high' }, {}, { valueKey: 'high' });
    expect(listStudyIds(patterns, 'valueKey')).toEqual([
      ['low', [1]],
      ['middle', []],
      ['high', [0, 2]],
    ]);
  });

  test('calls a study mostly warm, neutral or cool only above half of its area', () => {
    const patterns = findTestPatterns(
      createTemperatures(0.51, 0.4),
      createTemperatures(0.5, 0.3),
      createTemperatures(0, 0.9),
      createTemperatures(0.2, 0.2),
    );
    expect(listStudyIds(patterns, 'temperature')).toEqual([
      ['warm', [0]],
      ['neutral', [3]],
      ['cool', [2]],
      ['mixed', [1]],
    ]);
  });

  test('averages the temperature fractions', () => {
    const patterns = findTestPatterns(createTemperatures(1, 0), createTemperatures(0, 0.5));
    expect(patterns.meanTemperatureFractions).toEqual({ warm: 0.5, neutral: 0.25, cool: 0.25 });
  });

  test('a pigment recurs across studies, not within one palette', () => {
    const patterns = findTestPatterns(
      { palette: createPalette(FIRST_PIGMENT, FIRST_PIGMENT, SECOND_PIGMENT) },
      { palette: createPalette(SECOND_PIGMENT) },
    );
    expect(listStudyIds(patterns, 'pigment')).toEqual([[SECOND_PIGMENT.id, [0, 1]]]);
  });

  test('lists at most six pigments', () => {
    const palette = createPalette(...pigments.slice(0, 8));
    expect(findTestPatterns({ palette }, { palette }).entriesByTopic.pigment).toHaveLength(6);
  });

  test('ranks the guides by study count and omits unused ones', () => {
    const patterns = findTestPatterns(
      { guideTypes: ['symmetry', 'lShape'] },
      { guideTypes: ['lShape'] },
    );
    expect(listStudyIds(patterns, 'guide')).toEqual([
      ['lShape', [0, 1]],
      ['symmetry', [0]],
    ]);
  });
});

describe('describeTopic', () => {
  test('names the top entry with its count', () => {
    expect(describeTopic('valueKey', findTestPatterns({}, {}, { valueKey: 'high' }))).toBe(
      'You lean to low key pictures: 2 of your 3 studies.',
    );
  });

  test('says when every study agrees', () => {
    expect(describeTopic('harmony', findTestPatterns({}, {}, {}))).toBe(
      'Analogous is the closest harmony in all 3 studies.',
    );
  });

  test('names no single top entry in a tie', () => {
    const patterns = findTestPatterns({}, { valueKey: 'middle' }, { valueKey: 'high' });
    expect(describeTopic('valueKey', patterns)).toBe(
      'Low key, Middle key and High key share the lead, each in 1 of your 3 studies.',
    );
  });

  test('summarizes a tie of more than three', () => {
    const palette = createPalette(...pigments.slice(0, 4));
    expect(describeTopic('pigment', findTestPatterns({ palette }, { palette }, {}))).toBe(
      'Several share the lead, each in 2 of your 3 studies.',
    );
  });

  test.each(['pigment', 'guide'])('says that no %s recurs', (topic) => {
    expect(describeTopic(topic, findTestPatterns({}, {}, {}))).toMatch(/^No.* yet\.$/);
  });

  test.each([
    [0.5, 0.2, 'Warm outweighs cool across your pictures.'],
    [0.1, 0.3, 'Cool outweighs warm across your pictures.'],
    [0.32, 0.3, 'Warm and cool are about in balance.'],
    [0.02, 0, 'Your pictures are almost entirely neutral.'],
  ])('describes %d warm and %d cool', (warm, cool, expectedSentence) => {
    const patterns = findTestPatterns(createTemperatures(warm, cool));
    expect(describeTopic('temperature', patterns)).toBe(expectedSentence);
  });
});
