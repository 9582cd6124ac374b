// The pixels of Saturation mode.
import { loadNodeRenderer } from '../../../scripts/skia/loadNodeRenderer';
import {
  createGray,
  createStripes,
  getMaxDifference,
  readStripes,
} from '../../../tests/support/pixels';
import { createRenderedStudy } from '../../../tests/support/renderedStudy';
import { convertHexToRgb, convertLabToRgb, convertRgbToLab } from '../../color/conversions';
import { saturationRamp } from '../../constants/theme';

let renderer;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
});

async function renderSaturation(rgbs) {
  const { renderView } = await createRenderedStudy(renderer, createStripes(rgbs));
  return readStripes(renderView({ mode: 'saturation' }), rgbs.length);
}

const createRed = (chroma) => convertLabToRgb([55, 0.8 * chroma, 0.6 * chroma]);

test('grays take the darkest stop and pure colors the lightest', async () => {
  const rendered = await renderSaturation([createGray(0), createGray(255), [255, 0, 0]]);
  const expected = [saturationRamp[0], saturationRamp[0], saturationRamp.at(-1)];
  expect(getMaxDifference(rendered, expected.map(convertHexToRgb))).toBeLessThanOrEqual(1);
});

test('lightness rises steadily with chroma', async () => {
  const rendered = await renderSaturation([0, 10, 20, 30, 40, 50, 60, 70, 80].map(createRed));
  const lightnesses = rendered.map((rgb) => convertRgbToLab(rgb)[0]);
  const rises = lightnesses.slice(1).map((lightness, i) => lightness - lightnesses[i]);
  expect(Math.min(...rises)).toBeGreaterThan(5);
});

test('a color looks the same whatever else is in the image', async () => {
  const [besideGray] = await renderSaturation([createRed(20), createGray(128)]);
  const [besideVivid] = await renderSaturation([createRed(20), createRed(80)]);
  expect(besideGray).toEqual(besideVivid);
});
