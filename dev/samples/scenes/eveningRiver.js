// A landscape at sunset: a river winds past poplars to the horizon.
import { createGradient, parseColor } from '../painting/colors';
import { mixVectors, sampleFractalNoise, smoothStep } from '../painting/noise';

const HORIZON_Y = 0.6;
const SUN = { x: 0.33, y: 0.52 };
const POPLARS = [
  { x: 0.76, baseY: 0.7, height: 0.56, width: 0.042 },
  { x: 0.69, baseY: 0.68, height: 0.42, width: 0.032 },
  { x: 0.835, baseY: 0.69, height: 0.36, width: 0.036 },
  { x: 0.635, baseY: 0.655, height: 0.25, width: 0.02 },
  { x: 0.1, baseY: 0.64, height: 0.11, width: 0.045 },
  { x: 0.16, baseY: 0.635, height: 0.07, width: 0.035 },
];

const getSkyGradient = createGradient(['#46699A', '#7C9AB4', '#C9C0B0', '#F2BE80', '#EE9A58']);
const getCloudGradient = createGradient(['#FFD9A0', '#D9958A', '#77708E']);
const getFieldGradient = createGradient(['#1F2A1A', '#46502A', '#8A7F36', '#C09A4A']);
const getFoliageGradient = createGradient(['#16201A', '#28341F', '#6E6428']);
const [SUN_COLOR, HILL_COLOR, HAZE_COLOR] = ['#FFF2C4', '#7A7090', '#B08C70'].map(parseColor);

function getSkyColor(x, y) {
  const sampleCloud = (cloudY) => sampleFractalNoise(3 * x + 2 * cloudY + 4, 11 * cloudY + 0.5);
  const density = sampleCloud(y);
  const cloudColor = getCloudGradient(0.75 - y + 6 * (sampleCloud(y + 0.02) - density));
  const sky = mixVectors(getSkyGradient(y / HORIZON_Y), cloudColor, smoothStep(0.5, 0.64, density));
  const glow = Math.exp(-9 * Math.hypot(x - SUN.x, 1.1 * (y - SUN.y)));
  const hillY = HORIZON_Y - 0.11 * sampleFractalNoise(3 * x, 2) * (0.45 + Math.abs(x - SUN.x));
  return y > hillY
    ? mixVectors(HILL_COLOR, SUN_COLOR, 0.4 * glow)
    : mixVectors(sky, SUN_COLOR, Math.min(1, 1.3 * glow));
}

/** Returns null where no poplar covers the point. */
function getPoplarColor(x, y) {
  for (const poplar of POPLARS) {
    const rise = (poplar.baseY - y) / poplar.height;
    if (rise < 0 || rise > 1) continue;
    const leaves = sampleFractalNoise(55 * x, 24 * y) - 0.5;
    const side =
      (x - poplar.x) / (poplar.width * Math.sin(Math.PI * (0.08 + 0.92 * rise) ** 0.7) ** 0.7);
    if (Math.abs(side) < 1 + 1.1 * leaves) {
      return getFoliageGradient(0.35 + 0.4 * side * Math.sign(SUN.x - poplar.x) + 1.2 * leaves);
    }
  }
  return null;
}

/** From 0 to 1. A shadow runs from the poplar's base, away from the sun. */
function measureShadow(poplar, x, y) {
  const length = y - poplar.baseY;
  const axisX = poplar.x + 5 * (poplar.x - SUN.x) * length;
  const across = smoothStep(
    1.5 * poplar.width + Math.abs(length),
    poplar.width / 2,
    Math.abs(x - axisX),
  );
  return across * smoothStep(-0.025, -0.005, length) * smoothStep(0.5 * poplar.height, 0, length);
}

function getGroundColor(x, y) {
  const nearness = (y - HORIZON_Y) / (1 - HORIZON_Y);
  const grass = sampleFractalNoise((3 * (x - 0.5)) / (nearness + 0.25), 14 * Math.sqrt(nearness));
  const riverX = 0.38 + (0.05 + 0.14 * nearness) * Math.sin(8.2 * Math.sqrt(nearness) - 2.6);
  const bankDistance = Math.abs(x - riverX) / (0.012 + 0.25 * nearness) - 0.6 - 0.8 * grass;
  if (bankDistance < 0) {
    const ripple = 0.08 * (sampleFractalNoise(7 * x, 90 * y) - 0.5);
    const reflection = getSkyColor(x + ripple, HORIZON_Y - 0.05 - 0.36 * nearness + ripple);
    return reflection.map((channel) => channel * (0.95 - 0.3 * nearness));
  }
  const shadow = Math.max(...POPLARS.map((poplar) => measureShadow(poplar, x, y)));
  const lightness =
    (0.15 + grass - 0.4 * nearness - 0.5 * shadow) * smoothStep(-0.2, 0.3, bankDistance);
  return mixVectors(
    getFieldGradient(1.2 * lightness),
    HAZE_COLOR,
    0.6 * smoothStep(0.2, 0, nearness),
  );
}

export const eveningRiver = {
  width: 1500,
  height: 1050,
  strokeAngle: -0.1,
  getColor: (x, y) =>
    getPoplarColor(x, y) ?? (y < HORIZON_Y ? getSkyColor(x, y) : getGroundColor(x, y)),
};
