// The file-producing steps of one import, with a record of their files for cleanup.
import { decodeImage } from '../../rendering/decodeImage';
import { renderToBytes } from '../../rendering/renderToBytes';
import { withDisposal } from '../../rendering/withDisposal';
import { StudyError } from '../StudyError';
import { discardFile, FILE_EXTENSIONS, writeTemporaryFile } from '../temporaryFiles';
import { hasTransparentPixels } from './hasTransparentPixels';
import { inspectImageFile } from './inspectImageFile';

const STUDY_ERROR_CODES = { decodeFailed: 'unreadableFile', saveFailed: 'noSpace' };

export function createImageSteps({ services, renderer }) {
  const { files, manipulator, convertToSrgb } = services;
  const createdUris = [];

  /** Runs the manipulator. Returns `{ uri, width, height, format, isSrgb }`. */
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
    return { ...output, format: options.format, isSrgb };
  }

  /** Returns a result of `renderFile` as an opaque sRGB file in `format`, through Skia. */
  async function flattenFile(file, format) {
    const { width, height, isSrgb } = file;
    const sourceBytes = await files.readBytes(file.uri);
    const bytes = withDisposal((track) => {
      const image = track(decodeImage(renderer, sourceBytes));
      // A screenshot has an alpha channel that it does not use, and encoding a PNG is slow.
      if (isSrgb && file.format === format && !hasTransparentPixels(renderer, image)) return null;
      return renderToBytes(renderer, { width, height, format }, (canvas) => {
        canvas.clear(renderer.skia.Skia.Color('white'));
        if (isSrgb) canvas.drawImage(image, 0, 0);
        else convertToSrgb(image, canvas);
      });
    });
    if (!bytes) return file;

    const uri = await writeTemporaryFile(files, FILE_EXTENSIONS[format], bytes);
    createdUris.push(uri);
    return { uri, width, height, format, isSrgb: true };
  }

  function removeFilesExcept(keptUris) {
    createdUris.filter((uri) => !keptUris.includes(uri)).forEach((uri) => discardFile(files, uri));
  }

  return { renderFile, flattenFile, removeFilesExcept };
}
