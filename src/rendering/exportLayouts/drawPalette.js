// The palette of an export: a bar of true shares, and labelled cells of equal size.
import { roundPercentages } from '../../analysis/roundPercentages';
import { chooseTextColor } from '../../color/chooseTextColor';
import { getPigment } from '../../color/pigments';
import { drawText } from '../drawText';
import { fillRect } from '../paints';

/** Divides `rect` along its longer side, in proportion to the palette's weights. */
export function drawShareBar(renderer, canvas, { palette, rect }) {
  const isHorizontal = rect.width > rect.height;
  let start = 0;
  for (const { hex, weight } of palette) {
    // Each segment runs to the bar's end, under the later ones, so rounding leaves no seam.
    const segment = isHorizontal
      ? { ...rect, x: rect.x + start * rect.width, width: (1 - start) * rect.width }
      : { ...rect, y: rect.y + start * rect.height, height: (1 - start) * rect.height };
    fillRect(renderer, canvas, segment, hex);
    start += weight;
  }
}

function drawCell(renderer, canvas, { paletteColor, percentage, rect, fontSize }) {
  const { hex, pigmentId } = paletteColor;
  const color = chooseTextColor(hex);
  const padding = 0.7 * fontSize;
  const left = rect.x + padding;
  const maxWidth = rect.width - 2 * padding;
  const lastLine = {
    centerY: rect.y + rect.height - padding - fontSize / 2,
    fontSize: 0.92 * fontSize,
    color,
  };

  fillRect(renderer, canvas, rect, hex);
  drawText(renderer, canvas, getPigment(pigmentId).name, {
    x: left,
    top: rect.y + padding,
    maxWidth,
    maxLines: 3,
    weight: 'bold',
    fontSize,
    color,
  });
  drawText(renderer, canvas, hex, { ...lastLine, x: left });
  drawText(renderer, canvas, `${percentage}%`, {
    ...lastLine,
    x: left + maxWidth,
    alignment: 'right',
    weight: 'bold',
  });
}

/** Fills `rect` with one cell per color, in rows of up to `maxColumnCount`, `gap` apart. */
export function drawPaletteCells(renderer, canvas, options) {
  const { palette, rect, maxColumnCount, gap, fontSize } = options;
  const rowCount = Math.ceil(palette.length / maxColumnCount);
  const columnCount = Math.ceil(palette.length / rowCount);
  const columnPitch = (rect.width + gap) / columnCount;
  const rowPitch = (rect.height + gap) / rowCount;
  const percentages = roundPercentages(palette.map((color) => color.weight));

  palette.forEach((paletteColor, index) => {
    drawCell(renderer, canvas, {
      paletteColor,
      percentage: percentages[index],
      fontSize,
      rect: {
        x: rect.x + (index % columnCount) * columnPitch,
        y: rect.y + Math.floor(index / columnCount) * rowPitch,
        width: columnPitch - gap,
        height: rowPitch - gap,
      },
    });
  });
}
