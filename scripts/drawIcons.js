// Draws the app icon, Android's adaptive and themed icons, and the splash image into assets/.
import sharp from 'sharp';

import { colors } from '../src/constants/theme';
import { createMonochromePearMark, createPearMark } from './icons/createPearMark';

const ICON_EDGE = 1024;
const FULL_MARK_SCALE = 1.08;
// Android's launchers show at least the central 61% of an adaptive icon, as a circle.
const ADAPTIVE_MARK_SCALE = 0.66;

function scaleMark(mark, scale) {
  const center = ICON_EDGE / 2;
  const transform = `translate(${center} ${center}) scale(${scale}) translate(${-center} ${-center})`;
  return `<g transform="${transform}">${mark}</g>`;
}

const ICONS = [
  {
    fileName: 'icon.png',
    markup: scaleMark(createPearMark(), FULL_MARK_SCALE),
    // The App Store rejects an icon with an alpha channel.
    background: colors.text,
  },
  { fileName: 'adaptive-icon.png', markup: scaleMark(createPearMark(), ADAPTIVE_MARK_SCALE) },
  {
    fileName: 'monochrome-icon.png',
    markup: scaleMark(createMonochromePearMark(), ADAPTIVE_MARK_SCALE),
  },
  {
    fileName: 'splash-icon.png',
    // A disc, because Android masks the splash image to a circle.
    markup: `<circle cx="50%" cy="50%" r="50%" fill="${colors.text}"/>
      ${scaleMark(createPearMark(), 0.92)}`,
  },
];

async function drawIcons() {
  for (const { fileName, markup, background } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_EDGE}" height="${ICON_EDGE}">${markup}</svg>`;
    const image = sharp(Buffer.from(svg));
    if (background) image.flatten({ background });
    await image.png({ compressionLevel: 9 }).toFile(`assets/${fileName}`);
    console.log(`assets/${fileName}`);
  }
}

drawIcons();
