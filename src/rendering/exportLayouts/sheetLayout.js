// The one-page study sheet: name, labelled views, palette and wheel.
import { findMaximumBy } from '../../analysis/arithmetic';
import { describeHarmony } from '../../analysis/describeHarmony';
import { colors } from '../../constants/theme';
import { GUIDE_LABELS, MODE_LABELS, VALUE_KEY_LABELS } from '../../content/labels';
import { drawHarmonyWheel } from '../drawHarmonyWheel';
import { drawStudyView } from '../drawStudyView';
import { canDrawText, drawText } from '../drawText';
import { fitRect } from '../fitRect';
import { drawPaletteCells, drawShareBar } from './drawPalette';

// Lengths are in units that are pixels of a free export. The page is at most A-series paper.
const PAGE_SIZES = [
  { width: 764, height: 1080 },
  { width: 1080, height: 764 },
];
const MARGIN = 32;
const HEADER_HEIGHT = 66;
const TILE_GAP = 14;
const LABEL_HEIGHT = 42;
const FOOTER_HEIGHT = 166;
const FOOTER_GAP = 24;
const BAR_THICKNESS = 16;
const CELL_GAP = 4;
const MIN_CELL_WIDTH = 125;

const FALLBACK_TITLE = 'Study sheet';

/** Returns the largest tiles that `columnCount` columns allow on a page of `pageSize`. */
function measureGrid(pageSize, columnCount, { imageSize, viewCount }) {
  const rowCount = Math.ceil(viewCount / columnCount);
  const gridHeight = pageSize.height - 2 * MARGIN - HEADER_HEIGHT - FOOTER_HEIGHT;
  const cellWidth = (pageSize.width - 2 * MARGIN + TILE_GAP) / columnCount - TILE_GAP;
  const tile = fitRect(imageSize, {
    width: cellWidth,
    height: gridHeight / rowCount - LABEL_HEIGHT,
  });
  return { pageWidth: pageSize.width, columnCount, rowCount, cellWidth, tile };
}

function selectLargestGrid(options) {
  const columnCounts = Array.from({ length: options.viewCount }, (_, i) => i + 1).filter(
    (columnCount) => options.viewCount % columnCount === 0,
  );
  const grids = PAGE_SIZES.flatMap((pageSize) =>
    columnCounts.map((columnCount) => measureGrid(pageSize, columnCount, options)),
  );
  return findMaximumBy(grids, (grid) => grid.tile.width);
}

export function layoutSheetPage(options) {
  const { pageWidth, columnCount, rowCount, cellWidth, tile } = selectLargestGrid(options);
  const gridTop = MARGIN + HEADER_HEIGHT;
  const rowPitch = tile.height + LABEL_HEIGHT;
  const footerTop = gridTop + rowCount * rowPitch;

  return {
    width: pageWidth,
    height: footerTop + FOOTER_HEIGHT + MARGIN,
    footerTop,
    cellWidth,
    tileRects: Array.from({ length: options.viewCount }, (_, index) => ({
      ...tile,
      x: MARGIN + (index % columnCount) * (cellWidth + TILE_GAP) + tile.x,
      y: gridTop + Math.floor(index / columnCount) * rowPitch,
    })),
  };
}

function formatTileLabel({ mode, effectName, bands, guide }) {
  const label = MODE_LABELS[mode];
  if (effectName === 'bands' && bands.length > 1) return `${label} · ${bands.length} steps`;
  if (effectName === 'relativeTemperature') return `${label} · relative`;
  if (mode === 'composition') {
    return `${label} · ${guide ? GUIDE_LABELS[guide.guideType] : 'No strong guide'}`;
  }
  return label;
}

function drawHeader(renderer, canvas, layout, { title, analysis }) {
  const line = { x: MARGIN, maxWidth: layout.width - 2 * MARGIN };
  const heading = title && canDrawText(renderer, title) ? title : FALLBACK_TITLE;
  const summary = `${VALUE_KEY_LABELS[analysis.valueKey]} · ${describeHarmony(analysis).title}`;
  drawText(renderer, canvas, heading, {
    ...line,
    centerY: MARGIN + 12,
    fontSize: 24,
    weight: 'bold',
    color: colors.text,
  });
  drawText(renderer, canvas, summary, {
    ...line,
    centerY: MARGIN + 40,
    fontSize: 15,
    color: colors.secondaryText,
  });
}

function drawTiles(renderer, canvas, { tileRects, cellWidth }, { image, views }) {
  views.forEach((view, index) => {
    const rect = tileRects[index];
    drawStudyView(renderer, canvas, { image, view, rect });
    drawText(renderer, canvas, formatTileLabel(view), {
      x: rect.x + rect.width / 2,
      alignment: 'center',
      top: rect.y + rect.height + 6,
      maxWidth: cellWidth,
      maxLines: 2,
      fontSize: 13,
      weight: 'bold',
      color: colors.text,
    });
  });
}

function drawFooter(renderer, canvas, { width: pageWidth, footerTop }, { analysis }) {
  const { palette } = analysis;
  const wheelLeft = pageWidth - MARGIN - FOOTER_HEIGHT;
  const width = wheelLeft - FOOTER_GAP - MARGIN;
  const cellsOffset = BAR_THICKNESS + CELL_GAP;

  drawShareBar(renderer, canvas, {
    palette,
    rect: { x: MARGIN, y: footerTop, width, height: BAR_THICKNESS },
  });
  drawPaletteCells(renderer, canvas, {
    palette,
    rect: { x: MARGIN, y: footerTop + cellsOffset, width, height: FOOTER_HEIGHT - cellsOffset },
    maxColumnCount: Math.floor(width / MIN_CELL_WIDTH),
    gap: CELL_GAP,
    fontSize: 13,
  });
  drawHarmonyWheel(renderer, canvas, {
    analysis,
    rect: { x: wheelLeft, y: footerTop, width: FOOTER_HEIGHT, height: FOOTER_HEIGHT },
  });
}

export function drawSheetPage(renderer, canvas, layout, options) {
  drawHeader(renderer, canvas, layout, options);
  drawTiles(renderer, canvas, layout, options);
  drawFooter(renderer, canvas, layout, options);
}
