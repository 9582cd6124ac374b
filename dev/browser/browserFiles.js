// The `files` service for the browser preview, on IndexedDB.
//
// Directory listings are held in memory, since the service lists synchronously. A listing maps a
// name to `{ contentKey, byteCount, isBinary }`, or to `{ isDirectory }`. Contents are read on demand.
import { createStore, delMany, entries, get, getMany, set } from 'idb-keyval';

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
  const listingStore = createStore('underpaint-listings', 'listings');
  const contentStore = createStore('underpaint-contents', 'contents');
  const listings = new Map([[DOCUMENT_URI, {}], [CACHE_URI, {}], ...(await entries(listingStore))]);
  const loadedBlobs = new Map();
  const objectUrls = new Map();
  const changedListingUris = new Set();
  const storageEstimate = navigator.storage?.estimate();
  let availableByteCount = Infinity;
  storageEstimate?.then(({ quota, usage }) => {
    availableByteCount = quota - usage;
  });

  /** Stores every changed listing in one transaction, so that a move is atomic. */
  function saveListings() {
    return listingStore('readwrite', (store) => {
      for (const uri of changedListingUris) {
        if (listings.has(uri)) store.put(listings.get(uri), uri);
        else store.delete(uri);
      }
      changedListingUris.clear();
      return new Promise((resolve, reject) => {
        store.transaction.oncomplete = resolve;
        store.transaction.onabort = () => reject(store.transaction.error);
      });
    });
  }

  function setListing(uri, listing) {
    if (listing) listings.set(uri, listing);
    else listings.delete(uri);
    changedListingUris.add(uri);
  }

  function findEntry(uri) {
    if (listings.has(toDirectoryUri(uri))) return { isDirectory: true };
    const { parentUri, name } = splitUri(uri);
    return listings.get(parentUri)?.[name];
  }

  function getEntry(uri) {
    const entry = findEntry(uri);
    if (!entry) throw new Error(`No file or directory exists at ${uri}.`);
    return entry;
  }

  function setEntry(uri, entry) {
    const { parentUri, name } = splitUri(uri);
    const listing = listings.get(parentUri);
    if (!listing) throw new Error(`The parent directory of ${uri} does not exist.`);
    if (entry) listing[name] = entry;
    else delete listing[name];
    changedListingUris.add(parentUri);
  }

  const listNames = (uri) => Object.keys(listings.get(toDirectoryUri(uri)) ?? {});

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
    for (const [entryUri, entry] of tree) if (entry.isDirectory) setListing(entryUri, null);
    setEntry(uri, null);
    for (const contentKey of contentKeys) {
      URL.revokeObjectURL(objectUrls.get(contentKey));
      objectUrls.delete(contentKey);
      loadedBlobs.delete(contentKey);
    }
    saveListings().then(() => delMany(contentKeys, contentStore));
  }

  function createDirectory(uri) {
    if (findEntry(uri)) return;
    createDirectory(splitUri(uri).parentUri);
    setEntry(uri, { isDirectory: true });
    setListing(toDirectoryUri(uri), {});
  }

  /** `getDisplayUri` is synchronous, so reading a record loads the handles of the Blobs beside it. */
  async function loadSiblingBlobs(uri) {
    const contentKeys = Object.values(listings.get(splitUri(uri).parentUri) ?? {})
      .filter(({ isBinary, contentKey }) => isBinary && !loadedBlobs.has(contentKey))
      .map(({ contentKey }) => contentKey);
    if (contentKeys.length === 0) return;
    const blobs = await getMany(contentKeys, contentStore);
    contentKeys.forEach((contentKey, index) => loadedBlobs.set(contentKey, blobs[index]));
  }

  /** Resolves with a string or a Blob. */
  async function readContents(uri) {
    if (isExternalUri(uri)) return (await fetch(uri)).blob();
    const { contentKey } = getEntry(uri);
    return loadedBlobs.get(contentKey) ?? get(contentKey, contentStore);
  }

  async function writeFile(uri, contents) {
    const contentKey = `${Date.now()}-${Math.random()}`;
    const blob = new Blob([contents]);
    const isBinary = typeof contents !== 'string';
    await set(contentKey, isBinary ? blob : contents, contentStore);
    if (isBinary) loadedBlobs.set(contentKey, blob);
    removeEntry(uri);
    setEntry(uri, { contentKey, byteCount: blob.size, isBinary });
    await saveListings();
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
      setListing(uri.replace(toDirectoryUri(fromUri), toDirectoryUri(toUri)), listings.get(uri));
      setListing(uri, null);
    }
    setEntry(fromUri, null);
    await saveListings();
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
