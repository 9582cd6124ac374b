// Runs the working copy pipeline in Node, on files that a test encodes with sharp.
import { createNodeServices } from '../../scripts/node/nodeServices';
import { readImageSize } from '../../scripts/node/readImageSize';
import { loadNodeRenderer } from '../../scripts/skia/loadNodeRenderer';
import { createWorkingCopy } from '../../src/studies/workingCopy';
import { decodeImageFile } from './imagePixels';
import { createMemoryFiles } from './memoryFiles';

let rendererPromise;

export async function createImportContext(files = createMemoryFiles()) {
  rendererPromise ??= loadNodeRenderer();
  return { renderer: await rendererPromise, services: await createNodeServices({ files }) };
}

/** Stores `bytes` outside the cache, so that the cache holds only what the import leaves. */
export async function pickFile({ services: { files } }, bytes, name = 'picked.jpeg') {
  const uri = files.documentUri + name;
  await files.write(uri, bytes);
  return { uri, ...(await readImageSize(bytes)) };
}

/** Resolves with the working copy, its `bytes`, and its decoded `image` and `thumbnail`. */
export async function importFile(sourceBytes, { crop = null, name, pickerSize } = {}) {
  const context = await createImportContext();
  const { files } = context.services;
  const pickedImage = { ...(await pickFile(context, sourceBytes, name)), ...pickerSize };
  const workingCopy = await createWorkingCopy(context, { pickedImage, crop });
  const bytes = await files.readBytes(workingCopy.imageUri);
  const thumbnailBytes = await files.readBytes(workingCopy.thumbnailUri);
  return {
    ...workingCopy,
    bytes,
    thumbnailBytes,
    image: await decodeImageFile(bytes),
    thumbnail: await decodeImageFile(thumbnailBytes),
    cachePaths: files.listFilePaths(files.cacheUri),
  };
}
