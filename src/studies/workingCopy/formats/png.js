// Inspects the chunks of a PNG file (W3C PNG, third edition).
import { readAscii, readUnsigned } from '../byteReader';

const SIGNATURE_LENGTH = 8;
const COLOR_TYPE_OFFSET = 25;
const ALPHA_FLAG = 4;
// The last chunk's type and its constant checksum.
const END_CHUNK = 'IEND\xae\x42\x60\x82';

/** Returns a Map from the type of each chunk before the pixel data to the offset of its data. */
export async function findPngChunks(reader) {
  const dataOffsets = new Map();
  let offset = SIGNATURE_LENGTH;
  while (offset < reader.byteCount) {
    const header = await reader.readBytes(offset, 8);
    const type = readAscii(header, 4, 4);
    if (type === 'IDAT' || !/^[a-z]{4}$/i.test(type)) break;
    dataOffsets.set(type, offset + 8);
    offset += 12 + readUnsigned(header, 0, 4);
  }
  return dataOffsets;
}

export async function inspectPng(reader) {
  const [colorType] = await reader.readBytes(COLOR_TYPE_OFFSET, 1);
  const chunks = await findPngChunks(reader);
  // An sRGB chunk overrides gAMA and cHRM. A profile is compressed, so it counts as not sRGB.
  const hasProfile = chunks.has('iCCP') || chunks.has('cICP');
  const hasCalibration = !chunks.has('sRGB') && (chunks.has('gAMA') || chunks.has('cHRM'));
  return {
    isComplete: await reader.containsText(END_CHUNK, SIGNATURE_LENGTH),
    isLossless: true,
    hasAlpha: (colorType & ALPHA_FLAG) !== 0 || chunks.has('tRNS'),
    isSrgb: !hasProfile && !hasCalibration,
  };
}
