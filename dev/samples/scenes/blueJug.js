// A still life in a complementary scheme: a blue jug and oranges in window light.
import { createStillLife } from '../painting/createStillLife';
import {
  createCloth,
  createJug,
  createLeaf,
  createLemon,
  createOrange,
  createTable,
  createWall,
  positionSolid,
} from '../painting/solids';

const solids = [
  createWall('#FFF2D6', '#F4EEDA'),
  createTable('#8A5530', '#6A3C20'),
  createCloth({ left: -2.15, right: 0.35, hex: '#F6F1E6', stripeHex: '#4F78B0' }),
  positionSolid(createJug({ glazeHex: '#234E8C', clayHex: '#D8BC94' }), [0.62, 0, 0.35]),
  positionSolid(createOrange(), [-0.55, 0.5, -0.55], { scale: 0.49, tilt: 0.3 }),
  positionSolid(createOrange(), [-1.32, 0.46, 0.1], { scale: 0.45, tilt: -0.4 }),
  positionSolid(createLeaf(), [-1.0, 1.06, -0.75], { scale: 0.38, tilt: -0.35 }),
  positionSolid(createLemon(), [1.35, 0.31, -0.95], { scale: 0.32, tilt: 0.12 }),
];

export const blueJug = {
  width: 1400,
  height: 1300,
  strokeAngle: -0.9,
  getColor: createStillLife({
    solids,
    view: { centerY: 0.95, width: 4.7, height: 4.36 },
    light: {
      direction: [-1, 0.8, -0.62],
      target: [0.2, 1.1, 0.1],
      radius: 5,
      hex: '#FFF4E0',
      intensity: 1.5,
      ambientHex: '#585C68',
      bounceHex: '#7A5E42',
    },
  }),
};
