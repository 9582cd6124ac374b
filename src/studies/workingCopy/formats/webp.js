// Inspects the RIFF chunks of a WebP file (RFC 9649).
import { readAscii } from '../byteReader';

const RIFF_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const IMAGE_CHUNK_TYPES = ['VP8 ', 'VP8L', 'ALPH', 'ANMF'];

async function readChunkHeader(reader, offset) {
  const bytes = await reader.readBytes(offset, CHUNK_HEADER_LENGTH);
  const dataLength = bytes.subarray(4).reduceRight((value, byte) => value * 256 + byte, 0);
  return { type: readAscii(bytes, 0, 4), length: CHUNK_HEADER_LENGTH + dataLength };
}

async function findImageChunkType(reader) {
  let offset = RIFF_HEADER_LENGTH;
  while (offset < reader.byteCount) {
    const { type, length } = await readChunkHeader(reader, offset);
    if (IMAGE_CHUNK_TYPES.includes(type)) return type;
    offset += length + (length % 2);
  }
  return null;
}

export async function inspectWebp(reader) {
  const riffChunk = await readChunkHeader(reader, 0);
  const imageChunkType = await findImageChunkType(reader);
  return {
    isComplete: riffChunk.length <= reader.byteCount,
    isLossless: imageChunkType === 'VP8L',
    // A lossy image's alpha chunk precedes its pixels.
    hasAlpha: imageChunkType !== 'VP8 ',
  };
}
