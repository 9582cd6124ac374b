// The file-producing steps of one import, with a record of their files for cleanup.
import { decodeImage } from '../../rendering/decodeImage';
import { renderToBytes } from '../../rendering/renderToBytes';
import { StudyError } from '../StudyError';
import { discardFile, writeTemporaryFile } from '../temporaryFiles';
import { inspectImageFile } from './inspectImageFile';

const STUDY_ERROR_CODES = { decodeFailed: 'unreadableFile', saveFailed: 'noSpace' };

export function createImageSteps({ services, renderer }) {
  const { files, manipulator, convertToSrgb } = services;
  const createdUris = [];

  /** Runs the manipulator. Returns `{ uri, width, height, isSrgb }`. */
  async function renderFile(uri, options) {
    const output = await manipulator
      .renderImage(files.getDisplayUri(uri), options)
      .catch((cause) => {
        const code = STUDY_ERROR_CODES[cause.code];
        throw code ? new StudyError(code, cause.message, { cause }) : cause;
      });
    createdUris.push(output.uri);

    // On a full disk, Android leaves a short file and reports success.
    const { isComplete, isSrgb } = await inspectImageFile(files, output.uri);
    if (!isComplete) throw new StudyError('noSpace', `The output at ${output.uri} is truncated`);
    return { ...output, isSrgb };
  }

  /** Encodes a result of `renderFile` again in Skia: opaque on white, and in sRGB. */
  async function flattenFile({ uri, width, height, isSrgb }, format) {
    const image = decodeImage(renderer, await files.readBytes(uri));
    let bytes;
    try {
      bytes = renderToBytes(renderer, { width, height, format }, (canvas) => {
        canvas.clear(renderer.skia.Skia.Color('white'));
        if (isSrgb) canvas.drawImage(image, 0, 0);
        else convertToSrgb(image, canvas);
      });
    } finally {
      image.dispose();
    }
    const flattenedUri = await writeTemporaryFile(files, format === 'png' ? 'png' : 'jpg', bytes);
    createdUris.push(flattenedUri);
    return { uri: flattenedUri, width, height, isSrgb: true };
  }

  function removeFilesExcept(keptUris) {
    createdUris.filter((uri) => !keptUris.includes(uri)).forEach((uri) => discardFile(files, uri));
  }

  return { renderFile, flattenFile, removeFilesExcept };
}
