// The `files` service in memory, as strict as a phone's: a write needs its parent directory.

const splitPath = (uri) => uri.replace('file://', '').split('/').filter(Boolean);
const isDirectory = (node) => node instanceof Map;

export function encodeContents(contents) {
  return typeof contents === 'string'
    ? new TextEncoder().encode(contents)
    : new Uint8Array(contents);
}

function countBytes(node) {
  if (!isDirectory(node)) return node?.length ?? 0;
  return [...node.values()].reduce((sum, child) => sum + countBytes(child), 0);
}

function listPaths(directory) {
  return [...directory].flatMap(([name, node]) =>
    isDirectory(node) ? listPaths(node).map((path) => `${name}/${path}`) : name,
  );
}

function cloneNode(node) {
  return isDirectory(node)
    ? new Map([...node].map(([name, child]) => [name, cloneNode(child)]))
    : node;
}

/**
 * Beyond the service, `listFilePaths(directoryUri)` returns the sorted relative paths of all files
 * below a directory, and `clone(containerUri?)` copies the disk, optionally to another container.
 * A node is a Map (a directory) or a Uint8Array (a file).
 */
export function createMemoryFiles(containerUri = 'file:///container/', container = new Map()) {
  const documentUri = `${containerUri}document/`;
  const cacheUri = `${containerUri}cache/`;

  function getSegments(uri) {
    if (!uri.startsWith(containerUri)) throw new Error(`${uri} is outside ${containerUri}.`);
    return splitPath(uri.slice(containerUri.length));
  }

  const findNode = (segments) =>
    segments.reduce((node, name) => (isDirectory(node) ? node.get(name) : undefined), container);
  const findEntry = (uri) => findNode(getSegments(uri));

  function locateEntry(uri) {
    const segments = getSegments(uri);
    const name = segments.pop();
    const parent = findNode(segments);
    if (!isDirectory(parent)) throw new Error(`The parent directory of ${uri} does not exist.`);
    return { parent, name };
  }

  function setEntry(uri, node) {
    const { parent, name } = locateEntry(uri);
    if (isDirectory(parent.get(name))) throw new Error(`A directory exists at ${uri}.`);
    parent.set(name, node);
  }

  function getBytes(uri) {
    const node = findEntry(uri);
    if (!node || isDirectory(node)) throw new Error(`No file exists at ${uri}.`);
    return node;
  }

  function createDirectory(uri) {
    getSegments(uri).reduce((directory, name) => {
      if (!directory.has(name)) directory.set(name, new Map());
      return directory.get(name);
    }, container);
  }

  function removeEntry(uri) {
    if (!findEntry(uri)) return;
    const { parent, name } = locateEntry(uri);
    parent.delete(name);
  }

  createDirectory(documentUri);
  createDirectory(cacheUri);

  return {
    documentUri,
    cacheUri,
    exists: (uri) => Boolean(findEntry(uri)),

    listNames(uri) {
      const node = findEntry(uri);
      return isDirectory(node) ? [...node.keys()] : [];
    },

    createDirectory,
    remove: removeEntry,
    getByteCount: (uri) => countBytes(findEntry(uri)),
    getAvailableByteCount: () => 10_000_000_000,
    getDisplayUri: (uri) => uri,
    readText: async (uri) => new TextDecoder().decode(getBytes(uri)),
    readBytes: async (uri, { offset = 0, length = Infinity } = {}) =>
      getBytes(uri).slice(offset, offset + length),
    write: async (uri, contents) => setEntry(uri, encodeContents(contents)),

    async move(fromUri, toUri) {
      setEntry(toUri, findEntry(fromUri) ?? getBytes(fromUri));
      removeEntry(fromUri);
    },

    listFilePaths: (uri) => listPaths(findEntry(uri) ?? new Map()).sort(),
    clone: (nextContainerUri = containerUri) =>
      createMemoryFiles(nextContainerUri, cloneNode(container)),
  };
}
