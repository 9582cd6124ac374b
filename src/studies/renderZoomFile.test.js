// The file that the zoom viewer displays.
import { loadNodeRenderer } from '../../scripts/skia/loadNodeRenderer';
import { decodeImageFile } from '../../tests/support/imagePixels';
import { createMemoryFiles } from '../../tests/support/memoryFiles';
import { createBitmap, measureMismatch } from '../../tests/support/pixels';
import { createLineGuide, createRenderedStudy } from '../../tests/support/renderedStudy';
import { createView } from '../rendering/createView';
import { renderZoomFile } from './renderZoomFile';

const IMAGE_URI = 'file:///container/document/image.jpg';
const BITMAP = createBitmap(1200, 40, (x, y) => [x / 5, 100 + y, 90]);
// JPEG halves the resolution of color, which tints thin white lines.
const JPEG_TOLERANCE = 64;
const DIAGONAL = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];

let renderer;
let study;
let files;

beforeAll(async () => {
  renderer = await loadNodeRenderer();
  study = await createRenderedStudy(renderer, BITMAP, {
    compositionMatches: [createLineGuide('diagonal', 0.9, DIAGONAL)],
    contrastRegions: [{ rank: 1, cx: 0.5, cy: 0.5, radius: 0.3, strength: 1 }],
  });
});

beforeEach(() => {
  files = createMemoryFiles();
});

function renderZoom(viewSettings) {
  const view = createView(study.analysis, viewSettings);
  return renderZoomFile({ services: { files }, renderer }, { ...study, imageUri: IMAGE_URI }, view);
}

test.each([
  { mode: 'values' },
  { mode: 'composition' },
  { mode: 'contrast' },
  { isFlipped: true },
  { gridDivisions: 4 },
  { highlight: { kind: 'paletteColor', index: 0 } },
])('shows %j at the working resolution', async (viewSettings) => {
  const { uri } = await renderZoom(viewSettings);
  const zoomed = await decodeImageFile(await files.readBytes(uri));
  expect(zoomed).toMatchObject({ width: BITMAP.width, height: BITMAP.height });
  expect(measureMismatch(zoomed, study.renderView(viewSettings), JPEG_TOLERANCE)).toBe(0);
});

test('remove() deletes the file', async () => {
  const zoomFile = await renderZoom({ isFlipped: true });
  zoomFile.remove();
  expect(files.listFilePaths(files.cacheUri)).toEqual([]);
});

test('an unaltered view is the working copy itself, which remove() keeps', async () => {
  await files.write(IMAGE_URI, 'working copy');
  const zoomFile = await renderZoom({ mode: 'original' });
  zoomFile.remove();
  expect(zoomFile.uri).toBe(IMAGE_URI);
  expect(files.exists(IMAGE_URI)).toBe(true);
});
