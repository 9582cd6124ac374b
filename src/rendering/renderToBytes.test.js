// Encoding, decoding and the map files.
import { loadNodeRenderer } from '../../scripts/skia/loadNodeRenderer';
import { decodeImageFile, listFlatColors } from '../../tests/support/imagePixels';
import {
  createBitmap,
  getMaxDifference,
  getPixel,
  measureMismatch,
} from '../../tests/support/pixels';
import { createRenderedStudy } from '../../tests/support/renderedStudy';
import { MAP_EDGE } from '../constants/limits';
import { decodeImage } from './decodeImage';
import { fillRect } from './paints';
import { renderMaps } from './renderMaps';
import { renderToBytes } from './renderToBytes';
import { getImageSize } from './sizes';

const SIZE = { width: 20, height: 10 };

let renderer;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
});

const drawOrange = (canvas) => fillRect(renderer, canvas, { x: 0, y: 0, ...SIZE }, '#C85A1E');

describe('renderToBytes', () => {
  test.each([
    ['png', false, 0],
    ['png', true, 0],
    ['jpeg', false, 2],
  ])('encodes a %s with prefersGpu %s', async (format, prefersGpu, tolerance) => {
    const bytes = renderToBytes(renderer, { ...SIZE, format, prefersGpu }, drawOrange);
    const bitmap = await decodeImageFile(bytes);
    expect(bitmap).toMatchObject(SIZE);
    expect(getMaxDifference(getPixel(bitmap, 19, 9), [200, 90, 30])).toBeLessThanOrEqual(tolerance);
  });

  test('leaves nothing of a failed drawing on the shared GPU surface', async () => {
    const options = { ...SIZE, format: 'png', prefersGpu: true };
    const drawAndThrow = (canvas) => {
      drawOrange(canvas);
      canvas.save();
      canvas.translate(100, 100);
      throw new Error('The drawing failed.');
    };
    expect(() => renderToBytes(renderer, options, drawAndThrow)).toThrow('The drawing failed.');

    const bytes = renderToBytes(renderer, options, (canvas) =>
      fillRect(renderer, canvas, { x: 0, y: 0, width: 5, height: 10 }, '#0000FF'),
    );
    expect(listFlatColors(await decodeImageFile(bytes))).toEqual([
      { rgb: [0, 0, 255], areaFraction: 1 },
    ]);
  });
});

describe('decodeImage', () => {
  test('decodes bytes that are part of a larger buffer', () => {
    const bytes = renderToBytes(renderer, { ...SIZE, format: 'png' }, drawOrange);
    const subarray = Uint8Array.of(1, 2, 3, ...bytes).subarray(3);
    expect(getImageSize(decodeImage(renderer, subarray))).toEqual(SIZE);
  });

  test.each([
    ['no bytes', new Uint8Array()],
    ['text', new TextEncoder().encode('This is not an image.')],
  ])('throws on %s', (_, bytes) => {
    expect(() => decodeImage(renderer, bytes)).toThrow('could not decode');
  });
});

test('renderMaps draws the three modes at the map size', async () => {
  const bitmap = createBitmap(2 * MAP_EDGE, 8, (x) => [x / 2, 110, 255 - x / 2]);
  const { image, analysis, renderView } = await createRenderedStudy(renderer, bitmap);
  const maps = renderMaps(renderer, image, analysis);
  const viewSettingsByMap = {
    value: { mode: 'values', valueSteps: 9 },
    temperature: { mode: 'temperature' },
    saturation: { mode: 'saturation' },
  };

  for (const [name, viewSettings] of Object.entries(viewSettingsByMap)) {
    const map = await decodeImageFile(maps[name]);
    expect(map).toMatchObject({ width: MAP_EDGE, height: 4 });
    expect(measureMismatch(map, renderView(viewSettings, { size: map }), 6)).toBeLessThan(0.05);
  }
});
