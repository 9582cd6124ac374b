// Draws textbook examples of each guide. They anchor the fit, and other seeds serve as tests.
import { GUIDE_TYPES } from '../../src/constants/identifiers';
import {
  createBox,
  createConvexPolygon,
  createEllipse,
  createStroke,
  drawGrid,
  uniteShapes,
} from './drawGrid';

const SIZES = [
  { width: 256, height: 192 },
  { width: 192, height: 256 },
  { width: 256, height: 256 },
  { width: 256, height: 128 },
  { width: 144, height: 256 },
];
const COLOR_PAIRS = [
  { foreground: [30, 30, 35], background: [225, 222, 215] },
  { foreground: [240, 235, 220], background: [45, 50, 60] },
  { foreground: [150, 50, 40], background: [150, 185, 215] },
];

/** Returns `draw(minimum, maximum)`, a repeatable uniform generator (Park and Miller's). */
export function createRandom(seed) {
  let state = (seed * 7919 + 104729) % 2147483647;
  return (minimum, maximum) => {
    state = (state * 48271) % 2147483647;
    return minimum + ((maximum - minimum) * state) / 2147483647;
  };
}

const chooseSide = (random, fraction) => (random(0, 1) < 0.5 ? fraction : 1 - fraction);

function drawSubject(center, { random, variant, aspectRatio }) {
  const radius = random(0.05, 0.11);
  const [radiusX, radiusY] = [radius / Math.sqrt(aspectRatio), radius * Math.sqrt(aspectRatio)];
  const { x, y } = center;
  const isInside =
    variant % 2 === 0
      ? createEllipse(center, radiusX, radiusY)
      : createBox({ left: x - radiusX, top: y - radiusY, right: x + radiusX, bottom: y + radiusY });
  return { isInside, expectedPoints: [center] };
}

function drawDivision(division, options) {
  const [x, y] = [0, 1].map(() => chooseSide(options.random, division));
  if (options.variant % 4 !== 3) return drawSubject({ x, y }, options);
  return {
    isInside: (_, pointY) => pointY > y,
    expectedPoints: [0, 1].map((end) => ({ x: end, y })),
  };
}

function drawSymmetry({ random, variant }) {
  const axis = random(0.41, 0.59);
  const half = uniteShapes(
    [0.16, 0.42, 0.8].map((y) =>
      createEllipse({ x: random(0.1, 0.28), y }, random(0.05, 0.1), random(0.06, 0.14)),
    ),
  );
  const isVertical = variant % 2 === 0;
  return {
    isInside: (x, y) => (isVertical ? half(Math.abs(x - axis), y) : half(Math.abs(y - axis), x)),
    expectedPoints: [0, 1].map((end) => (isVertical ? { x: axis, y: end } : { x: end, y: axis })),
  };
}

function drawTriangle({ random, variant }) {
  const orientY = (y) => (variant % 6 === 4 ? 1 - y : y);
  const baseY = orientY(random(0.75, 0.92));
  const vertices = [
    { x: random(0.4, 0.6), y: orientY(random(0.1, 0.3)) },
    { x: random(0.1, 0.25), y: baseY },
    { x: random(0.75, 0.9), y: baseY },
  ];
  const isInside =
    variant % 4 === 3
      ? createStroke([...vertices, vertices[0]], 0.015)
      : createConvexPolygon(vertices);
  return { isInside, expectedPoints: vertices };
}

function drawLeadingLines({ random, variant }) {
  const point = { x: random(0.2, 0.8), y: random(0.3, 0.55) };
  const ends = (variant % 4 === 3 ? [0, 0.4, 1] : [0, 0.25, 0.75, 1]).map((x) => ({ x, y: 1 }));
  if (variant % 2 === 0) ends.push(...[0, 1].map((x) => ({ x, y: random(0, 0.1) })));
  const thickness = random(0.008, 0.02);
  const rays = ends.map((end) => createStroke([point, end], thickness));
  return { isInside: uniteShapes(rays), expectedPoints: [point] };
}

function drawFraming({ random, variant }) {
  const isOval = variant % 6 === 3;
  const [left, top, right, bottom] = [0, 0, 1, 1].map((border) =>
    Math.abs(border - random(0.08, isOval ? 0.18 : 0.3)),
  );
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const isInOpening = isOval
    ? createEllipse(center, center.x - left, center.y - top)
    : createBox({ left, top, right, bottom });
  const corners = [left, right].flatMap((x) => [top, bottom].map((y) => ({ x, y })));
  const sides = [left, right].map((x) => ({ x, y: center.y }));
  return { isInside: (x, y) => !isInOpening(x, y), expectedPoints: isOval ? sides : corners };
}

function drawSCurve({ random, variant, aspectRatio }) {
  const isLevel = variant % 3 === 2;
  const lengthToBreadth = Math.min(1, isLevel ? aspectRatio : 1 / aspectRatio);
  const amplitude = random(0.16, 0.28) * lengthToBreadth * (random(0, 1) < 0.5 ? 1 : -1);
  const path = Array.from({ length: 25 }, (_, i) => {
    const along = 0.05 + (0.9 * i) / 24;
    const across = 0.5 + amplitude * Math.sin((2 * Math.PI * i) / 24);
    return isLevel ? { x: along, y: across } : { x: across, y: along };
  });
  return {
    isInside: createStroke(path, random(0.015, 0.035)),
    expectedPoints: [path[6], path[12], path[18]],
  };
}

function drawDiagonal({ random, variant }) {
  const leftY = chooseSide(random, random(0, 0.15));
  const getY = (x) => leftY + (1 - 2 * leftY) * x;
  const line = [0, 1].map((x) => ({ x, y: getY(x) }));
  return {
    isInside: variant % 2 === 0 ? (x, y) => y > getY(x) : createStroke(line, random(0.015, 0.04)),
    expectedPoints: [0.15, 0.85].map((x) => ({ x, y: getY(x) })),
  };
}

function drawLShape({ random, variant }) {
  const margin = variant % 2 === 0 ? 0 : random(0.08, 0.16);
  const thickness = random(0.08, 0.22);
  const [near, far] = [margin, 1 - margin];
  const isInL = uniteShapes([
    createBox({ left: near, top: near, right: near + thickness, bottom: far }),
    createBox({ left: near, top: far - thickness, right: far, bottom: far }),
  ]);
  const isMirrored = random(0, 1) < 0.5;
  const orientX = (x) => (isMirrored ? 1 - x : x);
  return {
    isInside: (x, y) => isInL(orientX(x), y),
    expectedPoints: [{ x: orientX(near + thickness / 2), y: far - thickness / 2 }],
  };
}

// `compatible` guides may also hold for the drawing; every other guide is absent from it.
const RECIPES = {
  ruleOfThirds: { draw: (options) => drawDivision(1 / 3, options), compatible: [] },
  goldenRatio: { draw: (options) => drawDivision(0.382, options), compatible: [] },
  symmetry: { draw: drawSymmetry, compatible: ['centered', 'framing'] },
  triangle: { draw: drawTriangle, compatible: ['symmetry', 'centered', 'leadingLines'] },
  leadingLines: {
    draw: drawLeadingLines,
    compatible: ['symmetry', 'centered', 'triangle', 'diagonal', 'ruleOfThirds', 'goldenRatio'],
  },
  framing: { draw: drawFraming, compatible: ['symmetry', 'centered', 'sCurve'] },
  sCurve: { draw: drawSCurve, compatible: ['centered', 'diagonal'] },
  diagonal: { draw: drawDiagonal, compatible: [] },
  centered: {
    draw: (options) => drawSubject({ x: 0.5, y: 0.5 }, options),
    compatible: ['symmetry'],
  },
  lShape: { draw: drawLShape, compatible: ['ruleOfThirds'] },
};

/**
 * Returns `{ grid, present, absent, expectedPoints }`. The geometry of a match should pass
 * through `expectedPoints`. Consecutive values of `seed` cycle through sizes, colors and styles.
 */
export function drawExample(guideType, seed) {
  const { draw, compatible } = RECIPES[guideType];
  const size = SIZES[seed % SIZES.length];
  const aspectRatio = size.width / size.height;
  const random = createRandom(seed);
  const { isInside, expectedPoints } = draw({ random, variant: seed, aspectRatio });
  return {
    grid: drawGrid(size, isInside, COLOR_PAIRS[seed % COLOR_PAIRS.length]),
    present: [guideType],
    absent: GUIDE_TYPES.filter((other) => other !== guideType && !compatible.includes(other)),
    expectedPoints,
  };
}
