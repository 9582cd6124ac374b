// The export of one view, with an optional palette strip along the image's long edge.
import { FREE_EXPORT_EDGE, MAX_PALETTE_COLOR_COUNT } from '../../constants/limits';
import { drawStudyView } from '../drawStudyView';
import { getBounds, scaleToLongEdge } from '../sizes';
import { drawPaletteCells, drawShareBar } from './drawPalette';

// Lengths are in units of which the image's long edge has `FREE_EXPORT_EDGE`.
const GAP = 6;
const BAR_THICKNESS = 26;
const CELL_ROW_HEIGHT = 130;
const CELL_COLUMN_WIDTH = 210;

function layoutStripBelow({ width, height }) {
  const bar = { x: 0, y: height + GAP, width, height: BAR_THICKNESS };
  const cells = { x: 0, y: bar.y + BAR_THICKNESS + GAP, width, height: CELL_ROW_HEIGHT };
  return {
    width,
    height: cells.y + cells.height,
    strip: { bar, cells, maxColumnCount: MAX_PALETTE_COLOR_COUNT, fontSize: 19 },
  };
}

function layoutStripBeside({ width, height }) {
  const bar = { x: width + GAP, y: 0, width: BAR_THICKNESS, height };
  const cells = { x: bar.x + BAR_THICKNESS + GAP, y: 0, width: CELL_COLUMN_WIDTH, height };
  return {
    width: cells.x + cells.width,
    height,
    strip: { bar, cells, maxColumnCount: 1, fontSize: 22 },
  };
}

export function layoutViewPage({ imageSize, hasPaletteStrip }) {
  if (!hasPaletteStrip) return { ...imageSize, imageRect: getBounds(imageSize), strip: null };
  const size = scaleToLongEdge(imageSize, FREE_EXPORT_EDGE);
  const layoutStrip = size.width >= size.height ? layoutStripBelow : layoutStripBeside;
  return { ...layoutStrip(size), imageRect: getBounds(size) };
}

export function drawViewPage(renderer, canvas, { imageRect, strip }, { image, analysis, views }) {
  drawStudyView(renderer, canvas, { image, view: views[0], rect: imageRect });
  if (!strip) return;
  const { palette } = analysis;
  drawShareBar(renderer, canvas, { palette, rect: strip.bar });
  drawPaletteCells(renderer, canvas, { ...strip, palette, rect: strip.cells, gap: GAP });
}
