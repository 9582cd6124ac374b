// Names the entries of `findPatterns`, and sums up each topic in one sentence.
import { getPigment } from '../../color/pigments';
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

// `describeLeader` words the one entry with the most studies; `share` is "4 of your 9 studies".
const TOPICS = {
  valueKey: {
    getLabel: (id) => VALUE_KEY_LABELS[id],
    describeLeader: (label, share) => `You lean to ${label.toLowerCase()} pictures: ${share}.`,
  },
  temperature: { getLabel: (id) => TEMPERATURE_LABELS[id] },
  pigment: {
    getLabel: (id) => getPigment(id).name,
    describeLeader: (label, share) => `${label} returns most often, in ${share}.`,
    emptySentence: 'No pigment appears in more than one of your palettes yet.',
  },
  harmony: {
    getLabel: (id) => HARMONY_LABELS[id],
    describeLeader: (label, share) => `${label} is the closest harmony in ${share}.`,
  },
  guide: {
    getLabel: (id) => GUIDE_LABELS[id],
    describeLeader: (label, share) => `${label} is your most common guide, in ${share}.`,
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

function describeTie(labels, share) {
  const subject =
    labels.length > MAX_NAMED_TIE_COUNT
      ? 'Several'
      : `${labels.slice(0, -1).join(', ')} and ${labels[labels.length - 1]}`;
  return `${subject} share the lead, each in ${share}.`;
}

/** `patterns` is the result of `findPatterns`. */
export function describeTopic(topic, patterns) {
  if (topic === 'temperature') return describeBalance(patterns.meanTemperatureFractions);
  const { getLabel, describeLeader, emptySentence } = TOPICS[topic];
  const { entriesByTopic, studyCount } = patterns;
  const entries = entriesByTopic[topic];
  if (entries.length === 0) return emptySentence;

  const topCount = Math.max(...entries.map((entry) => entry.studies.length));
  const labels = entries
    .filter((entry) => entry.studies.length === topCount)
    .map((entry) => getLabel(entry.id));
  const share = `${topCount === studyCount ? 'all' : `${topCount} of your`} ${studyCount} studies`;
  return labels.length === 1 ? describeLeader(labels[0], share) : describeTie(labels, share);
}
