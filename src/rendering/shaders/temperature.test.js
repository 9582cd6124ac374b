// The pixels of Temperature mode.
import { loadNodeRenderer } from '../../../scripts/skia/loadNodeRenderer';
import {
  createBitmap,
  createGray,
  createStripes,
  findPixels,
  getMaxDifference,
  getPixel,
  readStripes,
} from '../../../tests/support/pixels';
import { createRenderedStudy } from '../../../tests/support/renderedStudy';
import { convertHexToRgb, convertLabToRgb } from '../../color/conversions';
import { colors } from '../../constants/theme';

let renderer;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
});

function convertLchToRgb(chroma, hue) {
  const radians = (hue * Math.PI) / 180;
  return convertLabToRgb([60, chroma * Math.cos(radians), chroma * Math.sin(radians)]);
}

/** Names the overlay that `rgb` is a 50% blend of with `sourceRgb`, or 'neutral' for none. */
function identifyOverlay(rgb, sourceRgb) {
  if (getMaxDifference(rgb, sourceRgb) === 0) return 'neutral';
  return ['warm', 'cool'].find((name) => {
    const blend = convertHexToRgb(colors[name]).map((channel, i) => (channel + sourceRgb[i]) / 2);
    return getMaxDifference(rgb, blend) <= 1;
  });
}

async function identifyOverlays(rgbs, settings) {
  const { renderView } = await createRenderedStudy(renderer, createStripes(rgbs));
  return readStripes(renderView({ mode: 'temperature', ...settings }), rgbs.length).map((rgb, i) =>
    identifyOverlay(rgb, rgbs[i]),
  );
}

test.each([
  [0, 'warm', 'warm'],
  [90, 'warm', 'neutral'],
  [150, 'neutral', 'cool'],
  [300, 'cool', 'neutral'],
  [330, 'neutral', 'warm'],
])('hue %i° lies between %s and %s', async (hue, ...expected) => {
  const rgbs = [hue - 1.5, hue + 1.5].map((nearbyHue) => convertLchToRgb(35, nearbyHue));
  expect(await identifyOverlays(rgbs)).toEqual(expected);
});

test('chroma below 8 is neutral', async () => {
  const rgbs = [convertLchToRgb(7, 45), convertLchToRgb(9, 45), createGray(0), createGray(255)];
  expect(await identifyOverlays(rgbs)).toEqual(['neutral', 'warm', 'neutral', 'neutral']);
});

test('with the overlay off, the image is unaltered', async () => {
  const rgbs = [convertLchToRgb(35, 45), convertLchToRgb(35, 250)];
  expect(await identifyOverlays(rgbs, { hasTemperatureOverlay: false })).toEqual([
    'neutral',
    'neutral',
  ]);
});

test('Relative divides an image that is all warm by hue', async () => {
  const rgbs = [12, 30, 48].map((chroma) => convertLchToRgb(chroma, 50));
  expect(await identifyOverlays(rgbs)).toEqual(['warm', 'warm', 'warm']);
  expect(await identifyOverlays(rgbs, { temperatureBasis: 'relative' })).toEqual([
    'cool',
    'neutral',
    'warm',
  ]);
});

test.each(['hue', 'relative'])(
  'the %s overlay covers the shares that the analysis reports',
  async (temperatureBasis) => {
    const bitmap = createBitmap(90, 20, (x, y) => convertLchToRgb(2 * y, 4 * x + 1));
    const { analysis, renderView } = await createRenderedStudy(renderer, bitmap);
    const rendered = renderView({ mode: 'temperature', temperatureBasis });
    const fractions =
      temperatureBasis === 'hue'
        ? analysis.temperatureFractions
        : analysis.relativeTemperature.fractions;

    for (const [name, fraction] of Object.entries(fractions)) {
      const points = findPixels(
        rendered,
        (rgb, x, y) => identifyOverlay(rgb, getPixel(bitmap, x, y)) === name,
      );
      expect(points.length / (bitmap.width * bitmap.height)).toBeCloseTo(fraction, 2);
    }
  },
);
