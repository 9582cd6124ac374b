// Inspects the marker segments of a JPEG file (ITU-T T.81, annex B).
import { readAscii, readUnsigned } from '../byteReader';
import { isSrgbProfile } from './iccProfile';

const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const APP2 = 0xe2;
const END_OF_IMAGE = '\xff\xd9';
const ICC_IDENTIFIER = 'ICC_PROFILE\0';
// The identifier is followed by the segment's sequence number and the segment count.
const ICC_HEADER_LENGTH = ICC_IDENTIFIER.length + 2;

/** Skips whole segments up to the first scan, since an EXIF thumbnail has its own end marker. */
async function readHeaders(reader) {
  let iccProfile = null;
  let offset = 2;
  while (offset < reader.byteCount) {
    const header = await reader.readBytes(offset, 4);
    const [prefix, marker] = header;
    if (prefix !== MARKER_PREFIX || marker === MARKER_PREFIX || marker === 0) {
      // Decoders tolerate fill bytes between segments.
      offset += 1;
      continue;
    }
    if (marker === START_OF_SCAN) break;
    const segmentLength = readUnsigned(header, 2, 2);
    if (marker === APP2 && !iccProfile) {
      const payload = await reader.readBytes(offset + 4, segmentLength - 2);
      const isProfile = readAscii(payload, 0, ICC_IDENTIFIER.length) === ICC_IDENTIFIER;
      if (isProfile) iccProfile = payload.subarray(ICC_HEADER_LENGTH);
    }
    offset += 2 + segmentLength;
  }
  return { iccProfile, scanOffset: offset };
}

export async function inspectJpeg(reader) {
  const { iccProfile, scanOffset } = await readHeaders(reader);
  return {
    // Scan data never holds the end marker. A gain map or a motion photo's video may follow it.
    isComplete: await reader.containsText(END_OF_IMAGE, scanOffset),
    isLossless: false,
    hasAlpha: false,
    isSrgb: !iccProfile || isSrgbProfile(iccProfile),
  };
}
