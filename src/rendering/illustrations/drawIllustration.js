// The picture of a Learn entry: a mode, a harmony type or a guide type.
import { GUIDE_TYPES, HARMONY_TYPES } from '../../constants/identifiers';
import { drawHarmonyWheel } from '../drawHarmonyWheel';
import { createOverlayFrame } from '../overlays/createOverlayFrame';
import { drawContrastRings } from '../overlays/drawContrastRings';
import { drawGuide } from '../overlays/drawGuide';
import { drawDisc } from '../paints';
import { createStillLife } from './createStillLife';
import { drawScene } from './drawScene';
import { drawStillLifeViews } from './drawStillLifeViews';
import { GUIDE_SCENE_FACTORIES } from './guideScenes';
import { createHarmonyExample } from './harmonyExamples';
import {
  GUIDE_GEOMETRIES,
  STILL_LIFE_CONTRAST_REGIONS,
  STILL_LIFE_TRIANGLE,
} from './sceneOverlays';

// Fractions of the illustration's height.
const WHEEL_RADIUS = 0.215;
const WHEEL_MARGIN = 0.04;

const THUMBNAIL_OVERLAY_SCALE = 2.6;
const THUMBNAIL_CONTRAST_REGIONS = [{ ...STILL_LIFE_CONTRAST_REGIONS[0], radius: 0.24 }];

function drawWheelInset(renderer, canvas, analysis, rect) {
  const radius = WHEEL_RADIUS * rect.height;
  const inset = radius + WHEEL_MARGIN * rect.height;
  const center = { x: rect.x + inset, y: rect.y + inset };
  drawDisc(renderer, canvas, { center, radius: 1.04 * radius, color: 'white' });
  drawHarmonyWheel(renderer, canvas, {
    analysis,
    rect: { x: center.x - radius, y: center.y - radius, width: 2 * radius, height: 2 * radius },
  });
}

/** Fills `rect`, which has the aspect ratio of `SCENE_SIZE`. A thumbnail is bolder and simpler. */
export function drawIllustration(renderer, canvas, { entryId, rect, isThumbnail = false }) {
  const frame = createOverlayFrame(rect, false);
  if (isThumbnail) frame.unit *= THUMBNAIL_OVERLAY_SCALE;

  if (HARMONY_TYPES.includes(entryId)) {
    const { colors, analysis } = createHarmonyExample(entryId);
    drawScene(renderer, canvas, { scene: createStillLife(colors), rect });
    if (!isThumbnail) drawWheelInset(renderer, canvas, analysis, rect);
  } else if (GUIDE_TYPES.includes(entryId)) {
    drawScene(renderer, canvas, { scene: GUIDE_SCENE_FACTORIES[entryId](), rect });
    drawGuide(renderer, canvas, frame, GUIDE_GEOMETRIES[entryId]);
  } else if (entryId === 'composition') {
    drawScene(renderer, canvas, { scene: createStillLife(), rect });
    drawGuide(renderer, canvas, frame, STILL_LIFE_TRIANGLE);
  } else if (entryId === 'contrast') {
    drawScene(renderer, canvas, { scene: createStillLife(), rect });
    const regions = isThumbnail ? THUMBNAIL_CONTRAST_REGIONS : STILL_LIFE_CONTRAST_REGIONS;
    drawContrastRings(renderer, canvas, frame, regions);
  } else {
    drawStillLifeViews(renderer, canvas, [{ mode: entryId, rect }]);
  }
}
