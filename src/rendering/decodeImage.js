// Decodes an image file's bytes.
import { createData, readPixels } from './pixels';
import { withDisposal } from './withDisposal';

/** Returns an SkImage, which the caller disposes. Throws if `bytes` is not a decodable image. */
export function decodeImage(renderer, bytes) {
  const image = withDisposal((track) =>
    renderer.skia.Skia.Image.MakeImageFromEncoded(track(createData(renderer.skia, bytes))),
  );
  if (!image) throw new Error(`Skia could not decode an image from ${bytes.length} bytes.`);
  try {
    // Skia has read only the header so far, and would later draw damaged pixel data as nothing.
    readPixels(renderer, image, { width: 1, height: 1 });
  } catch (error) {
    image.dispose();
    throw error;
  }
  return image;
}
