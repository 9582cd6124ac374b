// Exports a view or a study sheet to the photo library or the share sheet, within the tier's rules.
import { createView } from '../rendering/createView';
import { layoutExport } from '../rendering/exportLayouts';
import { getLongEdge } from '../rendering/sizes';
import { requireSpace } from './fileWrites';
import { renderViewFile } from './renderViewFile';
import { StudyError } from './StudyError';
import { discardFile } from './temporaryFiles';
import { getAllowedModes, getExportEdge, restrictViewSettings } from './tierRules';
import { inspectImageFile } from './workingCopy/inspectImageFile';

const JPEG_QUALITY = 0.95;

function createViews(analysis, { kind, viewSettings, isPremium }) {
  const allowedSettings = restrictViewSettings(viewSettings, isPremium);
  if (kind === 'view') return [createView(analysis, allowedSettings)];
  return getAllowedModes(isPremium).map((mode) =>
    createView(analysis, {
      ...allowedSettings,
      mode,
      highlight: null,
      hasTemperatureOverlay: true,
    }),
  );
}

/**
 * Returns the file's `width` and `height`, the `drawingSize` that it is reduced from, and the
 * `drawOptions` of drawExport, without `rect`. `kind` is 'view' or 'sheet'.
 */
export function planExport({ study, analysis, image }, options) {
  const { kind, hasPaletteStrip, isPremium } = options;
  const views = createViews(analysis, options);
  const imageSize = { width: study.width, height: study.height };
  const workingEdge = getLongEdge(imageSize);
  const fileEdge = getExportEdge(workingEdge, isPremium);
  const layoutOptions = { kind, imageSize, hasPaletteStrip, viewCount: views.length };

  return {
    ...layoutExport({ ...layoutOptions, longEdge: fileEdge }),
    drawingSize: layoutExport({ ...layoutOptions, longEdge: Math.max(workingEdge, fileEdge) }),
    drawOptions: { kind, image, analysis, views, hasPaletteStrip, title: study.name },
  };
}

function resizeFile({ files, manipulator }, { uri, format }, size) {
  return requireSpace(uri, async () => {
    const options = { size, format, quality: JPEG_QUALITY };
    const output = await manipulator.renderImage(files.getDisplayUri(uri), options);
    // On a full disk, Android leaves a short file and reports success.
    if (!(await inspectImageFile(files, output.uri)).isComplete) {
      discardFile(files, output.uri);
      throw new Error(`The resized file ${output.uri} is truncated.`);
    }
    return output.uri;
  });
}

async function createExportFile(context, { width, height, drawingSize, drawOptions }) {
  const drawnFile = await renderViewFile(context, drawingSize, drawOptions);
  if (getLongEdge(drawingSize) === getLongEdge({ width, height })) return drawnFile.uri;
  try {
    return await resizeFile(context.services, drawnFile, { width, height });
  } finally {
    discardFile(context.services.files, drawnFile.uri);
  }
}

async function saveToPhotoLibrary({ files, mediaLibrary }, uri) {
  try {
    if (!(await mediaLibrary.requestPermission())) {
      throw new StudyError('savePermissionDenied', 'Adding to the photo library is not permitted.');
    }
    await requireSpace(uri, () => mediaLibrary.saveImage(uri));
  } finally {
    discardFile(files, uri);
  }
}

/**
 * Takes the options of planExport, and a `destination` of 'photoLibrary' or 'share'. Rejects with
 * the StudyError `noSpace` or `savePermissionDenied`. The drawing is done before the first await,
 * so the study may be released while a system prompt is open.
 */
export async function exportStudy(context, openedStudy, { destination, ...options }) {
  const uri = await createExportFile(context, planExport(openedStudy, options));
  // A shared file stays until the next launch, because its recipient may read it late.
  if (destination === 'share') await context.services.sharing.shareImage(uri);
  else await saveToPhotoLibrary(context.services, uri);
}
