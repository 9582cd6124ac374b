// Lays out and draws an export, for the file and for its live preview alike.
import { colors } from '../../constants/theme';
import { fitRect } from '../fitRect';
import { fillRect } from '../paints';
import { getBounds, getImageSize, getLongEdge, scaleToLongEdge } from '../sizes';
import { drawSheetPage, layoutSheetPage } from './sheetLayout';
import { drawViewPage, layoutViewPage } from './viewLayout';

// Each kind lays its page out in units of its own.
const PAGE_KINDS = {
  view: { layoutPage: layoutViewPage, drawPage: drawViewPage },
  sheet: { layoutPage: layoutSheetPage, drawPage: drawSheetPage },
};

/**
 * Returns the export's `{ width, height }` with a long edge of `longEdge`, by default the image's.
 * `kind` is 'view' or 'sheet'; `viewCount` is the number of views on a sheet.
 */
export function layoutExport({ kind, longEdge, ...options }) {
  const page = PAGE_KINDS[kind].layoutPage(options);
  return scaleToLongEdge(page, longEdge ?? getLongEdge(options.imageSize));
}

/** Draws the export as large as fits in `rect`. A 'view' has one entry in `views`. */
export function drawExport(renderer, canvas, { kind, rect, ...options }) {
  const { layoutPage, drawPage } = PAGE_KINDS[kind];
  const page = layoutPage({
    imageSize: getImageSize(options.image),
    hasPaletteStrip: options.hasPaletteStrip,
    viewCount: options.views.length,
  });
  const pageRect = fitRect(page, rect);

  canvas.save();
  canvas.translate(pageRect.x, pageRect.y);
  canvas.scale(pageRect.width / page.width, pageRect.height / page.height);
  fillRect(renderer, canvas, getBounds(page), colors.card);
  drawPage(renderer, canvas, page, options);
  canvas.restore();
}
