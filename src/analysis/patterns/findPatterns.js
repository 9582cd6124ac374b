// Groups a library's studies by what they have in common, in time linear in their number.
import { GUIDE_TYPES, HARMONY_TYPES, VALUE_KEYS } from '../../constants/identifiers';
import { sumValues } from '../arithmetic';

/** Fewer analysed studies than this show no patterns. */
export const MIN_PATTERN_STUDY_COUNT = 3;

const MIN_RECURRENCE_COUNT = 2;
const MAX_PIGMENT_COUNT = 6;
const TEMPERATURES = ['warm', 'neutral', 'cool'];

/** The temperature that covers more than half of the picture, or else 'mixed'. */
function classifyTemperature({ temperatureFractions }) {
  return TEMPERATURES.find((temperature) => temperatureFractions[temperature] > 0.5) ?? 'mixed';
}

/** Returns `[{ id, studies }]`: `knownIds` in their order, then other ids as they first occur. */
function groupStudies(studies, getIds, knownIds = []) {
  const studiesById = new Map(knownIds.map((id) => [id, []]));
  for (const study of studies) {
    for (const id of new Set(getIds(study))) {
      if (!studiesById.has(id)) studiesById.set(id, []);
      studiesById.get(id).push(study);
    }
  }
  return Array.from(studiesById, ([id, members]) => ({ id, studies: members }));
}

function rankEntries(entries, minStudyCount = 1) {
  return entries
    .filter((entry) => entry.studies.length >= minStudyCount)
    .sort((first, second) => second.studies.length - first.studies.length);
}

function averageTemperatures(studies) {
  return Object.fromEntries(
    TEMPERATURES.map((temperature) => [
      temperature,
      sumValues(studies.map((study) => study.temperatureFractions[temperature])) /
        Math.max(1, studies.length),
    ]),
  );
}

/**
 * `summaries` are those of `store.studies$`, of which only the ready ones count. Each topic in
 * `entriesByTopic` is a list of `{ id, studies }`. Value keys and temperatures keep their natural
 * order and their empty entries; the other topics are ranked by study count.
 */
export function findPatterns(summaries) {
  const studies = summaries.filter((study) => study.status === 'ready');
  const getPigmentIds = (study) => study.palette.map((color) => color.pigmentId);
  return {
    studyCount: studies.length,
    meanTemperatureFractions: averageTemperatures(studies),
    entriesByTopic: {
      valueKey: groupStudies(studies, (study) => [study.valueKey], VALUE_KEYS),
      temperature: groupStudies(studies, (study) => [classifyTemperature(study)], [
        ...TEMPERATURES,
        'mixed',
      ]),
      pigment: rankEntries(groupStudies(studies, getPigmentIds), MIN_RECURRENCE_COUNT).slice(
        0,
        MAX_PIGMENT_COUNT,
      ),
      harmony: rankEntries(groupStudies(studies, (study) => [study.harmonyType], HARMONY_TYPES)),
      guide: rankEntries(groupStudies(studies, (study) => study.guideTypes, GUIDE_TYPES)),
    },
  };
}
