// Files in the cache directory, which last until the next launch at most.
import { requireSpace, writeVerified } from './fileWrites';

const TEMPORARY_DIRECTORY = 'temporary/';
// The directories that expo-image-manipulator and expo-image-picker write to on both platforms.
const MANIPULATOR_DIRECTORY = 'ImageManipulator/';
const PICKER_DIRECTORY = 'ImagePicker/';

export const FILE_EXTENSIONS = { jpeg: 'jpg', png: 'png' };

let temporaryFileCount = 0;

/** Resolves with a URI that no earlier file had, since image components cache by URI. */
export async function writeTemporaryFile(files, extension, bytes) {
  const directoryUri = files.cacheUri + TEMPORARY_DIRECTORY;
  temporaryFileCount += 1;
  const uri = `${directoryUri}underpaint-${Date.now()}-${temporaryFileCount}.${extension}`;
  await requireSpace(directoryUri, () => files.createDirectory(directoryUri));
  await writeVerified(files, uri, bytes);
  return uri;
}

/** Removes a file or directory in the cache, and never throws. */
export function discardFile(files, uri) {
  try {
    files.remove(uri);
  } catch {
    // The next launch repeats the removal.
  }
}

/**
 * Removes what earlier runs left in the cache. Resolves with the pick that Android interrupted, or
 * null. The camera has already written that pick to the picker's directory, so its file is kept.
 */
export async function clearTemporaryFiles({ files, picker }) {
  discardFile(files, files.cacheUri + TEMPORARY_DIRECTORY);
  discardFile(files, files.cacheUri + MANIPULATOR_DIRECTORY);

  const pickerUri = files.cacheUri + PICKER_DIRECTORY;
  const leftoverNames = files.listNames(pickerUri);
  const pendingImage = await picker.getPendingImage().catch(() => null);
  for (const name of leftoverNames) {
    // Compared by name: Android spells its cache directory in more than one way.
    if (!pendingImage?.uri.endsWith(`/${name}`)) discardFile(files, pickerUri + name);
  }
  return pendingImage;
}
