// Tests the sentences that describe a guide's geometry.
import { describeGuide } from './describeGuide';
import {
  createGeometry,
  createHorizontalLine,
  createRectangle,
  createVerticalLine,
} from './geometry';

const createPath = (...coordinates) => coordinates.map(([x, y]) => ({ x, y }));
const SUBJECT = { x: 0.33, y: 0.65 };

test.each([
  [
    'ruleOfThirds',
    { primary: [createVerticalLine(0.33), createHorizontalLine(0.67)], points: [SUBJECT] },
    'left and lower third lines cross',
    'right and lower third lines cross',
  ],
  [
    'ruleOfThirds',
    { primary: [createHorizontalLine(0.33)] },
    'horizon lies along the upper',
    'upper',
  ],
  [
    'goldenRatio',
    { primary: [createVerticalLine(0.38)], points: [SUBJECT] },
    'left golden line',
    'right golden line',
  ],
  ['symmetry', { primary: [createVerticalLine(0.42)] }, 'left of center', 'right of center'],
  ['symmetry', { primary: [createHorizontalLine(0.5)] }, 'reflection', 'reflection'],
  [
    'triangle',
    { primary: [createPath([0.3, 0.1], [0, 1], [1, 1], [0.3, 0.1])] },
    'upper left',
    'upper right',
  ],
  [
    'leadingLines',
    { primary: [createPath([1, 1], [0.33, 0.65])], points: [SUBJECT] },
    'lower left',
    'lower right',
  ],
  [
    'framing',
    { primary: [createRectangle({ left: 0.5, top: 0.2, right: 0.9, bottom: 0.8 })] },
    'on the right',
    'on the left',
  ],
  [
    'sCurve',
    { primary: [createPath([0.5, 0], [0.7, 0.3], [0.3, 0.7], [0.5, 1])] },
    'winds',
    'winds',
  ],
  [
    'sCurve',
    { primary: [createPath([0.5, 0], [0.7, 0.3], [0.7, 0.7], [0.5, 1])] },
    'one long bend',
    'one long bend',
  ],
  ['diagonal', { primary: [createPath([0, 1], [1, 0])] }, 'rises', 'falls'],
  ['centered', { primary: [createVerticalLine(0.5)] }, 'middle', 'middle'],
  [
    'lShape',
    { primary: [createPath([0.2, 0.1], [0.2, 0.8], [0.9, 0.8])] },
    'on the left',
    'on the right',
  ],
])(
  '%s is described as drawn and as flipped (case %#)',
  (guideType, shape, expected, expectedFlipped) => {
    const match = { guideType, geometry: createGeometry(shape) };
    expect(describeGuide(match)).toContain(expected);
    expect(describeGuide(match, { isFlipped: true })).toContain(expectedFlipped);
  },
);

test('a match without geometry says that nothing was found', () => {
  expect(describeGuide({ guideType: 'triangle', geometry: createGeometry({}) })).toMatch(
    /^Nothing/,
  );
});
