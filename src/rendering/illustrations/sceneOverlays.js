// The guides and rings that are drawn over the scenes, in the format of an analysis.
import { SCENE_SIZE } from './drawScene';

const CURVE_SEGMENT_COUNT = 32;

const normalizePoint = ([x, y]) => ({ x: x / SCENE_SIZE.width, y: y / SCENE_SIZE.height });

/** Polylines and points are `[x, y]` in scene units. */
function createGeometry({ primary, secondary = [], points = [] }) {
  const createLine = (role) => (polyline) => ({ role, points: polyline.map(normalizePoint) });
  return {
    lines: [...primary.map(createLine('primary')), ...secondary.map(createLine('secondary'))],
    points: points.map(normalizePoint),
  };
}

const createVertical = (x) => [
  [x, 0],
  [x, SCENE_SIZE.height],
];
const createHorizontal = (y) => [
  [0, y],
  [SCENE_SIZE.width, y],
];

function sampleCurve(getPoint) {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, i) =>
    getPoint(i / CURVE_SEGMENT_COUNT),
  );
}

function sampleBezier(...controlPoints) {
  return sampleCurve((fraction) => {
    const rest = 1 - fraction;
    const weights = [rest ** 3, 3 * rest ** 2 * fraction, 3 * rest * fraction ** 2, fraction ** 3];
    return [0, 1].map((axis) =>
      controlPoints.reduce((sum, point, index) => sum + point[axis] * weights[index], 0),
    );
  });
}

function sampleArch([x, y], radius) {
  return sampleCurve((fraction) => {
    const angle = (1 + fraction) * Math.PI;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

export const GUIDE_GEOMETRIES = {
  ruleOfThirds: createGeometry({
    primary: [createVertical(267), createHorizontal(200)],
    secondary: [createVertical(133), createHorizontal(100)],
    points: [[267, 100]],
  }),
  goldenRatio: createGeometry({
    primary: [createVertical(153), createHorizontal(185)],
    secondary: [createVertical(247), createHorizontal(115)],
    points: [[153, 185]],
  }),
  symmetry: createGeometry({ primary: [createVertical(200)] }),
  triangle: createGeometry({
    primary: [
      [
        [200, 44],
        [368, 246],
        [32, 246],
        [200, 44],
      ],
    ],
  }),
  leadingLines: createGeometry({
    primary: [
      [90, 300],
      [330, 300],
      [60, 30],
      [360, 30],
    ].map((start) => [start, [220, 165]]),
    points: [[220, 165]],
  }),
  framing: createGeometry({
    primary: [[[104, 262], ...sampleArch([200, 132], 96), [296, 262], [104, 262]]],
  }),
  sCurve: createGeometry({
    primary: [
      [
        ...sampleBezier([217, 92], [173, 104], [134, 117], [147, 136]),
        ...sampleBezier([147, 136], [162, 156], [280, 157], [283, 196]),
        ...sampleBezier([283, 196], [288, 234], [195, 253], [150, 300]),
      ],
    ],
  }),
  diagonal: createGeometry({
    primary: [
      [
        [0, 291],
        [400, 33],
      ],
    ],
  }),
  centered: createGeometry({
    primary: [createVertical(200)],
    secondary: [createHorizontal(150)],
    points: [[200, 150]],
  }),
  lShape: createGeometry({
    primary: [
      [
        [72, 24],
        [72, 262],
        [380, 262],
      ],
    ],
  }),
};

export const STILL_LIFE_TRIANGLE = createGeometry({
  primary: [
    [
      [196, 22],
      [318, 258],
      [78, 258],
      [196, 22],
    ],
  ],
});

export const STILL_LIFE_CONTRAST_REGIONS = [
  { rank: 1, cx: 0.24, cy: 0.7, radius: 0.1, strength: 0.6 },
  { rank: 2, cx: 0.16, cy: 0.9, radius: 0.1, strength: 0.55 },
  { rank: 3, cx: 0.4, cy: 0.47, radius: 0.1, strength: 0.5 },
];
