// The layout and the text of exports.
import { loadNodeRenderer } from '../../../scripts/skia/loadNodeRenderer';
import {
  createBitmap,
  createStripes,
  findPixels,
  getMaxDifference,
  measureMismatch,
} from '../../../tests/support/pixels';
import { createRenderedStudy, renderBitmap } from '../../../tests/support/renderedStudy';
import { convertHexToRgb } from '../../color/conversions';
import { createView } from '../createView';
import { getLongEdge } from '../sizes';
import { drawExport, layoutExport } from './index';
import { layoutSheetPage } from './sheetLayout';

const IMAGE_SIZES = [
  [1, 1],
  [1, 2048],
  [2048, 1],
  [1536, 2048],
  [2048, 1365],
  [2048, 2048],
].map(([width, height]) => ({ width, height }));

const NAVY = [20, 30, 90];
const OCHRE = [210, 160, 60];

let renderer;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
});

function renderExport(study, options) {
  const views = [createView(study.analysis, { mode: 'original' })];
  const size = layoutExport({ ...options, imageSize: study.study, viewCount: 1, longEdge: 540 });
  return renderBitmap(renderer, size, (canvas, rect) =>
    drawExport(renderer, canvas, { ...study, views, rect, ...options }),
  );
}

describe.each(IMAGE_SIZES)('for a $width×$height image', (imageSize) => {
  test.each(['view', 'sheet'])('a %s keeps the working long edge', (kind) => {
    const size = layoutExport({ kind, imageSize, hasPaletteStrip: true, viewCount: 6 });
    expect(getLongEdge(size)).toBe(getLongEdge(imageSize));
  });

  test.each([4, 6])('%i tiles keep its shape, between the header and the footer', (viewCount) => {
    const page = layoutSheetPage({ imageSize, viewCount });
    expect(page.tileRects).toHaveLength(viewCount);
    for (const { x, y, width, height } of page.tileRects) {
      expect(width / height).toBeCloseTo(imageSize.width / imageSize.height);
      expect(Math.min(x, y, page.width - x - width, page.footerTop - y - height)).toBeGreaterThan(
        0,
      );
    }
  });
});

describe.each([
  ['wide', 100, 4],
  ['tall', 4, 100],
])('the strip of a %s image', (_, width, height) => {
  let study;
  beforeAll(async () => {
    const bitmap = createBitmap(width, height, (x, y) =>
      Math.max(x / width, y / height) < 0.97 ? NAVY : OCHRE,
    );
    study = await createRenderedStudy(renderer, bitmap);
  });

  const renderStrip = (palette) =>
    renderExport(
      { ...study, analysis: { ...study.analysis, palette } },
      { kind: 'view', hasPaletteStrip: true },
    );

  test('gives a 3% color a cell as large as the dominant one', () => {
    const rendered = renderStrip(study.analysis.palette);
    const [dominantArea, accentArea] = [NAVY, OCHRE].map(
      (expected) => findPixels(rendered, (rgb) => getMaxDifference(rgb, expected) === 0).length,
    );
    expect(accentArea).toBeGreaterThan(dominantArea / 3);
  });

  test.each([
    ['pigment', () => ({ pigmentId: study.analysis.palette[0].pigmentId })],
    ['hex code', () => ({ hex: '#D2A03D' })],
  ])('shows the %s of that color', (__, getChange) => {
    const [dominant, accent] = study.analysis.palette;
    const changed = renderStrip([dominant, { ...accent, ...getChange() }]);
    expect(convertHexToRgb(accent.hex)).toEqual(OCHRE);
    expect(measureMismatch(changed, renderStrip([dominant, accent]), 30)).toBeGreaterThan(0);
  });
});

describe("the sheet's heading", () => {
  let renderSheet;
  beforeAll(async () => {
    const study = await createRenderedStudy(renderer, createStripes([NAVY, OCHRE], 20, 2));
    renderSheet = (title) => renderExport(study, { kind: 'sheet', title });
  });

  test.each(['Café terrace', 'Этюд', 'W'.repeat(60)])('shows the name "%s"', (title) => {
    expect(measureMismatch(renderSheet(title), renderSheet('Study sheet'))).toBeGreaterThan(0);
  });

  test.each(['山水', 'Palette 🎨'])('is generic when no font can draw "%s"', (title) => {
    expect(measureMismatch(renderSheet(title), renderSheet('Study sheet'))).toBe(0);
  });
});
