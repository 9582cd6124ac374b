// Draws views into a temporary image file, for an export or the zoom viewer.
import { drawExport } from '../rendering/exportLayouts';
import { renderToBytes } from '../rendering/renderToBytes';
import { getBounds } from '../rendering/sizes';
import { FILE_EXTENSIONS, writeTemporaryFile } from './temporaryFiles';

/** Bands are flat colors, which PNG keeps exact and small; everything else is photographic. */
function selectFormat(views) {
  return views.every((view) => view.effectName === 'bands') ? 'png' : 'jpeg';
}

/**
 * Draws `drawOptions` (those of drawExport, without `rect`) at `size`, and resolves with
 * `{ uri, format }`. The image is not used after this call returns its promise.
 */
export async function renderViewFile({ services, renderer }, size, drawOptions) {
  const format = selectFormat(drawOptions.views);
  const bytes = renderToBytes(renderer, { ...size, format, prefersGpu: true }, (canvas) =>
    drawExport(renderer, canvas, { ...drawOptions, rect: getBounds(size) }),
  );
  return { uri: await writeTemporaryFile(services.files, FILE_EXTENSIONS[format], bytes), format };
}
