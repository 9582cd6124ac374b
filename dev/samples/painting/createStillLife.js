// Lights and views a group of solids by sphere tracing, with soft shadows and ambient occlusion.
import { sumValues } from '../../../src/analysis/arithmetic';
import { parseColor } from './colors';
import { smoothStep } from './noise';

const CAMERA_POSITION = [0, 3.3, -11];
const MAX_STEP_COUNT = 160;
const HIT_DISTANCE = 0.002;
const SHADOW_HARDNESS = 7;

const calculateDotProduct = (first, second) =>
  first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
const addScaledVector = (origin, direction, scale) =>
  origin.map((value, axis) => value + direction[axis] * scale);
const normalizeVector = (vector) => vector.map((value) => value / Math.hypot(...vector));

function getSceneDistance(solids, [x, y, z], [directionX, directionY, directionZ], length) {
  let distance = Infinity;
  for (const { getDistance } of solids) {
    distance = Math.min(
      distance,
      getDistance(x + directionX * length, y + directionY * length, z + directionZ * length),
    );
  }
  return distance;
}

function findSurface(solids, direction) {
  let length = 8;
  for (let step = 0; step < MAX_STEP_COUNT; step += 1) {
    const distance = getSceneDistance(solids, CAMERA_POSITION, direction, length);
    if (distance < HIT_DISTANCE) break;
    length += distance;
  }
  const point = addScaledVector(CAMERA_POSITION, direction, length);
  const distances = solids.map(({ getDistance }) => getDistance(...point));
  const distance = Math.min(...distances);
  const solid = solids[distances.indexOf(distance)];
  const gradient = point.map(
    (value, axis) => solid.getDistance(...point.with(axis, value + HIT_DISTANCE)) - distance,
  );
  return { point, solid, normal: normalizeVector(gradient) };
}

/** 0 in full shadow, 1 in full light. */
function measureVisibility(solids, origin, lightDirection) {
  let visibility = 1;
  for (let length = 0.06; length < 6 && visibility > 0;) {
    const distance = getSceneDistance(solids, origin, lightDirection, length);
    visibility = Math.min(visibility, (SHADOW_HARDNESS * distance) / length);
    length += Math.min(0.2, Math.max(0.02, distance));
  }
  return smoothStep(0, 1, visibility);
}

/** The ambient occlusion factor: from 0.2 (occluded) to 1 (unoccluded). */
function measureAmbientVisibility(solids, point, normal) {
  const lengths = [0.05, 0.15, 0.3, 0.6];
  const ratios = lengths.map((length) => getSceneDistance(solids, point, normal, length) / length);
  const meanRatio = sumValues(ratios) / lengths.length;
  return 0.2 + 0.8 * smoothStep(-0.1, 0.8, meanRatio);
}

/**
 * Returns a scene's `getColor(x, y)`.
 * - view: `{ centerY, width, height }` of the picture in the plane z = 0.
 * - light: `{ direction (toward it), target and radius of its beam, hex, intensity, ambientHex,
 *   bounceHex }`.
 */
export function createStillLife({ solids, view, light }) {
  const lightDirection = normalizeVector(light.direction);
  const [keyColor, ambientColor, bounceColor] = [light.hex, light.ambientHex, light.bounceHex].map(
    parseColor,
  );

  function measureBeam(point) {
    const offset = addScaledVector(point, light.target, -1);
    const axisOffset = addScaledVector(
      offset,
      lightDirection,
      -calculateDotProduct(offset, lightDirection),
    );
    return 0.06 + smoothStep(light.radius, 0.2 * light.radius, Math.hypot(...axisOffset));
  }

  return (x, y) => {
    const viewPoint = [(x - 0.5) * view.width, view.centerY + (0.5 - y) * view.height, 0];
    const direction = normalizeVector(addScaledVector(viewPoint, CAMERA_POSITION, -1));
    const { point, solid, normal } = findSurface(solids, direction);
    const visibility = measureVisibility(
      solids,
      addScaledVector(point, normal, 0.02),
      lightDirection,
    );
    const keyLight = light.intensity * visibility * measureBeam(point);
    const diffuse = keyLight * Math.max(0, calculateDotProduct(normal, lightDirection));
    const halfVector = normalizeVector(addScaledVector(lightDirection, direction, -1));
    const highlight =
      Math.max(0, calculateDotProduct(normal, halfVector)) ** (20 + 240 * solid.gloss);
    const ambientVisibility = measureAmbientVisibility(solids, point, normal);
    const ambient = ambientVisibility * (0.65 + 0.35 * normal[1]);
    const bounce =
      ambientVisibility * smoothStep(0.4, -0.9, normal[1]) * smoothStep(-0.3, 0.1, point[1]);
    return solid.getColor(...point).map((albedo, channel) => {
      const irradiance =
        diffuse * keyColor[channel] +
        ambient * ambientColor[channel] +
        bounce * bounceColor[channel];
      return albedo * irradiance + 0.45 * solid.gloss * keyLight * highlight;
    });
  };
}
