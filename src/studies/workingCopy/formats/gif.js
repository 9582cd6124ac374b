// Inspects the blocks of a GIF file (GIF89a).

const SCREEN_FLAGS_OFFSET = 10;
const HEADER_LENGTH = 13;
const IMAGE_DESCRIPTOR_LENGTH = 10;
const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;
const SCAN_LENGTH = 8192;

function getColorTableLength(flags) {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

/** Returns the offset after a chain of sub-blocks, or Infinity when the file ends inside it. */
async function skipSubBlocks(reader, startOffset) {
  let offset = startOffset;
  while (offset < reader.byteCount) {
    const bytes = await reader.readBytes(offset, SCAN_LENGTH);
    let index = 0;
    while (bytes[index] > 0) index += bytes[index] + 1;
    if (index < bytes.length) return offset + index + 1;
    offset += index;
  }
  return Infinity;
}

async function hasCompleteBlocks(reader) {
  const [screenFlags] = await reader.readBytes(SCREEN_FLAGS_OFFSET, 1);
  let offset = HEADER_LENGTH + getColorTableLength(screenFlags);
  while (offset < reader.byteCount) {
    const block = await reader.readBytes(offset, IMAGE_DESCRIPTOR_LENGTH);
    if (block[0] === EXTENSION_INTRODUCER) {
      offset = await skipSubBlocks(reader, offset + 2);
    } else if (block[0] === IMAGE_SEPARATOR) {
      const codeSizeOffset = offset + IMAGE_DESCRIPTOR_LENGTH + getColorTableLength(block[9]);
      offset = await skipSubBlocks(reader, codeSizeOffset + 1);
    } else {
      return true;
    }
  }
  // Some encoders omit the trailer after the last whole block.
  return offset === reader.byteCount;
}

export async function inspectGif(reader) {
  return { isComplete: await hasCompleteBlocks(reader), isLossless: true, hasAlpha: true };
}
