// Draws one view of a study: on screen, in the zoom viewer, in Compare and in exports.
import { createViewShader } from './createViewShader';
import { createOverlayFrame } from './overlays/createOverlayFrame';
import { drawContrastRings } from './overlays/drawContrastRings';
import { drawGuide } from './overlays/drawGuide';
import { drawTransferGrid } from './overlays/drawTransferGrid';
import { fillWithShader } from './paints';
import { getBounds, getImageSize } from './sizes';
import { withDisposal } from './withDisposal';

function drawImageLayer(renderer, canvas, { image, view, rect }) {
  const imageSize = getImageSize(image);
  withDisposal((track) => {
    const shader = createViewShader(renderer, { image, view }, track);
    canvas.save();
    canvas.translate(rect.x + (view.isFlipped ? rect.width : 0), rect.y);
    canvas.scale(
      ((view.isFlipped ? -1 : 1) * rect.width) / imageSize.width,
      rect.height / imageSize.height,
    );
    fillWithShader(renderer, canvas, getBounds(imageSize), shader);
    canvas.restore();
  });
}

/** Fills `rect` with `image` as `view` (from createView) shows it, and draws nothing outside. */
export function drawStudyView(renderer, canvas, { image, view, rect }) {
  drawImageLayer(renderer, canvas, { image, view, rect });

  const frame = createOverlayFrame(rect, view.isFlipped);
  canvas.save();
  canvas.clipRect(rect, renderer.skia.ClipOp.Intersect, false);
  if (view.gridDivisions > 0) drawTransferGrid(renderer, canvas, frame, view);
  if (view.guide) drawGuide(renderer, canvas, frame, view.guide.geometry);
  drawContrastRings(renderer, canvas, frame, view.contrastRegions);
  canvas.restore();
}
