// A jug and fruit on a cloth, lit from the upper left. Its middle half also works as a portrait.
import { createBand, createOvalPath, mixColors } from './shapes';

const NATURAL_COLORS = {
  wall: '#3C4132',
  table: '#96602F',
  jug: '#4189BF',
  orange: '#F0861C',
  lemon: '#EEC62F',
  apple: '#CE3830',
  leaf: '#5F7F35',
};

const SHADOW = '#0F0F0C';
const LIGHT = '#FFFBF0';

const darkenColor = (hex, amount) => mixColors(hex, SHADOW, amount);
const lightenColor = (hex, amount) => mixColors(hex, LIGHT, amount);

const JUG_PATH =
  'M160 62Q172 60 182 66Q204 70 224 62C216 82 214 96 219 110C226 126 249 142 249 176C249 202 233 218 226 226Q198 235 170 226C163 218 147 202 147 176C147 142 170 126 177 110C182 94 176 76 160 62Z';
const HANDLE_PATH = 'M219 84C246 66 270 84 264 112C261 128 252 140 240 150';
const CLOTH_PATH =
  'M96 208Q150 200 236 206C262 222 276 244 278 262C279 276 284 290 282 300H62C66 286 62 274 64 262C68 240 80 220 96 208Z';

// Fruit is drawn around the origin, with a radius of 30.
const ORANGE_PATH = createOvalPath(0, 0, 30, 29);
const LEMON_PATH =
  'M-41 1C-41 -4 -36 -5 -33 -9C-20 -30 18 -30 32 -10C35 -6 42 -5 42 0C42 5 36 6 33 10C20 30 -20 30 -33 10C-36 6 -41 6 -41 1Z';
const APPLE_PATH =
  'M0 -24C12 -33 32 -26 32 -3C32 16 18 31 6 29Q0 27 -6 29C-18 31 -32 16 -32 -3C-32 -26 -12 -33 0 -24Z';
const LEAF_PATH = 'M0 0C8 -12 28 -13 42 0C28 10 10 10 0 0Z';

function createShadow(path, opacity, blur) {
  return { path, fill: SHADOW, opacity, blur };
}

function createFormFill(hex, center, radius) {
  const shades = [0.1, 0.38, 0.66, 0.55].map((amount) => darkenColor(hex, amount));
  return { center, radius, colors: [lightenColor(hex, 0.42), lightenColor(hex, 0.08), ...shades] };
}

function createFruit(path, hex, { rotation = 0, details = [], ...transform }) {
  const highlight = { path: createOvalPath(-12, -13, 4, 3), fill: LIGHT, opacity: 0.8, blur: 1.5 };
  const body = { path, fill: createFormFill(hex, [-12, -13], 56), inner: [highlight] };
  return {
    ...transform,
    shapes: [
      createShadow(createOvalPath(22, 22, 40, 10), 0.55, 3),
      createShadow(createOvalPath(5, 27, 19, 4), 0.8, 1.5),
      { rotation, shapes: [body, ...details] },
    ],
  };
}

function createLeaf(hex, transform) {
  const litHalf = { path: 'M0 0Q22 -4 42 0V-14H0Z', fill: lightenColor(hex, 0.12) };
  return {
    ...transform,
    shapes: [{ path: LEAF_PATH, fill: darkenColor(hex, 0.4), inner: [litHalf] }],
  };
}

function createRoom({ wall, table }) {
  const wallColors = [0, 0.3, 0.6, 0.78].map((amount) => darkenColor(wall, amount));
  return [
    { path: 'M0 0H400V200H0Z', fill: { center: [330, 150], radius: 330, colors: wallColors } },
    createShadow('M244 200C240 150 262 140 266 104H300C302 140 330 150 326 200Z', 0.4, 9),
    createBand(256, 300, [darkenColor(table, 0.55), darkenColor(table, 0.85)]),
    createBand(196, 264, [darkenColor(table, 0.5), table, lightenColor(table, 0.1)]),
    { path: 'M0 264H400', fill: lightenColor(table, 0.35), strokeWidth: 1.2, opacity: 0.7 },
  ];
}

function createCloth() {
  const folds = [
    'M92 262C94 276 88 290 90 304H106C102 290 100 274 92 262Z',
    'M150 264C156 278 154 292 158 304H178C170 290 162 274 150 264Z',
    'M226 264C230 278 234 292 232 304H256C250 288 240 274 226 264Z',
    'M104 212C92 226 84 242 82 258C90 242 98 228 112 214Z',
  ];
  return {
    path: CLOTH_PATH,
    fill: { from: [90, 250], to: [290, 215], colors: ['#F7F2E6', '#EAE4D6', '#B4B1AC'] },
    inner: [
      { path: 'M50 266Q170 260 300 265V310H50Z', fill: '#6F737D', opacity: 0.5, blur: 2.5 },
      ...folds.map((path) => ({ path, fill: '#40434D', opacity: 0.45, blur: 2.5 })),
      { path: 'M88 266Q88 284 84 300', fill: LIGHT, strokeWidth: 5, opacity: 0.6, blur: 2 },
      { path: 'M145 266Q151 284 151 300', fill: LIGHT, strokeWidth: 6, opacity: 0.55, blur: 2 },
      { path: 'M221 266Q227 284 226 300', fill: LIGHT, strokeWidth: 5, opacity: 0.4, blur: 2 },
    ],
  };
}

function createJug({ jug, orange }) {
  const slip = lightenColor(jug, 0.82);
  const slipFill = { from: [160, 0], to: [250, 0], colors: [slip, slip, darkenColor(slip, 0.7)] };
  return [
    createShadow('M176 228C200 238 290 224 318 200H236Z', 0.62, 4),
    { path: HANDLE_PATH, fill: darkenColor(jug, 0.6), strokeWidth: 10 },
    {
      path: 'M222 80C246 65 265 80 263 102',
      fill: lightenColor(jug, 0.1),
      strokeWidth: 3,
      blur: 1,
    },
    {
      path: JUG_PATH,
      fill: createFormFill(jug, [172, 152], 104),
      inner: [
        { path: 'M176 70Q188 92 183 114', fill: lightenColor(jug, 0.4), strokeWidth: 7, blur: 3 },
        { path: 'M140 168Q198 192 256 168', fill: slipFill, strokeWidth: 6 },
        { path: 'M140 177Q198 202 256 177', fill: slipFill, strokeWidth: 1.5 },
        { path: 'M170 107Q198 118 226 107', fill: slipFill, strokeWidth: 2 },
        { path: createOvalPath(160, 214, 14, 16), fill: orange, opacity: 0.4, blur: 7 },
        { path: 'M178 134Q167 144 164 157', fill: LIGHT, strokeWidth: 5, opacity: 0.9, blur: 1.4 },
      ],
    },
    { path: 'M160 62Q176 54 196 56Q216 56 224 62Q204 72 182 67Z', fill: darkenColor(jug, 0.82) },
    { path: 'M160 62Q172 63 182 67Q204 72 224 62', fill: slipFill, strokeWidth: 2 },
  ];
}

/** `colors` has a hex color for each key of `NATURAL_COLORS`. */
export function createStillLife(colors = NATURAL_COLORS) {
  const { orange, lemon, apple, leaf } = colors;
  const stem = { path: 'M0 -20Q0 -31 6 -36', fill: darkenColor(leaf, 0.7), strokeWidth: 2.5 };
  const stemHollow = createShadow('M-10 -21Q0 -13 10 -21Q0 -24 -10 -21Z', 0.5, 1.5);
  const leaves = [
    createLeaf(leaf, { x: -2, y: -27, rotation: -146, scale: 0.9 }),
    createLeaf(leaf, { x: -2, y: -27, rotation: -98, scale: 0.75 }),
  ];
  return [
    ...createRoom(colors),
    createCloth(),
    ...createJug(colors),
    createFruit(APPLE_PATH, apple, { x: 262, y: 214, scale: 0.88, details: [stemHollow, stem] }),
    createFruit(ORANGE_PATH, orange, { x: 144, y: 214, details: leaves }),
    createFruit(LEMON_PATH, lemon, { x: 210, y: 238, scale: 0.72, rotation: -10 }),
    createLeaf(leaf, { x: 312, y: 250, rotation: -12 }),
  ];
}
