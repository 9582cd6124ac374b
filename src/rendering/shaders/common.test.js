// Holds the shaders' Lab conversion to culori.
import { loadNodeRenderer } from '../../../scripts/skia/loadNodeRenderer';
import { createBitmap, findPixels, getPixel } from '../../../tests/support/pixels';
import { renderBitmap } from '../../../tests/support/renderedStudy';
import { convertRgbToLab } from '../../color/conversions';
import { createImageShader, fillWithShader } from '../paints';
import { createImageFromPixels } from '../pixels';
import { LAB_SKSL } from './common';

const MAX_DELTA_E = 0.3;
const LEVELS = [0, 1, 2, 5, 10, 11, 20, 24, 40, 64, 96, 128, 160, 192, 224, 255];

// Writes one component, offset to be positive: the integer part in red, the fraction in green.
const COMPONENT_SKSL = `
uniform shader source;
uniform float4 weights;
${LAB_SKSL}
half4 main(float2 position) {
  float3 rgb = source.eval(position).rgb;
  float value = 128.0 + dot(float4(convertRgbToLab(rgb), convertRgbToLightness(rgb)), weights);
  return half4(floor(value) / 255.0, fract(value), 0, 1);
}
`;

const bitmap = createBitmap(LEVELS.length ** 2, LEVELS.length, (x, y) => [
  LEVELS[x % LEVELS.length],
  LEVELS[Math.floor(x / LEVELS.length)],
  LEVELS[y],
]);

let readComponents;
beforeAll(async () => {
  const renderer = await loadNodeRenderer();
  const effect = renderer.skia.Skia.RuntimeEffect.Make(COMPONENT_SKSL);
  const source = createImageShader(renderer, createImageFromPixels(renderer, bitmap));
  const outputs = [0, 1, 2, 3].map((index) => {
    const weights = [0, 1, 2, 3].map((i) => Number(i === index));
    return renderBitmap(renderer, bitmap, (canvas, rect) =>
      fillWithShader(renderer, canvas, rect, effect.makeShaderWithChildren(weights, [source])),
    );
  });
  readComponents = (x, y) =>
    outputs.map((output) => getPixel(output, x, y)).map(([r, g]) => r + g / 255 - 128);
});

test('convertRgbToLab is within 0.3 ΔE76 of culori across the sRGB cube', () => {
  const isInaccurate = (rgb, x, y) => {
    const components = readComponents(x, y);
    return (
      Math.hypot(...convertRgbToLab(rgb).map((value, i) => value - components[i])) > MAX_DELTA_E
    );
  };
  expect(findPixels(bitmap, isInaccurate)).toEqual([]);
});

test('convertRgbToLightness is within 0.02 of culori, so that bands match the histogram', () => {
  const isInaccurate = (rgb, x, y) =>
    Math.abs(convertRgbToLab(rgb)[0] - readComponents(x, y)[3]) > 0.02;
  expect(findPixels(bitmap, isInaccurate)).toEqual([]);
});
