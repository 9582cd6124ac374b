// A tall, nearly monochromatic landscape: mountain ridges that pale with distance.
import { createGradient, parseColor } from '../painting/colors';
import { mixVectors, sampleFractalNoise, smoothStep } from '../painting/noise';

// Nearest first. Each ridge falls away from its peak by `slope`.
const RIDGES = [
  { x: 0.05, y: 0.74, slope: 0.26, color: parseColor('#14242C') },
  { x: 0.95, y: 0.57, slope: 0.3, color: parseColor('#2A4654') },
  { x: 0.15, y: 0.45, slope: 0.26, color: parseColor('#4C6E80') },
  { x: 0.68, y: 0.26, slope: 0.36, color: parseColor('#7796A8') },
  { x: 0.2, y: 0.31, slope: 0.22, color: parseColor('#A5BBC6') },
];
const MOON = { x: 0.3, y: 0.14, radius: 0.06 };
const [WIDTH, HEIGHT] = [800, 1500];

const getSkyGradient = createGradient(['#9DB6C6', '#D5DEDE', '#E9E8DE']);
const [MIST_COLOR, MOON_COLOR] = ['#D3DDDF', '#FFFBEA'].map(parseColor);

function getColor(x, y) {
  for (const [index, ridge] of RIDGES.entries()) {
    const roughness = 0.09 * (sampleFractalNoise(5 * x, 9 * index) - 0.5);
    const depth = y - ridge.y - ridge.slope * Math.abs(x - ridge.x) - roughness;
    if (depth < 0) continue;
    const rock = sampleFractalNoise(9 * x + 14 * y * Math.tanh(6 * (ridge.x - x)), 7 * y);
    const mist = smoothStep(0, 0.3, depth * 2 * sampleFractalNoise(3 * x, 12 * y));
    const rockColor = ridge.color.map((channel) => channel * (0.55 + 0.9 * rock));
    return mixVectors(rockColor, MIST_COLOR, mist * (index === 0 ? 0.03 : 0.9));
  }
  const isMoon = Math.hypot(x - MOON.x, ((y - MOON.y) * HEIGHT) / WIDTH) < MOON.radius;
  return isMoon
    ? MOON_COLOR
    : getSkyGradient(2.2 * y + 0.4 * sampleFractalNoise(2 * x, 12 * y) - 0.2);
}

export const mistyRidges = { width: WIDTH, height: HEIGHT, strokeAngle: 0, getColor };
