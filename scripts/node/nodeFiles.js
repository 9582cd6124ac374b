// The part of the `files` service that importing needs, on Node's file system.
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { open, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

async function readRange(filePath, { offset, length }) {
  const handle = await open(filePath);
  try {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

export function createNodeFiles(cacheDirectory) {
  const getStats = (uri) => statSync(fileURLToPath(uri), { throwIfNoEntry: false });
  return {
    cacheUri: `${pathToFileURL(cacheDirectory).href}/`,
    exists: (uri) => Boolean(getStats(uri)),
    createDirectory: (uri) => mkdirSync(fileURLToPath(uri), { recursive: true }),
    remove: (uri) => rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    getByteCount: (uri) => getStats(uri)?.size ?? 0,
    getDisplayUri: (uri) => uri,
    readBytes: (uri, range) =>
      range ? readRange(fileURLToPath(uri), range) : readFile(fileURLToPath(uri)),
    write: (uri, contents) => writeFile(fileURLToPath(uri), contents),
  };
}
