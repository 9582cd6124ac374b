// Chooses the pictures that the screenshots show.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MAX_NAME_LENGTH } from '../../src/constants/limits';
import { capitalizeText } from '../../src/content/formatText';

const MAX_OTHER_IMAGE_COUNT = 10;

/** Turns "the-milkmaid.jpg" or "theMilkmaid.jpg" into "The milkmaid". */
function createStudyName(fileName) {
  const words = path.parse(fileName).name.replace(/[-_]|(?=[A-Z])/g, ' ');
  return capitalizeText(words.toLowerCase()).slice(0, MAX_NAME_LENGTH).trim();
}

async function readImageInfo(directory, fileName) {
  const image = path.join(directory, fileName);
  const { width, height } = (await sharp(image).metadata()).autoOrient;
  return { image, name: createStudyName(fileName), aspectRatio: width / height };
}

/**
 * Returns `{ main, tallest, widest, all }`, each `{ image, name }`. `main` is the first file by
 * name; `all` holds those three and an even spread of the rest, with `main` last.
 */
export async function selectImages(directory) {
  const fileNames = (await readdir(directory)).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  if (fileNames.length < 3) {
    throw new Error(`${directory} must hold at least 3 images; it holds ${fileNames.length}.`);
  }
  const images = await Promise.all(fileNames.sort().map((name) => readImageInfo(directory, name)));
  const byAspectRatio = images.toSorted((first, second) => first.aspectRatio - second.aspectRatio);
  const [main, tallest, widest] = [images[0], byAspectRatio[0], byAspectRatio.at(-1)];
  const stride = Math.ceil(images.length / MAX_OTHER_IMAGE_COUNT);
  const spread = images.filter((_, index) => index % stride === 0).reverse();
  return { main, tallest, widest, all: [...new Set([main, ...spread, tallest, widest])].reverse() };
}
