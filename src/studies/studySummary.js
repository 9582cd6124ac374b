// Turns stored studies into the summaries that the Library and Patterns list.
import { markStudyFailed } from './analysisRecord';
import { createDefaultName, studyNameSchema } from './studyName';
import { readStudyRecord } from './studyRecord';

const NO_RESULTS = {
  palette: [],
  harmonyType: null,
  valueKey: null,
  temperatureFractions: null,
  guideTypes: [],
};

export function findDisplayUri(files, path) {
  const uri = files.documentUri + path;
  return files.exists(uri) ? files.getDisplayUri(uri) : null;
}

/** Returns `summary` with a status other than 'ready', which has no results. */
export function replaceStatus(summary, status) {
  return { ...summary, ...NO_RESULTS, status };
}

export function summarizeStudy(files, study) {
  const { id, name, createdAt, width, height, status } = study;
  const { analysisVersion, ...results } = study.summary ?? {};
  const thumbnailUri = findDisplayUri(files, study.thumbPath);
  const summary = { id, name, createdAt, width, height, status, thumbnailUri, ...results };
  if (!files.exists(files.documentUri + study.imagePath)) return replaceStatus(summary, 'damaged');
  return status === 'ready' ? summary : replaceStatus(summary, status);
}

/** Shows what can be recovered, so that the painter can tell which study it is. */
function summarizeUnreadableStudy(files, location, { status, json }) {
  const { id, createdAt, directoryPath } = location;
  const thumbnailName = files
    .listNames(files.documentUri + directoryPath)
    .find((name) => name.startsWith('thumbnail.'));
  const summary = {
    id,
    name: studyNameSchema.safeParse(json?.name).data ?? createDefaultName(new Date(createdAt)),
    createdAt,
    width: 1,
    height: 1,
    thumbnailUri: thumbnailName ? findDisplayUri(files, directoryPath + thumbnailName) : null,
  };
  return replaceStatus(summary, status === 'newerFormat' ? 'newerFormat' : 'damaged');
}

/** For launch only: a study that is not ready by then is one whose analysis did not finish. */
export async function loadSummary(files, location) {
  const result = await readStudyRecord(files, location);
  if (result.status !== 'valid') return summarizeUnreadableStudy(files, location, result);
  const { record } = result;
  const study = record.status === 'ready' ? record : await markStudyFailed(files, location, record);
  return summarizeStudy(files, study);
}
