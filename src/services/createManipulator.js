// Adapter over expo-image-manipulator's API: decodes, transforms and saves off the JavaScript thread.

// Android resizes in one bilinear pass, which aliases when it shrinks by more than this ratio.
const MAX_RESIZE_RATIO = 2;

function rethrowWithCode(code, uri) {
  return (cause) => {
    const error = new Error(`renderImage failed with ${code} for uri ${uri}`, { cause });
    throw Object.assign(error, { code });
  };
}

function convertToPixelRect(cropRect, { width, height }) {
  const cropWidth = Math.max(1, Math.min(width, Math.round(cropRect.width * width)));
  const cropHeight = Math.max(1, Math.min(height, Math.round(cropRect.height * height)));
  return {
    originX: Math.max(0, Math.min(width - cropWidth, Math.round(cropRect.x * width))),
    originY: Math.max(0, Math.min(height - cropHeight, Math.round(cropRect.y * height))),
    width: cropWidth,
    height: cropHeight,
  };
}

function addTransforms(context, decodedImage, { quarterTurns, cropRect, size }) {
  const { width, height } = decodedImage;
  const rotatedSize = quarterTurns % 2 ? { width: height, height: width } : { width, height };
  if (quarterTurns) context.rotate(quarterTurns * 90);
  if (cropRect) context.crop(convertToPixelRect(cropRect, rotatedSize));
  if (size) context.resize(size);
}

export function createManipulator(imageManipulator) {
  /**
   * Writes an upright copy of `uri`, without metadata, to the cache. The steps run in this order:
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
    let decodedImage;
    let transformedImage;
    try {
      // Each decoder rounds the bounded size differently, so the crop uses the size it reports.
      decodedImage = await context.renderAsync().catch(rethrowWithCode('decodeFailed', uri));
      if (quarterTurns || cropRect || size) {
        addTransforms(context, decodedImage, { quarterTurns, cropRect, size });
        transformedImage = await context.renderAsync();
      }
      const savedImage = await (transformedImage ?? decodedImage)
        .saveAsync({ format, compress: quality })
        .catch(rethrowWithCode('saveFailed', uri));
      return { uri: savedImage.uri, width: savedImage.width, height: savedImage.height };
    } finally {
      transformedImage?.release();
      decodedImage?.release();
      context.release();
    }
  }

  return { renderImage };
}
