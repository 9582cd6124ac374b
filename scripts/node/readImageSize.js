// Reads an image's upright size from its header, as the phone's picker does.
import sharp from 'sharp';

/** `input` is a file path or a file's bytes. An unreadable header gives 0x0. */
export async function readImageSize(input) {
  try {
    return (await sharp(input, { limitInputPixels: false }).metadata()).autoOrient;
  } catch {
    return { width: 0, height: 0 };
  }
}
