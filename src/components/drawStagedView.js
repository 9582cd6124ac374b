// Draws a view whole on the gray stage, outlined so that a gray band cannot merge with the stage.
import { drawStudyView } from '../rendering/drawStudyView';
import { fitRect } from '../rendering/fitRect';
import { fillRect } from '../rendering/paints';
import { getImageSize } from '../rendering/sizes';

const OUTLINE_WIDTH = 1;
const OUTLINE_COLOR = '#6A6A6A';

function growRect({ x = 0, y = 0, width, height }, margin) {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** @param size of the canvas */
export function drawStagedView(renderer, canvas, { image, view, size }) {
  const rect = fitRect(getImageSize(image), growRect(size, -OUTLINE_WIDTH));
  fillRect(renderer, canvas, growRect(rect, OUTLINE_WIDTH), OUTLINE_COLOR);
  drawStudyView(renderer, canvas, { image, view, rect });
}
