// Inspects the top-level boxes of a HEIC or AVIF file (ISO/IEC 23008-12).
import { findLastText, readAscii, readUnsigned } from '../byteReader';

const MAX_METADATA_LENGTH = 1_000_000;
// The auxiliary image types that mean alpha. Depth and gain maps have other types.
const ALPHA_TYPES = ['hevc:2015:auxid:1', 'systems:auxiliary:alpha'];

async function readBoxHeader(reader, offset) {
  const bytes = await reader.readBytes(offset, 16);
  const type = readAscii(bytes, 4, 4);
  const length = readUnsigned(bytes, 0, 4);
  if (length === 0) return { type, length: reader.byteCount - offset };
  return { type, length: length === 1 ? Math.max(16, readUnsigned(bytes, 8, 8)) : length };
}

export async function inspectHeif(reader) {
  let metadata = null;
  let hasMediaData = false;
  let offset = 0;
  // Stops after the image's own boxes, since a motion photo's trailer need not be a box.
  while (offset < reader.byteCount && !(metadata && hasMediaData)) {
    const { type, length } = await readBoxHeader(reader, offset);
    if (type === 'meta') {
      metadata = await reader.readBytes(offset, Math.min(length, MAX_METADATA_LENGTH));
    }
    if (type === 'mdat') hasMediaData = true;
    offset += length;
  }
  return {
    isComplete: offset <= reader.byteCount,
    isLossless: false,
    hasAlpha: metadata !== null && ALPHA_TYPES.some((type) => findLastText(metadata, type) >= 0),
  };
}
