// The pixels of a highlighted band or palette color.
import { loadNodeRenderer } from '../../../scripts/skia/loadNodeRenderer';
import { getChannelSpread } from '../../../tests/support/imagePixels';
import { createGray, createStripes, readStripes } from '../../../tests/support/pixels';
import { createRenderedStudy } from '../../../tests/support/renderedStudy';
import { convertRgbToHex, convertRgbToLab } from '../../color/conversions';
import { MODES } from '../../constants/identifiers';

// Dark first.
const RGBS = [
  [20, 25, 70],
  [200, 70, 40],
  [245, 235, 190],
];
const MIN_LIGHTNESS_DIFFERENCE = 20;

let renderer;
let study;
beforeAll(async () => {
  renderer = await loadNodeRenderer();
  study = await createRenderedStudy(renderer, createStripes(RGBS));
});

function expectOnlyStripeHighlighted(stripeIndex, viewSettings, highlight) {
  const plain = readStripes(study.renderView(viewSettings), RGBS.length);
  const highlighted = readStripes(study.renderView({ ...viewSettings, highlight }), RGBS.length);
  const [selection] = highlighted.splice(stripeIndex, 1);

  expect(selection).toEqual(plain[stripeIndex]);
  for (const dimmed of highlighted) {
    const difference = Math.abs(convertRgbToLab(dimmed)[0] - convertRgbToLab(selection)[0]);
    expect(getChannelSpread(dimmed)).toBe(0);
    expect(difference).toBeGreaterThan(MIN_LIGHTNESS_DIFFERENCE);
  }
}

describe.each([0, 1, 2])(
  'stripe %i keeps its color and stands out from the dimmed rest',
  (stripeIndex) => {
    test.each(MODES)('as a palette color in %s', (mode) => {
      const hex = convertRgbToHex(RGBS[stripeIndex]);
      const index = study.analysis.palette.findIndex((color) => color.hex === hex);
      expectOnlyStripeHighlighted(stripeIndex, { mode }, { kind: 'paletteColor', index });
    });

    test.each([0, 0.5])('as a band with simplifyAmount %d', (simplifyAmount) => {
      const highlight = { kind: 'band', index: stripeIndex };
      expectOnlyStripeHighlighted(stripeIndex, { mode: 'values', simplifyAmount }, highlight);
    });
  },
);

test('a highlight of a band that does not exist dims nothing', () => {
  const highlight = { kind: 'band', index: 7 };
  expect(study.renderView({ mode: 'values', highlight })).toEqual(
    study.renderView({ mode: 'values' }),
  );
});

test('the black of a pure notan stands out although its tone is light', async () => {
  const { renderView } = await createRenderedStudy(
    renderer,
    createStripes([170, 240].map(createGray)),
  );
  const highlight = { kind: 'band', index: 0 };
  const rendered = renderView({ mode: 'values', valueSteps: 2, isPureNotan: true, highlight });
  const [selection, dimmed] = readStripes(rendered, 2);
  expect(selection).toEqual(createGray(0));
  expect(dimmed[0]).toBeGreaterThan(180);
});
