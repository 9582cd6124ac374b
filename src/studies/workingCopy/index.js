// Turns a picked file into the crop editor's preview, and into a working copy with its thumbnail.
import { WORKING_COPY_EDGE } from '../../constants/limits';
import { getLongEdge } from '../../rendering/sizes';
import { createImageSteps } from './createImageSteps';
import { calculateDecodeEdge, calculateThumbnailEdge } from './imageSizes';
import { validateSource } from './validateSource';

const CROP_PREVIEW_EDGE = 1600;
const DISPLAY_QUALITY = 0.85;

/**
 * Returns `{ uri, width, height, remove() }` for an upright, opaque preview; `uri` is displayable.
 * Throws a StudyError: unreadableFile, fileTooLarge, tooManyPixels or noSpace.
 */
export async function createCropPreview(context, pickedImage) {
  const { files } = context.services;
  const { hasAlpha } = await validateSource(files, pickedImage);
  const steps = createImageSteps(context);
  let keptUris = [];
  try {
    // <Image> applies color profiles itself, so only transparency needs Skia here.
    let preview = await steps.renderFile(pickedImage.uri, {
      maxEdge: CROP_PREVIEW_EDGE,
      format: hasAlpha ? 'png' : 'jpeg',
      quality: DISPLAY_QUALITY,
    });
    if (hasAlpha) preview = await steps.flattenFile(preview, 'jpeg');

    const { uri, width, height } = preview;
    keptUris = [uri];
    return { uri: files.getDisplayUri(uri), width, height, remove: () => files.remove(uri) };
  } finally {
    steps.removeFilesExcept(keptUris);
  }
}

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

/**
 * Writes an upright, opaque sRGB working copy and its thumbnail to the cache, for the caller to
 * move. `crop` is null, or `{ quarterTurns, rect }` with `rect` normalized in the rotated image.
 * Throws like `createCropPreview`, and then leaves no file of its own.
 */
export async function createWorkingCopy(context, { pickedImage, crop }) {
  const { isLossless, hasAlpha } = await validateSource(context.services.files, pickedImage);
  const imageFormat = isLossless ? 'png' : 'jpeg';
  const thumbnailFormat = 'jpeg';
  const steps = createImageSteps(context);
  let keptUris = [];
  try {
    // Android turns transparency black in a JPEG, so alpha reaches Skia in a PNG.
    const format = hasAlpha ? 'png' : imageFormat;
    let image = await renderCroppedImage(steps, { pickedImage, crop, format });
    if (hasAlpha || !image.isSrgb) image = await steps.flattenFile(image, imageFormat);

    const thumbnail = await steps.renderFile(image.uri, {
      maxEdge: calculateThumbnailEdge(image),
      format: thumbnailFormat,
      quality: DISPLAY_QUALITY,
    });
    keptUris = [image.uri, thumbnail.uri];
    return {
      imageUri: image.uri,
      imageFormat,
      thumbnailUri: thumbnail.uri,
      thumbnailFormat,
      width: image.width,
      height: image.height,
    };
  } finally {
    steps.removeFilesExcept(keptUris);
  }
}
