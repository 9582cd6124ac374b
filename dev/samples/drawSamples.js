// Draws the sample pictures into ./images: `npm run draw-samples [-- <scene name>...]`.
import path from 'node:path';

import sharp from 'sharp';

import { encodeChannel } from './painting/colors';
import { paintStrokes } from './painting/paintStrokes';
import { blueJug } from './scenes/blueJug';
import { eveningRiver } from './scenes/eveningRiver';
import { mistyRidges } from './scenes/mistyRidges';
import { threePears } from './scenes/threePears';

// A scene is `{ width, height, strokeAngle, getColor(x, y) }`, with x and y from 0 to 1.
const SCENES = { blueJug, eveningRiver, mistyRidges, threePears };

// The brushes lose finer detail anyway.
const REFERENCE_SCALE = 0.6;

async function renderReference(scene) {
  const width = Math.round(scene.width * REFERENCE_SCALE);
  const height = Math.round(scene.height * REFERENCE_SCALE);
  const pixels = new Uint8ClampedArray(3 * width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      pixels.set(scene.getColor(x / width, y / height).map(encodeChannel), 3 * (y * width + x));
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .resize(scene.width, scene.height, { fit: 'fill' })
    .raw()
    .toBuffer();
}

async function drawSamples(sceneNames) {
  for (const sceneName of sceneNames) {
    const { width, height, strokeAngle } = SCENES[sceneName];
    const referencePixels = await renderReference(SCENES[sceneName]);
    const pixels = await paintStrokes({ width, height, pixels: referencePixels }, strokeAngle);
    const filePath = path.join('dev/samples/images', `${sceneName}.jpg`);
    await sharp(pixels, { raw: { width, height, channels: 3 } })
      .jpeg({ quality: 86, mozjpeg: true })
      .toFile(filePath);
    console.log(filePath);
  }
}

drawSamples(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SCENES));
