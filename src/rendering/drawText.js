// Text in the bundled typeface, with the system's fonts for the characters that it lacks.
import { withDisposal } from './withDisposal';

const MISSING_GLYPH_ID = 0;
const DEFAULT_WIDTH_PER_FONT_SIZE = 100;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

function buildParagraph({ skia, fontProvider }, text, { fontSize, color, weight, maxLines }) {
  const { Skia } = skia;
  const textStyle = { fontSize, fontFamilies: [weight], color: Skia.Color(color) };
  const builder = Skia.ParagraphBuilder.Make({ maxLines, ellipsis: '…', textStyle }, fontProvider);
  const paragraph = builder.pushStyle(textStyle).addText(text).build();
  // Only CanvasKit's builder has this method; the native one is garbage-collected.
  builder.dispose?.();
  return paragraph;
}

/**
 * Draws `text` with its `alignment` edge at `x`, and either its top at `top` or its middle at
 * `centerY`. It wraps at `maxWidth`, and ends in an ellipsis after `maxLines`.
 * `weight` is 'regular' or 'bold'.
 */
export function drawText(renderer, canvas, text, options) {
  const { x, top, centerY, fontSize, color, weight = 'regular', alignment = 'left' } = options;
  const { maxWidth = DEFAULT_WIDTH_PER_FONT_SIZE * fontSize, maxLines = 1 } = options;
  withDisposal((track) => {
    const paragraph = track(buildParagraph(renderer, text, { fontSize, color, weight, maxLines }));
    paragraph.layout(maxWidth);
    paragraph.paint(
      canvas,
      x - ALIGNMENT_FRACTIONS[alignment] * paragraph.getLongestLine(),
      top ?? centerY - paragraph.getHeight() / 2,
    );
  });
}

/** Whether `text` can be drawn without missing-glyph boxes. CanvasKit has no system fonts. */
export function canDrawText({ skia, typefaces }, text) {
  return withDisposal(
    (track) =>
      !track(skia.Skia.Font(typefaces.bold)).getGlyphIDs(text).includes(MISSING_GLYPH_ID) ||
      track(skia.Skia.FontMgr.System()).countFamilies() > 0,
  );
}
