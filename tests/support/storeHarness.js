// Launches the real store in Node, on a disk in memory, and imports tiny drawn images into it.
import { when } from '@legendapp/state';
import sharp from 'sharp';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createNodeServices } from '../../scripts/node/nodeServices';
import { readFontBytes } from '../../scripts/skia/loadNodeRenderer';
import { createAppStore } from '../../src/state/createAppStore';
import { listShard, listShardIndexes } from '../../src/studies/studyDirectories';
import { createMemoryFiles } from './memoryFiles';

export const IMAGE_SIZE = { width: 12, height: 8 };

export const FAILED_STUDY_FILE_NAMES = ['image.png', 'study.json', 'thumbnail.jpg'];
export const READY_STUDY_FILE_NAMES = [
  ...FAILED_STUDY_FILE_NAMES,
  'analysis.json',
  'saturation.png',
  'temperature.png',
  'value.png',
].sort();

const STRIPE_COLORS = [
  [30, 40, 90],
  [200, 80, 60],
  [240, 230, 180],
];

let pickCount = 0;
let fontBytes;

export async function createTestServices(files = createMemoryFiles(), overrides = {}) {
  return {
    ...(await createNodeServices({ files })),
    readFontBytes: () => (fontBytes ??= readFontBytes()),
    billing: createFakeBilling(),
    picker: { getPendingImage: async () => null },
    ...overrides,
  };
}

/** Starts the app on `files` and waits for the whole Library. */
export async function launchStore(files, overrides) {
  const store = await createAppStore(await createTestServices(files, overrides));
  await when(store.isLibraryLoaded$);
  return store;
}

/** Starts the app again on a copy of the disk of `store`. */
export const relaunchStore = (store) => launchStore(store.services.files.clone());

/** Writes a PNG of three vertical stripes where the picker would, and returns the picked image. */
export async function pickImage(files) {
  const { width, height } = IMAGE_SIZE;
  const pixels = Array.from(
    { length: width * height },
    (_, i) => STRIPE_COLORS[Math.floor(((i % width) * STRIPE_COLORS.length) / width)],
  );
  const bytes = await sharp(Buffer.from(pixels.flat()), { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
  pickCount += 1;
  const uri = `${files.cacheUri}ImagePicker/pick-${pickCount}.png`;
  files.createDirectory(`${files.cacheUri}ImagePicker/`);
  await files.write(uri, bytes);
  return { uri, width, height };
}

/** Resolves with the new study's id. */
export async function importStudy(store, request = {}) {
  const pickedImage = request.pickedImage ?? (await pickImage(store.services.files));
  return store.createStudy({ source: 'library', crop: null, ...request, pickedImage });
}

export const listStatuses = (store) => store.studies$.peek().map((summary) => summary.status);

export function findSummary(store, studyId) {
  return store.studies$.peek().find((summary) => summary.id === studyId);
}

export function getStudyUri(files, studyId) {
  const locations = listShardIndexes(files).flatMap((index) => listShard(files, index));
  return files.documentUri + locations.find(({ id }) => id === studyId).directoryPath;
}

export const readJson = async (files, uri) => JSON.parse(await files.readText(uri));

export async function editJson(files, uri, changes) {
  await files.write(uri, JSON.stringify({ ...(await readJson(files, uri)), ...changes }));
}

/** Leaves a study as an interruption of its analysis does. */
export function interruptAnalysis(files, studyId) {
  const changes = { status: 'analysing', summary: null };
  return editJson(files, `${getStudyUri(files, studyId)}study.json`, changes);
}

/** Resolves with `{ [relative path]: contents as hex }` for every file below `directoryUri`. */
export async function readTree(files, directoryUri = files.documentUri) {
  const readEntry = async (path) => [
    path,
    Buffer.from(await files.readBytes(directoryUri + path)).toString('hex'),
  ];
  return Object.fromEntries(await Promise.all(files.listFilePaths(directoryUri).map(readEntry)));
}

/** Opens a study and releases its image. */
export async function readOpenedStudy(store, studyId) {
  const { image, release, ...openedStudy } = await store.openStudy(studyId);
  release();
  return openedStudy;
}
