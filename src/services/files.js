// The file system, addressed by URI, on expo-file-system.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Returns the `File` or `Directory` at `uri`, or null. Each class rejects the other's paths. */
function findEntry(uri) {
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return null;
  return isDirectory ? new Directory(uri) : new File(uri);
}

async function readRange(uri, { offset, length }) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const files = {
  documentUri: Paths.document.uri,
  cacheUri: Paths.cache.uri,

  exists: (uri) => Paths.info(uri).exists,

  listNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  createDirectory: (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),

  /** Recursive. A missing path is no error. */
  remove: (uri) => findEntry(uri)?.delete(),

  /** The size of a file or of a directory's contents; 0 for a missing path. */
  getByteCount: (uri) => findEntry(uri)?.size ?? 0,

  /** iOS returns null when it cannot read the volume's attributes. */
  getAvailableByteCount: () => Paths.availableDiskSpace ?? Infinity,

  getDisplayUri: (uri) => uri,

  readText: async (uri) => new File(uri).text(),

  readBytes: async (uri, range) => (range ? readRange(uri, range) : new File(uri).bytes()),

  /** Writes in place. On Android a full disk can truncate the file without an error. */
  write: async (uri, contents) => new File(uri).write(contents),

  /**
   * Replacing a file is not atomic: the destination is deleted first, and Android copies when a
   * rename fails. A directory keeps its name, and its destination must not exist.
   */
  async move(fromUri, toUri) {
    if (Paths.info(fromUri).isDirectory) {
      await new Directory(fromUri).move(new Directory(toUri).parentDirectory);
    } else {
      await new File(fromUri).move(new File(toUri), { overwrite: true });
    }
  },
};
