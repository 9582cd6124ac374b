// Repaints a reference image in curved bristle strokes, from broad to fine.
// An image is `{ width, height, pixels }`, with RGB values from 0 to 255.
import sharp from 'sharp';

import { sumValues } from '../../../src/analysis/arithmetic';
import { createRandom, sampleNoise, smoothStep } from './noise';

// A brush paints only where the canvas differs from the reference by more than `tolerance`.
const BRUSHES = [
  { radius: 26, tolerance: 0 },
  { radius: 14, tolerance: 17 },
  { radius: 8, tolerance: 23 },
  { radius: 4.5, tolerance: 27 },
  { radius: 2.2, tolerance: 36 },
];
const STROKE_LENGTH_IN_RADII = 6;
const MAX_COLOR_DRIFT = 36;
const STAMP_SPACING = 0.7;

function getPixelIndex({ width, height }, x, y) {
  const column = Math.min(width - 1, Math.max(0, Math.round(x)));
  return Math.min(height - 1, Math.max(0, Math.round(y))) * width + column;
}

function readColor(image, x, y) {
  const offset = 3 * getPixelIndex(image, x, y);
  return [image.pixels[offset], image.pixels[offset + 1], image.pixels[offset + 2]];
}

function measureDifference(first, second) {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

/** Follows the reference's contours, and `defaultAngle` where the reference is flat. */
function findStrokeAngle(reference, x, y, radius, defaultAngle) {
  const sumChannels = (sampleX, sampleY) => sumValues(readColor(reference, sampleX, sampleY));
  const gradientX = sumChannels(x + radius, y) - sumChannels(x - radius, y);
  const gradientY = sumChannels(x, y + radius) - sumChannels(x, y - radius);
  const contourAngle = Math.atan2(gradientX, -gradientY);
  const contourWeight = smoothStep(8, 45, Math.hypot(gradientX, gradientY));
  // Doubled angles average correctly for lines, which have no forward end.
  const mixAngles = (project) =>
    contourWeight * project(2 * contourAngle) + (1 - contourWeight) * project(2 * defaultAngle);
  return Math.atan2(mixAngles(Math.sin), mixAngles(Math.cos)) / 2;
}

function traceStroke(reference, start, radius, defaultAngle) {
  const color = readColor(reference, start.x, start.y);
  const points = [];
  let { x, y } = start;
  let angle = findStrokeAngle(reference, x, y, radius, defaultAngle) + start.angleOffset;
  for (let length = 0; length < radius * STROKE_LENGTH_IN_RADII; length += STAMP_SPACING) {
    const drift = measureDifference(color, readColor(reference, x, y));
    if (length > 1.5 * radius && drift > MAX_COLOR_DRIFT) break;
    points.push({ x, y, angle });
    const targetAngle = findStrokeAngle(reference, x, y, radius, defaultAngle);
    angle += (0.15 * Math.sin(2 * (targetAngle - angle))) / radius;
    x += STAMP_SPACING * Math.cos(angle);
    y += STAMP_SPACING * Math.sin(angle);
  }
  return points;
}

function drawStroke(canvas, points, color, radius, seed) {
  points.forEach(({ x, y, angle }, pointIndex) => {
    const progress = pointIndex / points.length;
    const halfWidth = radius * (0.6 + 0.4 * Math.sin(Math.PI * Math.sqrt(progress)));
    for (let offset = -halfWidth; offset <= halfWidth; offset += STAMP_SPACING) {
      const bristle = sampleNoise(seed + offset / 1.8, 2 * progress);
      const paintLoad = smoothStep(0, 0.5, 1 - progress - 0.45 * bristle * progress);
      const opacity = 0.6 * paintLoad * smoothStep(0, 1.5, halfWidth - Math.abs(offset) + 0.5);
      const index = getPixelIndex(
        canvas,
        x - offset * Math.sin(angle),
        y + offset * Math.cos(angle),
      );
      canvas.heights[index] += opacity * (bristle + (seed % 1) - canvas.heights[index]);
      for (let channel = 0; channel < 3; channel += 1) {
        const value = color[channel] * (0.975 + 0.05 * bristle);
        canvas.pixels[3 * index + channel] +=
          opacity * (value - canvas.pixels[3 * index + channel]);
      }
    }
  });
}

function paintLayer(canvas, reference, { radius, tolerance }, strokeAngle) {
  const getRandom = createRandom(Math.round(10 * radius));
  const strokeCount = (1.2 * canvas.width * canvas.height) / radius ** 2;
  for (let strokeIndex = 0; strokeIndex < strokeCount; strokeIndex += 1) {
    const [x, y] = [getRandom(0, canvas.width), getRandom(0, canvas.height)];
    const color = readColor(reference, x, y);
    if (measureDifference(color, readColor(canvas, x, y)) < tolerance) continue;
    const angleOffset = getRandom() < 0.5 ? 0 : Math.PI;
    const points = traceStroke(
      reference,
      { x, y, angleOffset },
      radius,
      strokeAngle + getRandom(-0.4, 0.4),
    );
    const brightness = getRandom(0.955, 1.045);
    const mixedColor = color.map((channel) => channel * brightness + getRandom(-4, 4));
    drawStroke(canvas, points, mixedColor, radius * getRandom(0.7, 1.1), getRandom(0, 1000));
  }
}

/** Lights the ridges of the paint and the weave of the canvas from the upper left. */
function shadeRelief(canvas) {
  return Uint8ClampedArray.from(canvas.pixels, (value, offset) => {
    const index = Math.floor(offset / 3);
    const [x, y] = [index % canvas.width, Math.floor(index / canvas.width)];
    const slope = canvas.heights[index] - canvas.heights[getPixelIndex(canvas, x - 1, y - 1)];
    const weave = Math.sin(1.7 * x) * Math.sin(1.7 * y) * sampleNoise(x / 9, y / 9);
    return value + (value + 40) * (0.065 * slope + 0.014 * weave);
  });
}

/** `strokeAngle` is the direction of strokes in flat areas, in radians. Resolves with RGB bytes. */
export async function paintStrokes({ width, height, pixels }, strokeAngle) {
  const heights = new Float32Array(width * height);
  const canvas = { width, height, pixels: Float32Array.from(pixels), heights };
  for (const brush of BRUSHES) {
    const blurredPixels = await sharp(pixels, { raw: { width, height, channels: 3 } })
      .blur(0.25 * brush.radius)
      .raw()
      .toBuffer();
    paintLayer(canvas, { width, height, pixels: blurredPixels }, brush, strokeAngle);
  }
  return shadeRelief(canvas);
}
