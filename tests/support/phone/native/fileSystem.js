// expo-file-system's own in-memory native module, with a finite disk and native directory moves.
import path from 'node:path';

import { Platform } from 'react-native';

import { device } from '../device';

// The package does not export its mock.
const packageMock = jest.requireActual(
  path.join(path.dirname(require.resolve('expo-file-system/package.json')), 'mocks/FileSystem'),
);
const { bundleDirectory, cacheDirectory, documentDirectory, FileSystemDirectory, FileSystemFile } =
  packageMock;

const { writeSync } = FileSystemFile.prototype;
const { resolveDestination } = FileSystemDirectory.prototype;

// Neither platform has an error code for a full disk, and Android ignores a short binary write.
FileSystemFile.prototype.writeSync = function writeToFiniteDisk(contents, options) {
  const bytes = Buffer.from(contents);
  if (bytes.length <= device.availableByteCount) return writeSync.call(this, contents, options);
  writeSync.call(this, bytes.subarray(0, device.availableByteCount));
  if (Platform.OS === 'ios' || typeof contents === 'string') {
    throw new Error(`Unable to write to ${this.uri}.`);
  }
};

// A directory moves into a destination that exists, and otherwise takes the destination's path.
FileSystemDirectory.prototype.resolveDestination = function resolveLikeNative(destination) {
  return destination.exists
    ? resolveDestination.call(this, destination)
    : destination.uri.replace(/\/$/, '');
};

export const fileSystemModule = {
  ...packageMock,
  get availableDiskSpace() {
    return device.availableByteCount;
  },
};

export function readFileBytes(uri) {
  return Buffer.from(new FileSystemFile(uri).bytesSync());
}

/** The part of the `files` service that the other native mocks need, below the app's adapter. */
export const nativeFiles = {
  cacheUri: cacheDirectory,
  createDirectory: (uri) =>
    new FileSystemDirectory(uri).create({ intermediates: true, idempotent: true }),
  readBytes: async (uri, { offset = 0, length = Infinity } = {}) =>
    readFileBytes(uri).subarray(offset, offset + length),
  getByteCount: (uri) => new FileSystemFile(uri).size,
  write: (uri, bytes) => new FileSystemFile(uri).write(bytes),
};

/** Adds a file to the app's package, which takes no disk space and is never cleared. */
export function writeBundleFile(fileName, bytes) {
  const file = new FileSystemFile(bundleDirectory + fileName);
  writeSync.call(file, bytes);
  return file.uri;
}

/** Returns the URIs of all files below `directoryUri`. */
export function listFileUris(directoryUri) {
  return new FileSystemDirectory(directoryUri)
    .listAsRecords()
    .flatMap(({ uri, isDirectory }) => (isDirectory ? listFileUris(uri) : uri));
}

/** Removes the app's data, as uninstalling does. */
export function clearFileSystem() {
  for (const uri of [documentDirectory, cacheDirectory]) {
    new FileSystemDirectory(uri).create({ overwrite: true, intermediates: true });
  }
}
