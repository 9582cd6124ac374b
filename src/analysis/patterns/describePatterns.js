// Names the entries of `findPatterns`, and sums up each topic in one sentence.
import { getPigment } from '../../color/pigments';
import { GUIDE_LABELS, HARMONY_LABELS, VALUE_KEY_LABELS } from '../../content/labels';

const TEMPERATURE_LABELS = {
  warm: 'Mostly warm',
  neutral: 'Mostly neutral',
  cool: 'Mostly cool',
  mixed: 'Mixed',
};

const TOPICS = {
  valueKey: { getLabel: (id) => VALUE_KEY_LABELS[id], plural: 'keys' },
  temperature: { getLabel: (id) => TEMPERATURE_LABELS[id], plural: 'groups' },
  pigment: {
    getLabel: (id) => getPigment(id).name,
    plural: 'pigments',
    emptySentence: 'No pigment appears in more than one of your palettes yet.',
  },
  harmony: { getLabel: (id) => HARMONY_LABELS[id], plural: 'harmonies' },
  guide: {
    getLabel: (id) => GUIDE_LABELS[id],
    plural: 'guides',
    emptySentence: 'None of your studies follows a guide strongly yet.',
  },
};

export function getEntryLabel(topic, entryId) {
  return TOPICS[topic].getLabel(entryId);
}

export function formatStudyCount(studyCount) {
  return studyCount === 1 ? '1 study' : `${studyCount} studies`;
}

/** Says which of a topic's entries has the most studies, or that several tie. */
export function describeTopic(topic, { entriesByTopic, studyCount }) {
  const { getLabel, plural, emptySentence } = TOPICS[topic];
  const entries = entriesByTopic[topic];
  if (entries.length === 0) return emptySentence;

  const topCount = Math.max(...entries.map((entry) => entry.studies.length));
  const labels = entries
    .filter((entry) => entry.studies.length === topCount)
    .map((entry) => getLabel(entry.id));
  const share = `${topCount === studyCount ? 'all' : `${topCount} of your`} ${studyCount} studies`;

  if (labels.length === 1) return `${labels[0]} comes up most, in ${share}.`;
  if (labels.length > 2) return `Several ${plural} come up equally often, each in ${share}.`;
  return `${labels[0]} and ${labels[1]} come up most, each in ${share}.`;
}
