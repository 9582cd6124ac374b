// Names the entries of `findPatterns`, and sums up each topic in one sentence.
import { getPigment } from '../../color/pigments';
import { joinNames } from '../../content/formatText';
import { GUIDE_LABELS, HARMONY_LABELS, VALUE_KEY_LABELS } from '../../content/labels';

const TEMPERATURE_LABELS = {
  warm: 'Mostly warm',
  neutral: 'Mostly neutral',
  cool: 'Mostly cool',
  mixed: 'Mixed',
};

// Warm and cool count as balanced while their mean shares are this close.
const BALANCE_TOLERANCE = 0.05;
const MAX_NAMED_TIE_COUNT = 3;

// `describeTopEntry` describes the one entry with the most studies, given a `countPhrase` such as
// "4 of your 9 studies".
const TOPICS = {
  valueKey: {
    getLabel: (id) => VALUE_KEY_LABELS[id],
    describeTopEntry: (label, countPhrase) =>
      `You lean to ${label.toLowerCase()} pictures: ${countPhrase}.`,
  },
  temperature: { getLabel: (id) => TEMPERATURE_LABELS[id] },
  pigment: {
    getLabel: (id) => getPigment(id).name,
    describeTopEntry: (label, countPhrase) => `${label} returns most often, in ${countPhrase}.`,
    emptySentence: 'No pigment appears in more than one of your palettes yet.',
  },
  harmony: {
    getLabel: (id) => HARMONY_LABELS[id],
    describeTopEntry: (label, countPhrase) => `${label} is the closest harmony in ${countPhrase}.`,
  },
  guide: {
    getLabel: (id) => GUIDE_LABELS[id],
    describeTopEntry: (label, countPhrase) =>
      `${label} is your most common guide, in ${countPhrase}.`,
    emptySentence: 'None of your studies follows a guide strongly yet.',
  },
};

export function getEntryLabel(topic, entryId) {
  return TOPICS[topic].getLabel(entryId);
}

export function formatStudyCount(studyCount) {
  return studyCount === 1 ? '1 study' : `${studyCount} studies`;
}

function describeBalance({ warm, cool }) {
  if (warm + cool < BALANCE_TOLERANCE) return 'Your pictures are almost entirely neutral.';
  if (Math.abs(warm - cool) < BALANCE_TOLERANCE) return 'Warm and cool are about in balance.';
  return `${warm > cool ? 'Warm outweighs cool' : 'Cool outweighs warm'} across your pictures.`;
}

function describeTie(labels, countPhrase) {
  const subject = labels.length > MAX_NAMED_TIE_COUNT ? 'Several' : joinNames(labels);
  return `${subject} share the lead, each in ${countPhrase}.`;
}

/** `patterns` is the result of `findPatterns`. */
export function describeTopic(topic, patterns) {
  if (topic === 'temperature') return describeBalance(patterns.meanTemperatureFractions);
  const { getLabel, describeTopEntry, emptySentence } = TOPICS[topic];
  const { entriesByTopic, studyCount } = patterns;
  const entries = entriesByTopic[topic];
  if (entries.length === 0) return emptySentence;

  const topCount = Math.max(...entries.map((entry) => entry.studies.length));
  const labels = entries
    .filter((entry) => entry.studies.length === topCount)
    .map((entry) => getLabel(entry.id));
  const countPhrase = `${topCount === studyCount ? 'all' : `${topCount} of your`} ${studyCount} studies`;
  return labels.length === 1
    ? describeTopEntry(labels[0], countPhrase)
    : describeTie(labels, countPhrase);
}
