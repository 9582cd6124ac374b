// Turns a picked file into the crop editor's preview, and into a working copy with its thumbnail.
import { WORKING_COPY_EDGE } from '../../constants/limits';
import { getLongEdge } from '../../rendering/sizes';
import { createImageSteps } from './createImageSteps';
import { calculateDecodeEdge, calculateThumbnailEdge } from './imageSizes';
import { validateSource } from './validateSource';

const THUMBNAIL_FORMAT = 'jpeg';
const THUMBNAIL_QUALITY = 0.85;

async function renderCroppedImage(steps, { pickedImage, crop, format }) {
  const isCropped = crop && (crop.rect.width < 1 || crop.rect.height < 1);
  const image = await steps.renderFile(pickedImage.uri, {
    maxEdge: isCropped ? calculateDecodeEdge(pickedImage, crop) : WORKING_COPY_EDGE,
    quarterTurns: crop?.quarterTurns,
    cropRect: isCropped ? crop.rect : null,
    format,
  });
  // Only a picker that misreports the source's size makes the crop exceed the limit.
  if (getLongEdge(image) <= WORKING_COPY_EDGE) return image;
  return steps.renderFile(image.uri, { maxEdge: WORKING_COPY_EDGE, format });
}

/** Returns a file that is the working copy, except that it may have a profile other than sRGB. */
async function renderOpaqueImage(files, steps, { pickedImage, crop }) {
  const { isLossless, hasAlpha } = await validateSource(files, pickedImage);
  const imageFormat = isLossless ? 'png' : 'jpeg';
  // Android turns transparency black in a JPEG, so alpha reaches Skia in a PNG.
  const format = hasAlpha ? 'png' : imageFormat;
  const image = await renderCroppedImage(steps, { pickedImage, crop, format });
  return hasAlpha ? steps.flattenFile(image, imageFormat) : image;
}

/**
 * Returns `{ uri, width, height, file, remove() }` for an upright, opaque preview. `uri` is
 * displayable, and `file` is the `previewFile` of `createWorkingCopy`.
 * Throws a StudyError: unreadableFile, fileTooLarge, tooManyPixels or noSpace.
 */
export async function createCropPreview(context, pickedImage) {
  const { files } = context.services;
  const steps = createImageSteps(context);
  let keptUris = [];
  try {
    // <Image> applies color profiles itself.
    const file = await renderOpaqueImage(files, steps, { pickedImage, crop: null });
    const { uri, width, height } = file;
    keptUris = [uri];
    return { uri: files.getDisplayUri(uri), width, height, file, remove: () => files.remove(uri) };
  } finally {
    steps.removeFilesExcept(keptUris);
  }
}

/**
 * Writes an upright, opaque sRGB working copy and its thumbnail to the cache, for the caller to
 * move. `crop` is null, or `{ quarterTurns, rect }` with `rect` normalized in the rotated image.
 * If `crop` is null, the optional `previewFile` replaces a second decode of the source, and its
 * URI may be the returned `imageUri`.
 * Throws like `createCropPreview`, and then leaves no file of its own.
 */
export async function createWorkingCopy(context, { pickedImage, crop, previewFile }) {
  const steps = createImageSteps(context);
  let keptUris = [];
  try {
    let image =
      previewFile && !crop
        ? previewFile
        : await renderOpaqueImage(context.services.files, steps, { pickedImage, crop });
    if (!image.isSrgb) image = await steps.flattenFile(image, image.format);

    const thumbnail = await steps.renderFile(image.uri, {
      maxEdge: calculateThumbnailEdge(image),
      format: THUMBNAIL_FORMAT,
      quality: THUMBNAIL_QUALITY,
    });
    keptUris = [image.uri, thumbnail.uri];
    return {
      imageUri: image.uri,
      imageFormat: image.format,
      thumbnailUri: thumbnail.uri,
      thumbnailFormat: THUMBNAIL_FORMAT,
      width: image.width,
      height: image.height,
    };
  } finally {
    steps.removeFilesExcept(keptUris);
  }
}
