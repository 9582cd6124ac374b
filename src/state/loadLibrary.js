// The observable list of studies: the newest at launch, and the rest in the background.
import { batch, observable, opaqueObject } from '@legendapp/state';

import { FREE_STUDY_LIMIT } from '../constants/limits';
import {
  clearStagingDirectory,
  compareNewestFirst,
  getShardByteCount,
  listShard,
  listShardIndexes,
  SHARD_CAPACITY,
} from '../studies/studyDirectories';
import { loadSummary } from '../studies/studySummary';
import { createTaskQueue } from './createTaskQueue';

// The first page reaches the free limit, so it already decides whether the Library is full.
const FIRST_PAGE_SIZE = FREE_STUDY_LIMIT;
const IDLE_TIMEOUT_MS = 50;

function waitUntilIdle() {
  return new Promise((resolve) => {
    if (globalThis.requestIdleCallback) requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS });
    else setTimeout(resolve, 0);
  });
}

function* listLocations(files) {
  for (const shardIndex of listShardIndexes(files)) yield* listShard(files, shardIndex);
}

/** Resolves once the first page is listed. */
export async function loadLibrary(files) {
  const studies$ = observable([]);
  const studyCount$ = observable(0);
  const isLibraryLoaded$ = observable(false);
  // By study id: `{ location, summary, enqueueTask }`, and the record `study` once it is opened.
  const entries = new Map();
  const locations = listLocations(files);
  let nextLocation = locations.next().value;

  function publishStudies() {
    const summaries = [...entries.values()].map((entry) => entry.summary);
    batch(() => {
      studies$.set(summaries.sort(compareNewestFirst));
      studyCount$.set(summaries.length);
    });
  }

  function addEntry(location, summary) {
    // Legend-State compares an opaque object by identity instead of walking its fields.
    const entry = { location, summary: opaqueObject(summary), enqueueTask: createTaskQueue() };
    entries.set(location.id, entry);
  }

  async function loadPage(pageSize) {
    const page = [];
    while (nextLocation && page.length < pageSize) {
      page.push(nextLocation);
      nextLocation = locations.next().value;
    }
    const summaries = await Promise.all(page.map((location) => loadSummary(files, location)));
    page.forEach((location, index) => addEntry(location, summaries[index]));
    // Publishing only when the list has doubled keeps the total work linear.
    if (!nextLocation || entries.size >= 2 * studyCount$.peek()) publishStudies();
  }

  async function loadRemainingPages() {
    while (nextLocation) {
      await waitUntilIdle();
      await loadPage(SHARD_CAPACITY);
    }
    isLibraryLoaded$.set(true);
  }

  clearStagingDirectory(files);
  await loadPage(FIRST_PAGE_SIZE);
  let remainingPagesPromise = null;

  return {
    studies$,
    studyCount$,
    isLibraryLoaded$,
    /** The first call starts the background loading. Resolves when every study is listed. */
    loadAllStudies: () => (remainingPagesPromise ??= loadRemainingPages()),
    findEntry: (studyId) => entries.get(studyId),

    addStudy(location, summary) {
      addEntry(location, summary);
      publishStudies();
    },

    updateSummary(summary) {
      const entry = entries.get(summary.id);
      if (JSON.stringify(summary) === JSON.stringify(entry.summary)) return;
      entry.summary = opaqueObject(summary);
      publishStudies();
    },

    removeStudy(studyId) {
      entries.delete(studyId);
      publishStudies();
    },

    /** Measuring is synchronous, so it proceeds one shard at a time. */
    async getStorageByteCount() {
      const [newestIndex = 0, ...olderIndexes] = listShardIndexes(files);
      let byteCount = getShardByteCount(files, newestIndex);
      for (const shardIndex of olderIndexes) {
        await waitUntilIdle();
        byteCount += getShardByteCount(files, shardIndex);
      }
      return byteCount;
    },
  };
}
