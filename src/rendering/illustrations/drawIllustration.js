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

function drawHarmonyExample(renderer, canvas, harmonyType, rect) {
  const { colors, analysis } = createHarmonyExample(harmonyType);
  drawScene(renderer, canvas, { scene: createStillLife(colors), rect });

  const radius = WHEEL_RADIUS * rect.height;
  const inset = radius + WHEEL_MARGIN * rect.height;
  const center = { x: rect.x + inset, y: rect.y + inset };
  drawDisc(renderer, canvas, { center, radius: 1.04 * radius, color: 'white' });
  drawHarmonyWheel(renderer, canvas, {
    analysis,
    rect: { x: center.x - radius, y: center.y - radius, width: 2 * radius, height: 2 * radius },
  });
}

/**
 * Fills `rect`, which has the aspect ratio of `SCENE_SIZE`. `overlayScale` enlarges guide lines and
 * rings, so that they still read in a thumbnail.
 */
export function drawIllustration(renderer, canvas, { entryId, rect, overlayScale = 1 }) {
  const frame = createOverlayFrame(rect, false);
  frame.unit *= overlayScale;

  if (HARMONY_TYPES.includes(entryId)) {
    drawHarmonyExample(renderer, canvas, entryId, rect);
  } else if (GUIDE_TYPES.includes(entryId)) {
    drawScene(renderer, canvas, { scene: GUIDE_SCENE_FACTORIES[entryId](), rect });
    drawGuide(renderer, canvas, frame, GUIDE_GEOMETRIES[entryId]);
  } else if (entryId === 'composition') {
    drawScene(renderer, canvas, { scene: createStillLife(), rect });
    drawGuide(renderer, canvas, frame, STILL_LIFE_TRIANGLE);
  } else if (entryId === 'contrast') {
    drawScene(renderer, canvas, { scene: createStillLife(), rect });
    drawContrastRings(renderer, canvas, frame, STILL_LIFE_CONTRAST_REGIONS);
  } else {
    drawStillLifeViews(renderer, canvas, [{ mode: entryId, rect }]);
  }
}
