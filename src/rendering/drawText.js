// Single lines of text in the bundled typeface.
import { createFillPaint } from './paints';
import { withDisposal } from './withDisposal';

const CAP_HEIGHT = 0.727;
const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };

export function drawText(renderer, canvas, text, style) {
  const { x, centerY, fontSize, color, weight = 'regular', alignment = 'left' } = style;
  withDisposal((track) => {
    const font = track(renderer.skia.Skia.Font(renderer.typefaces[weight], fontSize));
    const left = x - ALIGNMENT_OFFSETS[alignment] * font.getTextWidth(text);
    const baseline = centerY + (CAP_HEIGHT * fontSize) / 2;
    canvas.drawText(text, left, baseline, track(createFillPaint(renderer, color)), font);
  });
}
