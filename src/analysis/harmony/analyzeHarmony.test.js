// Tests the harmony type of textbook palettes, as palettes and drawn as images, and of muted ones.
import { loadNodeRenderer } from '../../../scripts/skia/loadNodeRenderer';
import HARMONY_CASES from '../../../tests/fixtures/color/harmonyCases.json';
import { createPalette } from '../../../tests/support/pixelSamples';
import { calculateAngularDistance } from '../../color/paintersWheel';
import { decodeImage } from '../../rendering/decodeImage';
import { renderToBytes } from '../../rendering/renderToBytes';
import { readAnalysisInput } from '../../rendering/samplePixels';
import { withDisposal } from '../../rendering/withDisposal';
import { binColors } from '../palette/binColors';
import { extractPalette } from '../palette/extractPalette';
import { analyzeHarmony } from './analyzeHarmony';

const STRIPE_IMAGE = { width: 400, height: 4 };

let renderer;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
});

const analyzeColors = (weightsByHex) => analyzeHarmony(createPalette(weightsByHex));

function drawStripes(renderer, colors, format) {
  const { Skia } = renderer.skia;
  return renderToBytes(renderer, { ...STRIPE_IMAGE, format }, (canvas) => {
    for (const { hex, weight } of colors) {
      canvas.clipRect(
        Skia.XYWHRect(0, 0, STRIPE_IMAGE.width, STRIPE_IMAGE.height),
        renderer.skia.ClipOp.Intersect,
        false,
      );
      canvas.drawColor(Skia.Color(hex));
      canvas.translate(weight * STRIPE_IMAGE.width, 0);
    }
  });
}

describe.each(HARMONY_CASES)('$name', ({ colors, expectedType }) => {
  test(`is ${expectedType}`, () => {
    const weightsByHex = Object.fromEntries(colors.map(({ hex, weight }) => [hex, weight]));
    expect(analyzeColors(weightsByHex).harmonyType).toBe(expectedType);
  });

  test.each(['png', 'jpeg'])(`is ${expectedType} when drawn as a %s file`, (format) => {
    const bytes = drawStripes(renderer, colors, format);
    const { samplePixels } = withDisposal((track) =>
      readAnalysisInput(renderer, track(decodeImage(renderer, bytes))),
    );
    expect(analyzeHarmony(extractPalette(binColors(samplePixels))).harmonyType).toBe(expectedType);
  });
});

test('pure red and green fit exactly, with angles 180° apart', () => {
  const { harmonyFit, harmonyAngles } = analyzeColors({ '#FF0000': 0.5, '#00FF00': 0.5 });
  expect(harmonyFit).toBe(1);
  expect(calculateAngularDistance(...harmonyAngles)).toBe(180);
});

test('colors that are all under chroma 8 are monochromatic, even with opposite tints', () => {
  expect(analyzeColors({ '#8A8078': 0.5, '#78828C': 0.5 })).toEqual({
    harmonyType: 'monochromatic',
    harmonyFit: 1,
    harmonyAngles: [],
  });
});

test('a large blue-gray counts as a hue beside muted earth colors', () => {
  const { harmonyType } = analyzeColors({ '#A9B6BF': 0.5, '#9B8768': 0.3, '#6B4F2E': 0.2 });
  expect(harmonyType).toBe('complementary');
});

test('the same blue-gray counts as gray beside a vivid color', () => {
  expect(analyzeColors({ '#A9B6BF': 0.7, '#F0300A': 0.3 }).harmonyType).toBe('monochromatic');
});

test('the tint of a near-black does not count as a hue', () => {
  const { harmonyType } = analyzeColors({ '#1E1424': 0.4, '#C89A48': 0.3, '#7A5528': 0.3 });
  expect(harmonyType).toBe('monochromatic');
});
