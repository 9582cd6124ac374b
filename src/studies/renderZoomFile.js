// The zoom viewer displays only files, so the current view is drawn into one.
import { FREE_EXPORT_EDGE } from '../constants/limits';
import { getImageSize, getLongEdge, scaleToLongEdge } from '../rendering/sizes';
import { renderViewFile } from './renderViewFile';
import { discardFile } from './temporaryFiles';

// A smaller working copy is enlarged to this, so that lines and numbers over it are sharp.
const MIN_ZOOM_EDGE = FREE_EXPORT_EDGE;

function isUnaltered(view) {
  return (
    !view.effectName &&
    !view.highlight &&
    !view.guide &&
    !view.isFlipped &&
    view.gridDivisions === 0 &&
    view.contrastRegions.length === 0
  );
}

/** Resolves with `{ uri, remove }`; call `remove()` when the viewer closes. */
export async function renderZoomFile(context, { image, imageUri }, view) {
  if (isUnaltered(view)) return { uri: imageUri, remove() {} };

  const { files } = context.services;
  const imageSize = getImageSize(image);
  const size = scaleToLongEdge(imageSize, Math.max(getLongEdge(imageSize), MIN_ZOOM_EDGE));
  const { uri } = await renderViewFile(context, size, { kind: 'view', image, views: [view] });
  return { uri: files.getDisplayUri(uri), remove: () => discardFile(files, uri) };
}
