// Drawing disposes every Skia object that it creates, and repeats no expensive step.
import { loadNodeSkia, readFontBytes } from '../../scripts/skia/loadNodeRenderer';
import { createBitmap } from '../../tests/support/pixels';
import { createLineGuide, createRenderedStudy } from '../../tests/support/renderedStudy';
import { trackSkiaObjects } from '../../tests/support/trackSkiaObjects';
import { MODES } from '../constants/identifiers';
import { createRenderer } from './createRenderer';
import { createView } from './createView';
import { decodeImage } from './decodeImage';
import { drawExport } from './exportLayouts';
import { renderMaps } from './renderMaps';
import { renderToBytes } from './renderToBytes';
import { readAnalysisInput } from './samplePixels';

const BITMAP = createBitmap(24, 16, (x, y) => [10 * x, 15 * y, 90]);
const RECT = { x: 0, y: 0, width: 24, height: 16 };
const CENTER = { x: 0.5, y: 0.5 };

const VIEW_SETTINGS = [
  ...MODES.map((mode) => ({ mode })),
  { mode: 'values', isGrayscale: true, highlight: { kind: 'paletteColor', index: 0 } },
  { mode: 'values', valueSteps: 5, simplifyAmount: 0.5, highlight: { kind: 'band', index: 1 } },
  { mode: 'temperature', temperatureBasis: 'relative', gridDivisions: 3, hasGridDiagonals: true },
];

let tracker;
let renderer;
let study;
let initialObjects;

beforeEach(async () => {
  tracker = trackSkiaObjects(await loadNodeSkia());
  renderer = createRenderer({ skia: tracker.skia, fontBytes: await readFontBytes() });
  renderer.getGpuSurface();
  study = await createRenderedStudy(renderer, BITMAP, {
    compositionMatches: [createLineGuide('diagonal', 0.9, [{ x: 0, y: 0 }, CENTER], [CENTER])],
    contrastRegions: [{ rank: 1, cx: 0.5, cy: 0.5, radius: 0.2, strength: 1 }],
  });
  initialObjects = tracker.listLiveObjects();
});

test('the tracker reports a leaked object, and use after disposal', () => {
  const paint = tracker.skia.Skia.Paint();
  expect(tracker.listLiveObjects()).toEqual([...initialObjects, 'Paint'].sort());
  paint.dispose();
  expect(() => paint.getColor()).toThrow('disposed Paint');
});

test('no view leaves an object behind', () => {
  VIEW_SETTINGS.forEach((viewSettings) => study.renderView(viewSettings));
  expect(tracker.listLiveObjects()).toEqual(initialObjects);
});

test('an import leaves no object behind', () => {
  const image = decodeImage(renderer, renderMaps(renderer, study.image, study.analysis).value);
  readAnalysisInput(renderer, image);
  image.dispose();
  expect(() => decodeImage(renderer, Uint8Array.of(1, 2, 3))).toThrow();
  expect(tracker.listLiveObjects()).toEqual(initialObjects);
});

test.each(['view', 'sheet'])('the export of a %s leaves no object behind', (kind) => {
  const views = MODES.map((mode) => createView(study.analysis, { mode }));
  renderToBytes(renderer, { ...RECT, format: 'png', prefersGpu: true }, (canvas) =>
    drawExport(renderer, canvas, {
      ...study,
      kind,
      views,
      hasPaletteStrip: true,
      title: '山',
      rect: RECT,
    }),
  );
  expect(tracker.listLiveObjects()).toEqual(initialObjects);
});

test('a change of view decodes nothing, compiles nothing and reads no pixel of the image again', () => {
  study.renderView({ mode: 'values', simplifyAmount: 0.1 });
  const decodeCount = tracker.getCallCount('MakeImageFromEncoded');
  const readCount = tracker.getCallCount('readPixels');
  const compileEffect = jest.spyOn(globalThis.CanvasKit.RuntimeEffect, 'Make');

  VIEW_SETTINGS.forEach((viewSettings) => study.renderView(viewSettings));

  expect(tracker.getCallCount('MakeImageFromEncoded')).toBe(decodeCount);
  expect(compileEffect).not.toHaveBeenCalled();
  // The test itself reads each rendered view once.
  expect(tracker.getCallCount('readPixels')).toBe(readCount + VIEW_SETTINGS.length);
});
