// The `files` service for the browser preview, on IndexedDB.
//
// A directory's listing maps each name to `{ contentKey, byteCount, isBinary }` or to
// `{ isDirectory }`. Contents are strings or Blobs, stored under `contentKey` and read on demand.
import { STUDY_FILE_NAME } from '../../src/studies/studyRecord';
import { createBatchedStore } from './batchedStore';
import { loadListings } from './loadListings';

const DOCUMENT_URI = 'file:///document/';
const CACHE_URI = 'file:///cache/';

// The browser's picker and manipulator return these in place of cache files.
const isExternalUri = (uri) => /^(blob|data):/.test(uri);
const toDirectoryUri = (uri) => (uri.endsWith('/') ? uri : `${uri}/`);

function splitUri(uri) {
  const [, parentUri, name] = uri.match(/^(.*\/)([^/]+)\/?$/);
  return { parentUri, name };
}

/** `getByteCount` is synchronous, and only a request can reach the Blob behind an object URL. */
function readExternalByteCount(uri) {
  const request = new XMLHttpRequest();
  request.open('GET', uri, false);
  // One character per byte, for a data: URL, which ignores the range.
  request.overrideMimeType('text/plain; charset=x-user-defined');
  request.setRequestHeader('Range', 'bytes=0-0');
  try {
    request.send();
  } catch {
    // A revoked URL, or an empty Blob, which cannot satisfy the range.
    return 0;
  }
  const contentRange = request.getResponseHeader('Content-Range');
  return contentRange ? Number(contentRange.split('/')[1]) : request.responseText.length;
}

export async function createBrowserFiles() {
  const { getListing, setListing } = await loadListings();
  for (const uri of [DOCUMENT_URI, CACHE_URI]) if (!getListing(uri)) setListing(uri, {});
  const contentStore = createBatchedStore('contents');
  const loadedBlobs = new Map();
  const objectUrls = new Map();
  let availableByteCount = Infinity;
  navigator.storage?.estimate().then(({ quota, usage }) => {
    availableByteCount = quota - usage;
  });

  function findEntry(uri) {
    if (getListing(toDirectoryUri(uri))) return { isDirectory: true };
    const { parentUri, name } = splitUri(uri);
    return getListing(parentUri)?.[name];
  }

  function getEntry(uri) {
    const entry = findEntry(uri);
    if (!entry) throw new Error(`No file or directory exists at ${uri}.`);
    return entry;
  }

  function setEntry(uri, entry) {
    const { parentUri, name } = splitUri(uri);
    const listing = getListing(parentUri);
    if (!listing) throw new Error(`The parent directory of ${uri} does not exist.`);
    if (entry) listing[name] = entry;
    else delete listing[name];
    return setListing(parentUri, listing);
  }

  const listNames = (uri) => Object.keys(getListing(toDirectoryUri(uri)) ?? {});

  /** Returns `[uri, entry]` for `uri` and everything below it. */
  function listTree(uri) {
    const entry = findEntry(uri);
    if (!entry?.isDirectory) return entry ? [[uri, entry]] : [];
    const directoryUri = toDirectoryUri(uri);
    const descendants = listNames(uri).flatMap((name) => listTree(directoryUri + name));
    return [[directoryUri, entry], ...descendants];
  }

  function removeEntry(uri) {
    if (isExternalUri(uri)) return URL.revokeObjectURL(uri);
    const tree = listTree(uri);
    if (tree.length === 0) return;
    const contentKeys = tree.flatMap(([, entry]) => entry.contentKey ?? []);
    for (const [entryUri, entry] of tree) if (entry.isDirectory) setListing(entryUri, undefined);
    setEntry(uri, null).then(() =>
      contentKeys.forEach((key) => contentStore.saveValue(key, undefined)),
    );
    for (const contentKey of contentKeys) {
      URL.revokeObjectURL(objectUrls.get(contentKey));
      objectUrls.delete(contentKey);
      loadedBlobs.delete(contentKey);
    }
  }

  function createDirectory(uri) {
    if (findEntry(uri)) return;
    createDirectory(splitUri(uri).parentUri);
    setEntry(uri, { isDirectory: true });
    setListing(toDirectoryUri(uri), {});
  }

  /**
   * `getDisplayUri` is synchronous, so reading a record loads the handles of the Blobs beside it.
   * The Library reads every study.json and shows only thumbnails.
   */
  async function loadSiblingBlobs(uri) {
    const { parentUri, name } = splitUri(uri);
    const namePrefix = name === STUDY_FILE_NAME ? 'thumbnail.' : '';
    const contentKeys = Object.entries(getListing(parentUri) ?? {})
      .filter(([siblingName, { isBinary }]) => isBinary && siblingName.startsWith(namePrefix))
      .map(([, { contentKey }]) => contentKey)
      .filter((contentKey) => !loadedBlobs.has(contentKey));
    const blobs = await Promise.all(contentKeys.map(contentStore.readValue));
    contentKeys.forEach((contentKey, index) => loadedBlobs.set(contentKey, blobs[index]));
  }

  /** Resolves with a string or a Blob. */
  async function readContents(uri) {
    if (isExternalUri(uri)) return (await fetch(uri)).blob();
    const { contentKey } = getEntry(uri);
    return loadedBlobs.get(contentKey) ?? contentStore.readValue(contentKey);
  }

  async function writeFile(uri, contents) {
    const contentKey = `${Date.now()}-${Math.random()}`;
    const isBinary = typeof contents !== 'string';
    const blob = isBinary ? new Blob([contents]) : null;
    const byteCount = blob?.size ?? new TextEncoder().encode(contents).length;
    await contentStore.saveValue(contentKey, blob ?? contents);
    if (blob) loadedBlobs.set(contentKey, blob);
    removeEntry(uri);
    await setEntry(uri, { contentKey, byteCount, isBinary });
  }

  async function moveEntry(fromUri, toUri) {
    if (isExternalUri(fromUri)) {
      await writeFile(toUri, await readContents(fromUri));
      return removeEntry(fromUri);
    }
    const entry = getEntry(fromUri);
    removeEntry(toUri);
    setEntry(toUri, entry);
    for (const [uri, { isDirectory }] of listTree(fromUri)) {
      if (!isDirectory) continue;
      setListing(uri.replace(toDirectoryUri(fromUri), toDirectoryUri(toUri)), getListing(uri));
      setListing(uri, undefined);
    }
    await setEntry(fromUri, null);
  }

  function getDisplayUri(uri) {
    const contentKey = isExternalUri(uri) ? null : findEntry(uri)?.contentKey;
    const blob = loadedBlobs.get(contentKey);
    if (!blob) return uri;
    if (!objectUrls.has(contentKey)) objectUrls.set(contentKey, URL.createObjectURL(blob));
    return objectUrls.get(contentKey);
  }

  return {
    documentUri: DOCUMENT_URI,
    cacheUri: CACHE_URI,
    exists: (uri) => isExternalUri(uri) || Boolean(findEntry(uri)),
    listNames,
    createDirectory,
    remove: removeEntry,
    getByteCount: (uri) =>
      isExternalUri(uri)
        ? readExternalByteCount(uri)
        : listTree(uri).reduce((sum, [, { byteCount = 0 }]) => sum + byteCount, 0),
    getAvailableByteCount: () => availableByteCount,
    getDisplayUri,

    async readText(uri) {
      const [contents] = await Promise.all([readContents(uri), loadSiblingBlobs(uri)]);
      return typeof contents === 'string' ? contents : contents.text();
    },

    async readBytes(uri, { offset = 0, length = Infinity } = {}) {
      const blob = new Blob([await readContents(uri)]);
      const end = Math.min(offset + length, blob.size);
      return new Uint8Array(await blob.slice(offset, end).arrayBuffer());
    },

    write: writeFile,
    move: moveEntry,
  };
}
