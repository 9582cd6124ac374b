// Paints, shaders and plain fills. The caller disposes what a `create` function returns.

export function createFillPaint({ skia }, color, opacity = 1) {
  const paint = skia.Skia.Paint();
  paint.setColor(skia.Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

export function createStrokePaint(renderer, color, strokeWidth, opacity = 1) {
  const { PaintStyle, StrokeCap, StrokeJoin } = renderer.skia;
  const paint = createFillPaint(renderer, color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Samples `image` bilinearly, in its pixel coordinates; `hasMipmaps` suits a reduced drawing. */
export function createImageShader({ skia }, image, { hasMipmaps = false } = {}) {
  const { FilterMode, MipmapMode, TileMode } = skia;
  const mipmapMode = hasMipmaps ? MipmapMode.Linear : MipmapMode.None;
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, mipmapMode);
}

/**
 * Instantiates a compiled effect of shaders/index.js. `uniforms` holds a number or nested arrays of
 * numbers for each uniform, by name; `children` are its `uniform shader`s in order.
 */
export function createEffectShader(renderer, effectName, uniforms, children) {
  const effect = renderer.effects[effectName];
  const values = renderer.skia.processUniforms(effect, uniforms);
  return effect.makeShaderWithChildren(values, children);
}

/** Fills `rect` with `shader`, with hard edges. */
export function fillWithShader({ skia }, canvas, rect, shader) {
  const paint = skia.Skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(shader);
  canvas.drawRect(rect, paint);
  paint.dispose();
}

export function drawDisc(renderer, canvas, { center, radius, color, opacity }) {
  const paint = createFillPaint(renderer, color, opacity);
  canvas.drawCircle(center.x, center.y, radius, paint);
  paint.dispose();
}

export function fillRect(renderer, canvas, rect, color) {
  const paint = createFillPaint(renderer, color);
  paint.setAntiAlias(false);
  canvas.drawRect(rect, paint);
  paint.dispose();
}
