// Reads and writes a study's analysis.json and its three map files.
import { analysisSchema } from '../analysis/analysisSchema';
import { ANALYSIS_VERSION } from '../analysis/analyzeImage';
import { selectStrongGuides } from '../analysis/composition/selectStrongGuides';
import { awaitAll, ignoreNoSpace, writeVerified } from './fileWrites';
import { readRecord, writeRecordInPlace } from './recordFiles';
import { analysisMetadataSchema } from './recordSchemas';
import { StudyError } from './StudyError';
import { updateStudy } from './studyRecord';
import { discardFile } from './temporaryFiles';

const MAP_KINDS = ['value', 'temperature', 'saturation'];

const createMapEntries = (getEntry) => Object.fromEntries(MAP_KINDS.map(getEntry));
const getMapPath = (location, kind) => `${location.directoryPath}${kind}.png`;
const getMapUri = (files, location, kind) => files.documentUri + getMapPath(location, kind);
const getAnalysisUri = (files, location) =>
  `${files.documentUri}${location.directoryPath}analysis.json`;

const hasMaps = (files, location) =>
  MAP_KINDS.every((kind) => files.exists(getMapUri(files, location, kind)));

// Parsing keeps the result of `analyzeImage` and drops what only the record has.
const analysisRecordSchema = analysisMetadataSchema.passthrough().pipe(analysisSchema);

/** Returns `{ value, temperature, saturation }`. */
export function getMapDisplayUris(files, location) {
  return createMapEntries((kind) => [kind, files.getDisplayUri(getMapUri(files, location, kind))]);
}

/** The same for a study that is not open, or null unless its record and every map are present. */
export async function readMapDisplayUris(files, location) {
  const { record } = await readRecord(
    files,
    getAnalysisUri(files, location),
    analysisMetadataSchema,
  );
  return record && hasMaps(files, location) ? getMapDisplayUris(files, location) : null;
}

/** Resolves with the analysis, or with null if it is outdated or incomplete and must be recomputed. */
export async function readAnalysis(files, location, study) {
  const uri = getAnalysisUri(files, location);
  const { status, record, json } = await readRecord(files, uri, analysisRecordSchema);
  if (status === 'newerFormat') {
    throw new StudyError('newerFormat', `${uri} has formatVersion ${json.formatVersion}.`);
  }
  const isCurrent =
    status === 'valid' &&
    json.studyId === study.id &&
    record.version === ANALYSIS_VERSION &&
    study.summary?.analysisVersion === ANALYSIS_VERSION &&
    hasMaps(files, location);
  return isCurrent ? record : null;
}

function createAnalysisRecord(location, analysis) {
  const studyId = location.id;
  const addStudyId = (rows) => rows.map((row) => ({ studyId, ...row }));
  return {
    studyId,
    computedAt: new Date().toISOString(),
    ...createMapEntries((kind) => [`${kind}MapPath`, getMapPath(location, kind)]),
    ...analysis,
    palette: addStudyId(analysis.palette),
    compositionMatches: addStudyId(analysis.compositionMatches),
    contrastRegions: addStudyId(analysis.contrastRegions),
  };
}

/** The results that the Library and Patterns list, kept in study.json so that they read one file. */
function summarizeAnalysis(analysis) {
  return {
    analysisVersion: analysis.version,
    palette: analysis.palette.map(({ hex, weight, pigmentId }) => ({ hex, weight, pigmentId })),
    harmonyType: analysis.harmonyType,
    valueKey: analysis.valueKey,
    temperatureFractions: analysis.temperatureFractions,
    guideTypes: selectStrongGuides(analysis.compositionMatches).map((match) => match.guideType),
  };
}

/**
 * Stores the results and resolves with the ready Study. analysis.json is absent while the maps are
 * written and study.json changes last, so `readAnalysis` detects an interruption at any point.
 */
export async function saveAnalysis(files, location, study, { analysis, maps }) {
  const analysisUri = getAnalysisUri(files, location);
  files.remove(analysisUri);
  await awaitAll(
    MAP_KINDS.map((kind) => writeVerified(files, getMapUri(files, location, kind), maps[kind])),
  );
  await writeRecordInPlace(files, analysisUri, createAnalysisRecord(location, analysis));
  const summary = summarizeAnalysis(analysis);
  return updateStudy(files, location, study, { status: 'ready', summary });
}

/** Removes partial results and resolves with the failed Study, even if the disk is full. */
export async function markStudyFailed(files, location, study) {
  discardFile(files, getAnalysisUri(files, location));
  MAP_KINDS.forEach((kind) => discardFile(files, getMapUri(files, location, kind)));
  if (study.status === 'failed') return study;
  const changes = { status: 'failed', summary: null };
  // A record left as 'analysing' comes back here at the next launch.
  await updateStudy(files, location, study, changes).catch(ignoreNoSpace);
  return { ...study, ...changes };
}
