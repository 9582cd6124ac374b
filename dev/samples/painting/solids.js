// Still-life objects as signed distance functions. y is up, z points away, the table top is y = 0.
// A solid is `{ getDistance(x, y, z), getColor(x, y, z), gloss }`.
import { lerp } from 'culori/fn';
import { parseColor } from './colors';
import { mixVectors, sampleFractalNoise, sampleNoise, smoothStep } from './noise';

const TABLE_FRONT_Z = -1.55;
const WALL_Z = 1.7;

function getLength(x, y, z = 0) {
  return Math.sqrt(x * x + y * y + z * z);
}

function blendDistances(first, second, radius) {
  const overlap = Math.max(0, radius - Math.abs(first - second)) / radius;
  return Math.min(first, second) - (overlap * overlap * radius) / 4;
}

/** Moves `solid` to `position`, scales it, and tilts it by `tilt` radians about the z axis. */
export function positionSolid(solid, position, { scale = 1, tilt = 0 } = {}) {
  const [cos, sin] = [Math.cos(tilt) / scale, Math.sin(tilt) / scale];
  const transformArguments = (sampleSolid) => (x, y, z) => {
    const offsetX = x - position[0];
    const offsetY = y - position[1];
    return sampleSolid(
      cos * offsetX + sin * offsetY,
      cos * offsetY - sin * offsetX,
      (z - position[2]) / scale,
    );
  };
  const getLocalDistance = transformArguments(solid.getDistance);
  return {
    ...solid,
    getDistance: (x, y, z) => scale * getLocalDistance(x, y, z),
    getColor: transformArguments(solid.getColor),
  };
}

function createMottledColor(firstHex, secondHex, [frequencyX, frequencyY]) {
  const [first, second] = [firstHex, secondHex].map(parseColor);
  return (x, y, z) => {
    const noise = sampleFractalNoise(x * frequencyX, (y + z) * frequencyY);
    return mixVectors(first, second, smoothStep(0.3, 0.7, noise));
  };
}

export function createWall(firstHex, secondHex) {
  const getColor = createMottledColor(firstHex, secondHex, [0.7, 0.7]);
  return { getDistance: (x, y, z) => WALL_Z - z, getColor, gloss: 0 };
}

export function createTable(firstHex, secondHex) {
  return {
    getDistance: (x, y, z) =>
      Math.max(y, Math.min(Math.max(-0.32 - y, TABLE_FRONT_Z - z), TABLE_FRONT_Z + 0.7 - z)),
    getColor: createMottledColor(firstHex, secondHex, [0.5, 6]),
    gloss: 0.05,
  };
}

/** A striped cloth between two x positions, which hangs in folds over the table's front edge. */
export function createCloth({ left, right, hex, stripeHex }) {
  const [color, stripeColor] = [hex, stripeHex].map(parseColor);
  const getClothX = (x, y, z) => x - 0.3 * (z - TABLE_FRONT_Z) - 0.12 * y;
  return {
    getDistance(x, y, z) {
      const depth = TABLE_FRONT_Z - z;
      const tableDistance = y > 0 && depth > 0 ? getLength(y, depth) : Math.max(y, depth);
      if (tableDistance > 0.5) return tableDistance - 0.4;
      const clothX = getClothX(x, y, z);
      const foldPhase = 8.5 * clothX + 6 * sampleNoise(1.3 * clothX + 3, 0.5 * (y + z));
      const foldHeight = 0.025 + 0.1 * smoothStep(0.5, -1, y - 0.4 * depth);
      const distance = tableDistance - 0.02 - foldHeight * (1 + Math.sin(foldPhase));
      return 0.6 * Math.max(distance, -tableDistance, left - clothX, clothX - right, z - 0.5);
    },
    getColor(x, y, z) {
      const edgeDistance = right - getClothX(x, y, z);
      const isStripe = Math.abs(edgeDistance - 0.24) < 0.05 || Math.abs(edgeDistance - 0.4) < 0.02;
      return isStripe ? stripeColor : color;
    },
    gloss: 0,
  };
}

/** A jug 2.5 units tall on the origin, glazed above an unglazed foot. */
export function createJug({ glazeHex, clayHex }) {
  const [glaze, clay] = [glazeHex, clayHex].map(parseColor);
  return {
    getDistance(x, y, z) {
      const bellyRadius = lerp(0.5, 0.9, Math.sin(Math.min(1.57, 1.65 * y)));
      const lipRadius = (0.1 + 0.22 * smoothStep(-0.2, -0.75, x)) * smoothStep(2, 2.7, y);
      const radius = lerp(bellyRadius, 0.43, smoothStep(0.95, 2, y)) + 1.3 * lipRadius;
      const body = Math.max(0.7 * Math.abs(getLength(x, z) - radius) - 0.03, y - 2.5 + 0.1 * x);
      const ring = getLength(x - 0.72 - 0.1 * (y - 1.6), (y - 1.6) * 0.9) - 0.54;
      const handle = Math.max(getLength(ring, 0.7 * z) - 0.075, radius - getLength(x, z));
      return blendDistances(body, handle, 0.1);
    },
    getColor(x, y) {
      const glazeEdge = 0.26 + 0.12 * sampleNoise(3 * x, 0);
      const thinGlaze =
        0.5 * smoothStep(2.4, 2.5, y + 0.1 * x) + 0.09 * sampleNoise(5 * x, 2 * y) ** 3;
      return y < glazeEdge ? clay : mixVectors(glaze, clay, thinGlaze);
    },
    gloss: 1,
  };
}

/** The fruits have a radius of about 1 around the origin. */
export function createOrange() {
  const getPeelColor = createMottledColor('#F08A1C', '#E2650F', [1, 1]);
  const stemColor = parseColor('#4A4418');
  const getStemDistance = (x, y, z) => getLength(x, y - 0.88, z + 0.4);
  return {
    getDistance: (x, y, z) => 0.9 * (getLength(x, y * 1.06, z) - 1),
    getColor: (x, y, z) => (getStemDistance(x, y, z) < 0.1 ? stemColor : getPeelColor(x, y, z)),
    gloss: 0.25,
  };
}

export function createLemon() {
  return {
    getDistance: (x, y, z) =>
      blendDistances(getLength(x * 0.8, y, z) - 1, getLength(Math.abs(x) - 1.3, y, z) - 0.15, 0.35),
    getColor: createMottledColor('#F6D23C', '#E8B822', [1, 1]),
    gloss: 0.25,
  };
}

export function createPear(skinHex, blushHex) {
  const getSkinColor = createMottledColor(skinHex, blushHex, [0.5, 0.5]);
  const stemColor = parseColor('#3A2412');
  return {
    getDistance(x, y, z) {
      const neck = getLength(x - 0.08, (y - 1.15) * 0.85, z) - 0.44;
      const stem = Math.max(getLength(x - 0.08 - 0.5 * (y - 1.6) ** 2, z) - 0.05, y - 2.25, 1 - y);
      return Math.min(blendDistances(getLength(x, y, z) - 1, neck, 0.7), 0.6 * stem);
    },
    getColor: (x, y, z) => (y > 1.69 ? stemColor : getSkinColor(x, y, z)),
    gloss: 0.15,
  };
}

/** A leaf two units long along x, folded at its rib. */
export function createLeaf() {
  return {
    getDistance(x, y, z) {
      const outline = getLength(x, Math.abs(y) + 1.1) - 1.5;
      return (
        0.7 * Math.max(outline, Math.abs(z + 0.5 * Math.abs(y) - 0.6 * y - 0.2 * x * x) - 0.04)
      );
    },
    getColor: createMottledColor('#2F5226', '#597A2C', [1, 1]),
    gloss: 0.3,
  };
}
