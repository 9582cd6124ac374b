// White lines with a dark outline, which read on any image.
import { createStrokePaint } from '../paints';
import { withDisposal } from '../withDisposal';

const OUTLINE_OPACITY = 0.7;

/** Calls `drawShape(paint)` twice: for the outline, and then for the line over it. */
export function drawOutlinedStroke(renderer, { width, outlineWidth, opacity = 1 }, drawShape) {
  withDisposal((track) => {
    const outerWidth = width + 2 * outlineWidth;
    drawShape(track(createStrokePaint(renderer, 'black', outerWidth, OUTLINE_OPACITY * opacity)));
    drawShape(track(createStrokePaint(renderer, 'white', width, opacity)));
  });
}

/**
 * Strokes `polylines` (arrays of normalized points) as one path, so that crossings merge.
 * `style` is `{ width, outlineWidth, opacity }`, with widths in units of `frame`.
 */
export function drawOutlinedPolylines(renderer, canvas, frame, polylines, style) {
  withDisposal((track) => {
    const builder = track(renderer.skia.Skia.PathBuilder.Make());
    polylines.forEach((points) => builder.addPoly(points.map(frame.mapPoint), false));
    const path = track(builder.build());
    drawOutlinedStroke(
      renderer,
      { ...style, width: style.width * frame.unit, outlineWidth: style.outlineWidth * frame.unit },
      (paint) => canvas.drawPath(path, paint),
    );
  });
}
