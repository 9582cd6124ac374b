// Reads small parts of a file through one cached chunk, so memory does not grow with the file.

const CHUNK_BYTE_COUNT = 65_536;

/** Decodes `length` bytes at `offset` as Latin-1; fewer when `bytes` ends first. */
export function readAscii(bytes, offset, length) {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Decodes a big-endian unsigned integer of `length` bytes at `offset`. */
export function readUnsigned(bytes, offset, length) {
  return bytes.subarray(offset, offset + length).reduce((value, byte) => value * 256 + byte, 0);
}

/** Returns the index of the last occurrence of the Latin-1 `text` in `bytes`, or -1. */
export function findLastText(bytes, text) {
  // Searches for the final character: the first one of a JPEG marker is frequent in scan data.
  const finalByte = text.charCodeAt(text.length - 1);
  let index = bytes.lastIndexOf(finalByte);
  while (index >= text.length - 1) {
    const startIndex = index - text.length + 1;
    if (readAscii(bytes, startIndex, text.length) === text) return startIndex;
    index = index > 0 ? bytes.lastIndexOf(finalByte, index - 1) : -1;
  }
  return -1;
}

export function createByteReader(files, uri) {
  const byteCount = files.getByteCount(uri);
  let chunk = new Uint8Array(0);
  let chunkOffset = 0;

  /** Resolves with fewer than `length` bytes when the file ends first. */
  async function readBytes(offset, length) {
    const endOffset = Math.min(offset + length, byteCount);
    if (endOffset <= offset) return new Uint8Array(0);
    if (offset < chunkOffset || endOffset > chunkOffset + chunk.length) {
      const chunkLength = Math.min(Math.max(length, CHUNK_BYTE_COUNT), byteCount - offset);
      chunk = await files.readBytes(uri, { offset, length: chunkLength });
      chunkOffset = offset;
    }
    return chunk.subarray(offset - chunkOffset, endOffset - chunkOffset);
  }

  /** Tells whether `text` occurs at or after `startOffset`, searching from the end of the file. */
  async function containsText(text, startOffset) {
    const stepByteCount = CHUNK_BYTE_COUNT - text.length;
    for (let endOffset = byteCount; endOffset > startOffset; endOffset -= stepByteCount) {
      const offset = Math.max(startOffset, endOffset - CHUNK_BYTE_COUNT);
      if (findLastText(await readBytes(offset, endOffset - offset), text) >= 0) return true;
    }
    return false;
  }

  return { byteCount, readBytes, containsText };
}
