// Identifies an image file by its signature, never by its extension, without decoding it.
import { createByteReader, readAscii } from './byteReader';
import { inspectGif } from './formats/gif';
import { inspectHeif } from './formats/heif';
import { inspectJpeg } from './formats/jpeg';
import { inspectPng } from './formats/png';
import { inspectWebp } from './formats/webp';

const SIGNATURE_LENGTH = 12;

const FORMATS = [
  { signature: /^\xff\xd8\xff/, inspectFile: inspectJpeg },
  { signature: /^\x89PNG/, inspectFile: inspectPng },
  { signature: /^GIF8/, inspectFile: inspectGif },
  { signature: /^RIFF[^]{4}WEBP/, inspectFile: inspectWebp },
  { signature: /^[^]{4}ftyp/, inspectFile: inspectHeif },
];

/**
 * Returns `{ isComplete, isLossless, hasAlpha }`, plus `isSrgb` for JPEG and PNG. `hasAlpha` means
 * that the file can hold transparency. Other formats (BMP, TIFF, raw) are left to the decoder.
 */
export async function inspectImageFile(files, uri) {
  const reader = createByteReader(files, uri);
  const header = readAscii(await reader.readBytes(0, SIGNATURE_LENGTH), 0, SIGNATURE_LENGTH);
  const format = FORMATS.find(({ signature }) => signature.test(header));
  if (format) return format.inspectFile(reader);
  return { isComplete: header.length === SIGNATURE_LENGTH, isLossless: false, hasAlpha: true };
}
