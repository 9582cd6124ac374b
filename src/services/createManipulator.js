// Adapter over expo-image-manipulator's API: decodes, transforms and saves off the JavaScript thread.
import { clampValue } from '../analysis/arithmetic';

// Android resizes in one bilinear pass, which aliases when it shrinks by more than this ratio.
const MAX_RESIZE_RATIO = 2;

function rethrowWithCode(code, uri) {
  return (cause) => {
    const error = new Error(`renderImage failed with ${code} for uri ${uri}`, { cause });
    throw Object.assign(error, { code });
  };
}

function convertToPixelRect(cropRect, { width, height }) {
  const cropWidth = clampValue(Math.round(cropRect.width * width), 1, width);
  const cropHeight = clampValue(Math.round(cropRect.height * height), 1, height);
  return {
    originX: clampValue(Math.round(cropRect.x * width), 0, width - cropWidth),
    originY: clampValue(Math.round(cropRect.y * height), 0, height - cropHeight),
    width: cropWidth,
    height: cropHeight,
  };
}

/** Maps a normalized rect of the rotated image back to the image before `quarterTurns`. */
function undoRotation(rect, quarterTurns) {
  if (quarterTurns === 0) return rect;
  const { x, y, width, height } = rect;
  return undoRotation({ x: y, y: 1 - x - width, width: height, height: width }, quarterTurns - 1);
}

export function createManipulator(imageManipulator) {
  /**
   * Writes an upright copy of `uri`, without metadata, to the cache. Options:
   * - `maxEdge` bounds the long edge while decoding, and never upscales. It defaults to twice the
   *   long edge of `size`, or else to no bound.
   * - `quarterTurns` rotates clockwise.
   * - `cropRect` is `{ x, y, width, height }`, normalized to 0-1 in the rotated image.
   * - `size` is the exact `{ width, height }` of the output, in integer pixels.
   * - `format` is 'jpeg' or 'png'; `quality` runs from 0 to 1.
   * Rejects with the code 'decodeFailed' or 'saveFailed' when that step fails.
   */
  async function renderImage(uri, options) {
    const { quarterTurns = 0, cropRect, size, format, quality = 0.92 } = options;
    const maxEdge =
      options.maxEdge ?? (size && MAX_RESIZE_RATIO * Math.max(size.width, size.height));
    const bounds = maxEdge ? { maxWidth: maxEdge, maxHeight: maxEdge } : undefined;

    const context = imageManipulator.manipulate(uri, bounds);
    const imageRefs = [];
    async function renderImageRef() {
      const imageRef = await context.renderAsync().catch(rethrowWithCode('decodeFailed', uri));
      imageRefs.push(imageRef);
      return imageRef;
    }

    try {
      if (cropRect) {
        // Each decoder rounds the bounded size differently, so the crop uses the size it reports.
        // Cropping first keeps the rotation from copying the whole decoded source.
        const decodedImage = await renderImageRef();
        context.crop(convertToPixelRect(undoRotation(cropRect, quarterTurns), decodedImage));
      }
      if (quarterTurns) context.rotate(quarterTurns * 90);
      if (size) context.resize(size);

      const outputImage = await renderImageRef();
      const savedImage = await outputImage
        .saveAsync({ format, compress: quality })
        .catch(rethrowWithCode('saveFailed', uri));
      return { uri: savedImage.uri, width: savedImage.width, height: savedImage.height };
    } finally {
      imageRefs.forEach((imageRef) => imageRef.release());
      context.release();
    }
  }

  return { renderImage };
}
