// Text in the bundled typeface, with the system's fonts for the characters that it lacks.
import { withDisposal } from './withDisposal';

const MISSING_GLYPH_ID = 0;
const DEFAULT_WIDTH_PER_FONT_SIZE = 100;
const ALIGNMENTS = {
  left: { textAlignName: 'Left', widthFraction: 0 },
  center: { textAlignName: 'Center', widthFraction: 0.5 },
  right: { textAlignName: 'Right', widthFraction: 1 },
};

function buildParagraph({ skia, fontProvider }, text, options) {
  const { Skia } = skia;
  const { fontSize, color, textAlign, weight = 'regular', maxLines = 1 } = options;
  const textStyle = { fontSize, fontFamilies: [weight], color: Skia.Color(color) };
  const builder = Skia.ParagraphBuilder.Make(
    { textAlign, maxLines, ellipsis: '…', textStyle },
    fontProvider,
  );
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
  const { x, top, centerY, fontSize, alignment = 'left' } = options;
  const { maxWidth = DEFAULT_WIDTH_PER_FONT_SIZE * fontSize } = options;
  const { textAlignName, widthFraction } = ALIGNMENTS[alignment];
  const textAlign = renderer.skia.TextAlign[textAlignName];
  withDisposal((track) => {
    const paragraph = track(buildParagraph(renderer, text, { ...options, textAlign }));
    paragraph.layout(maxWidth);
    paragraph.paint(
      canvas,
      x - widthFraction * maxWidth,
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
