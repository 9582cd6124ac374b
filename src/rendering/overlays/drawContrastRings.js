// Numbered rings around the areas of strongest contrast.
import { colors } from '../../constants/theme';
import { drawText } from '../drawText';
import { drawDisc } from '../paints';
import { drawOutlinedStroke } from './drawOutlinedStroke';

// In units of the overlay frame.
const MIN_RING_WIDTH = 1.2;
const MAX_RING_WIDTH = 4.2;
const OUTLINE_WIDTH = 0.8;
const BADGE_RADIUS = 9.5;
const BADGE_FONT_SIZE = 12;

function clampToRange(value, start, length, margin) {
  return Math.max(start + margin, Math.min(start + length - margin, value));
}

/** Returns a point on the ring's upper left, or on the side away from a nearby edge of the image. */
function findBadgeCenter({ rect, unit }, center, ringRadius) {
  const margin = (BADGE_RADIUS + 2 * OUTLINE_WIDTH) * unit;
  const offset = ringRadius * Math.SQRT1_2;
  const findCoordinate = (ringCenter, start, length) => {
    const direction = ringCenter - offset >= start + margin ? -1 : 1;
    return clampToRange(ringCenter + direction * offset, start, length, margin);
  };
  return {
    x: findCoordinate(center.x, rect.x, rect.width),
    y: findCoordinate(center.y, rect.y, rect.height),
  };
}

function drawBadge(renderer, canvas, { center, unit, rank }) {
  const radius = BADGE_RADIUS * unit;
  const outerRadius = radius + OUTLINE_WIDTH * unit;
  drawDisc(renderer, canvas, { center, radius: outerRadius, color: 'black', opacity: 0.7 });
  drawDisc(renderer, canvas, { center, radius, color: 'white' });
  drawText(renderer, canvas, String(rank), {
    x: center.x,
    centerY: center.y,
    alignment: 'center',
    fontSize: BADGE_FONT_SIZE * unit,
    weight: 'bold',
    color: colors.text,
  });
}

export function drawContrastRings(renderer, canvas, frame, contrastRegions) {
  const { rect, unit } = frame;
  const rings = contrastRegions.map(({ cx, cy, radius, rank, strength }) => ({
    center: frame.mapPoint({ x: cx, y: cy }),
    radius: radius * Math.min(rect.width, rect.height),
    width: (MIN_RING_WIDTH + (MAX_RING_WIDTH - MIN_RING_WIDTH) * strength) * unit,
    rank,
  }));

  for (const { center, radius, width } of rings) {
    drawOutlinedStroke(renderer, { width, outlineWidth: OUTLINE_WIDTH * unit }, (paint) =>
      canvas.drawCircle(center.x, center.y, radius, paint),
    );
  }
  for (const { center, radius, rank } of rings) {
    drawBadge(renderer, canvas, { center: findBadgeCenter(frame, center, radius), unit, rank });
  }
}
