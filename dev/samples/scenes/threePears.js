// A high-key still life in an analogous scheme: three pears against a pale wall.
import { createStillLife } from '../painting/createStillLife';
import { createPear, createTable, createWall, positionSolid } from '../painting/solids';

const solids = [
  createWall('#F4F0E0', '#E8EADC'),
  createTable('#EFE6D2', '#E4D6BC'),
  positionSolid(createPear('#B5B83C', '#8FA435'), [-1.45, 0.58, -0.1], { scale: 0.6, tilt: 0.14 }),
  positionSolid(createPear('#E2B63A', '#CE6A2A'), [-0.2, 0.64, -0.5], { scale: 0.66, tilt: -0.05 }),
  positionSolid(createPear('#C9BE42', '#D29A32'), [1.3, 0.55, -0.3], { scale: 0.56, tilt: -0.5 }),
];

export const threePears = {
  width: 1400,
  height: 1000,
  strokeAngle: -0.5,
  getColor: createStillLife({
    solids,
    view: { centerY: 0.92, width: 5, height: 3.57 },
    light: {
      direction: [-1, 0.8, -0.55],
      target: [-0.4, 0.8, 0],
      radius: 7,
      hex: '#FFF2D8',
      intensity: 1.05,
      ambientHex: '#9A9EB0',
      bounceHex: '#A8946C',
    },
  }),
};
