// Draws every shown guide, and the contrast rings, over a directory of images, as the app does:
// npm run draw-contact-sheets -- <image directory> <output directory>
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { analyzeImage } from '../src/analysis/analyzeImage';
import { selectStrongGuides } from '../src/analysis/composition/selectStrongGuides';
import { GUIDE_LABELS } from '../src/content/labels';
import { createView } from '../src/rendering/createView';
import { drawStudyView } from '../src/rendering/drawStudyView';
import { drawText } from '../src/rendering/drawText';
import { fitRect } from '../src/rendering/fitRect';
import { fillRect } from '../src/rendering/paints';
import { createImageFromPixels } from '../src/rendering/pixels';
import { renderToBytes } from '../src/rendering/renderToBytes';
import { withDisposal } from '../src/rendering/withDisposal';
import { decodeAnalysisInput, readImageIndex } from './evaluation/imageSets';
import { loadNodeRenderer } from './skia/loadNodeRenderer';

const COLUMN_COUNT = 7;
const CELLS_PER_SHEET = 49;
const CELL = { width: 270, height: 250 };
const CAPTION_HEIGHT = 20;
const GAP = 8;

function drawCell(renderer, canvas, { grid, view, caption }, index) {
  const x = (index % COLUMN_COUNT) * CELL.width + GAP / 2;
  const top = Math.floor(index / COLUMN_COUNT) * CELL.height + GAP / 2;
  const width = CELL.width - GAP;
  const bounds = { x, y: top + CAPTION_HEIGHT, width, height: CELL.height - CAPTION_HEIGHT - GAP };
  drawText(renderer, canvas, caption, { x, top, fontSize: 14, color: 'white', maxWidth: width });
  withDisposal((track) => {
    const image = track(createImageFromPixels(renderer, grid));
    drawStudyView(renderer, canvas, { image, view, rect: fitRect(grid, bounds) });
  });
}

function writeSheets(renderer, cells, pathPrefix) {
  for (let start = 0; start < cells.length; start += CELLS_PER_SHEET) {
    const sheetCells = cells.slice(start, start + CELLS_PER_SHEET);
    const width = COLUMN_COUNT * CELL.width;
    const height = Math.ceil(sheetCells.length / COLUMN_COUNT) * CELL.height;
    const bytes = renderToBytes(renderer, { width, height, format: 'jpeg' }, (canvas) => {
      fillRect(renderer, canvas, { x: 0, y: 0, width, height }, '#333333');
      sheetCells.forEach((cell, index) => drawCell(renderer, canvas, cell, index));
    });
    const filePath = `${pathPrefix}-${start / CELLS_PER_SHEET + 1}.jpg`;
    writeFileSync(filePath, bytes);
    console.log(`Wrote ${filePath}`);
  }
}

function listGuideCells({ file, grid, analysis }) {
  const createCell = (label, guideType) => ({
    grid,
    view: createView(analysis, { mode: 'composition', guideType }),
    caption: `${label} · ${file}`,
  });
  const cells = selectStrongGuides(analysis.compositionMatches).map(({ guideType, score }) =>
    createCell(`${GUIDE_LABELS[guideType]} ${Math.round(score * 100)}%`, guideType),
  );
  return cells.length > 0 ? cells : [createCell('No guide', null)];
}

async function drawContactSheets(imageDirectory, outputDirectory) {
  const renderer = await loadNodeRenderer();
  const studies = [];
  for (const { file, filePath } of readImageIndex(imageDirectory)) {
    const input = decodeAnalysisInput(renderer, readFileSync(filePath));
    studies.push({ file, grid: input.grid, analysis: await analyzeImage(input, {}) });
  }
  const contrastCells = studies.map(({ file, grid, analysis }) => ({
    grid,
    view: createView(analysis, { mode: 'contrast' }),
    caption: file,
  }));
  mkdirSync(outputDirectory, { recursive: true });
  writeSheets(renderer, studies.flatMap(listGuideCells), path.join(outputDirectory, 'guides'));
  writeSheets(renderer, contrastCells, path.join(outputDirectory, 'contrast'));
}

const directories = process.argv.slice(2);
if (directories.length !== 2) {
  console.error('Usage: npm run draw-contact-sheets -- <image directory> <output directory>');
  process.exitCode = 2;
} else {
  drawContactSheets(...directories);
}
