// Draws a scene: a list of shapes, back to front, in a space of `SCENE_SIZE`.
// A shape is `{ path (SVG), fill, opacity?, blur?, strokeWidth?, inner? }` or a group
// `{ shapes, x?, y?, rotation?, scale?, scaleX?, scaleY? }`. `inner` shapes are clipped to `path`.
// A fill is a color, `{ from, to, colors }` (linear) or `{ center, radius, colors }` (radial).
import { coverRect } from '../fitRect';
import { createFillPaint, createStrokePaint } from '../paints';
import { withDisposal } from '../withDisposal';

export const SCENE_SIZE = { width: 400, height: 300 };

function createGradientShader({ skia: { Skia, TileMode } }, { from, to, center, radius, colors }) {
  const stops = colors.map((color) => Skia.Color(color));
  const createPoint = ([x, y]) => Skia.Point(x, y);
  return center
    ? Skia.Shader.MakeRadialGradient(createPoint(center), radius, stops, null, TileMode.Clamp)
    : Skia.Shader.MakeLinearGradient(
        createPoint(from),
        createPoint(to),
        stops,
        null,
        TileMode.Clamp,
      );
}

function createShapePaint(renderer, { fill, opacity, blur, strokeWidth }, track) {
  const { Skia, BlurStyle } = renderer.skia;
  const color = fill.colors ? 'black' : fill;
  const paint = track(
    strokeWidth
      ? createStrokePaint(renderer, color, strokeWidth, opacity)
      : createFillPaint(renderer, color, opacity),
  );
  if (fill.colors) paint.setShader(track(createGradientShader(renderer, fill)));
  if (blur) paint.setMaskFilter(track(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true)));
  return paint;
}

function drawGroup(renderer, canvas, group) {
  const { shapes, x = 0, y = 0, rotation = 0, scale = 1, scaleX = scale, scaleY = scale } = group;
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(rotation, 0, 0);
  canvas.scale(scaleX, scaleY);
  for (const shape of shapes) (shape.shapes ? drawGroup : drawPathShape)(renderer, canvas, shape);
  canvas.restore();
}

function drawPathShape(renderer, canvas, shape) {
  const { Skia, ClipOp } = renderer.skia;
  withDisposal((track) => {
    const path = track(Skia.Path.MakeFromSVGString(shape.path));
    canvas.drawPath(path, createShapePaint(renderer, shape, track));
    if (!shape.inner) return;
    canvas.save();
    canvas.clipPath(path, ClipOp.Intersect, true);
    drawGroup(renderer, canvas, { shapes: shape.inner });
    canvas.restore();
  });
}

/** Covers `rect` with the middle of `scene`, and draws nothing outside. */
export function drawScene(renderer, canvas, { scene, rect }) {
  const { x, y, width } = coverRect(SCENE_SIZE, rect);
  canvas.save();
  canvas.clipRect(rect, renderer.skia.ClipOp.Intersect, false);
  drawGroup(renderer, canvas, { shapes: scene, x, y, scale: width / SCENE_SIZE.width });
  canvas.restore();
}
