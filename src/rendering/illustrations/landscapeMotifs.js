// Trees, clouds and boats. Each stands on (x, y) and is about 100 units tall at `scale` 1.
import { createGlow, createOvalPath, mixColors } from './shapes';

const SUNLIGHT = '#FFE9A8';

// Each is `[x, y, radiusX, radiusY]`.
const FOLIAGE_MASSES = [
  [-25, -48, 19, 13],
  [26, -50, 20, 14],
  [2, -52, 22, 14],
  [-19, -68, 21, 16],
  [20, -71, 20, 16],
  [0, -84, 21, 16],
];

export function createSun(x, y, radius, hex) {
  return {
    shapes: [
      createGlow(x, y, 7 * radius, hex, 0.7),
      { path: createOvalPath(x, y, radius), fill: hex },
    ],
  };
}

export function createCloud(x, y, scale, hex, opacity = 0.8) {
  const path = 'M-50 0Q-44 -9 -31 -8Q-27 -22 -11 -19Q0 -31 15 -18Q29 -20 33 -8Q46 -9 54 0Z';
  const fill = { from: [0, -24], to: [0, 2], colors: [hex, `${hex}55`] };
  return { x, y, scale, shapes: [{ path, fill, opacity }] };
}

export function createBroadTree(x, y, scale, hex) {
  const litHex = mixColors(hex, SUNLIGHT, 0.32);
  const trunk = {
    path: 'M-6 1Q-2 -14 -3 -30L-15 -46L-12 -47L0 -37L11 -50L14 -48L3 -29Q3 -12 7 1Z',
    fill: mixColors(hex, '#1A1210', 0.7),
  };
  const foliage = FOLIAGE_MASSES.map(([massX, massY, radiusX, radiusY]) => ({
    path: createOvalPath(massX, massY, radiusX, radiusY),
    fill: {
      from: [massX - radiusX / 2, massY - radiusY],
      to: [massX + radiusX / 4, massY + radiusY / 2],
      colors: [litHex, hex],
    },
  }));
  return { x, y, scale, shapes: [trunk, ...foliage] };
}

export function createCypress(x, y, scale, hex) {
  const crown = {
    path: 'M0 -100C7 -84 14 -52 12 -26Q10 -8 0 -7Q-10 -8 -12 -26C-14 -52 -7 -84 0 -100Z',
    fill: { from: [-12, 0], to: [5, 0], colors: [mixColors(hex, SUNLIGHT, 0.28), hex] },
  };
  return { x, y, scale, shapes: [{ path: 'M-1.5 0V-12H1.5V0Z', fill: hex }, crown] };
}

export function createPine(x, y, scale, hex) {
  const path = 'M0 -100L12 -70H7L19 -42H12L26 -12H3V6H-3V-12H-26L-12 -42H-19L-7 -70H-12Z';
  return { x, y, scale, shapes: [{ path, fill: hex }] };
}

export function createSailboat(x, y, scale, sailHex) {
  const shapes = [
    {
      path: 'M-26 4H24L4 46Z',
      fill: { from: [0, 4], to: [0, 46], colors: [`${sailHex}77`, `${sailHex}00`] },
    },
    { path: 'M2 -100Q30 -58 36 -15H2Z', fill: sailHex },
    { path: 'M-2 -88Q-16 -44 -34 -15H-2Z', fill: mixColors(sailHex, '#FFF3DC', 0.45) },
    { path: 'M-40 -12H42L31 2H-28ZM-1 -104H1V-12H-1Z', fill: '#26303C' },
  ];
  return { x, y, scale, shapes };
}

/** Level strokes of light on water, each `[x, y, length]`. */
export function createRipples(strokes, hex, opacity) {
  const path = strokes.map(([x, y, length]) => `M${x - length / 2} ${y}h${length}`).join('');
  return { path, fill: hex, strokeWidth: 1.6, opacity };
}
