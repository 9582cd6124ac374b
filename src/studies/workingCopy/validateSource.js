// Refuses a picked file before anything decodes it.
import { MAX_SOURCE_BYTE_COUNT, MAX_SOURCE_PIXEL_COUNT } from '../../constants/limits';
import { StudyError } from '../StudyError';
import { inspectImageFile } from './inspectImageFile';

/** Returns the result of `inspectImageFile`. The picker reads `width` and `height` from headers. */
export async function validateSource(files, { uri, width, height }) {
  if (!files.exists(uri)) throw new StudyError('unreadableFile', `No file exists at uri ${uri}`);

  const byteCount = files.getByteCount(uri);
  if (byteCount > MAX_SOURCE_BYTE_COUNT) {
    throw new StudyError('fileTooLarge', `byteCount ${byteCount} exceeds ${MAX_SOURCE_BYTE_COUNT}`);
  }
  if (width * height > MAX_SOURCE_PIXEL_COUNT) {
    const message = `Size ${width}x${height} exceeds ${MAX_SOURCE_PIXEL_COUNT} pixels`;
    throw new StudyError('tooManyPixels', message);
  }

  // Decoders fill the missing part of a truncated file with gray and report success.
  const source = await inspectImageFile(files, uri);
  if (!source.isComplete) {
    throw new StudyError('unreadableFile', `The file at uri ${uri} is empty or truncated`);
  }
  return source;
}
