// Draws the geometry of any composition guide.
import { colors } from '../../constants/theme';
import { drawDisc } from '../paints';
import { drawOutlinedPolylines } from './drawOutlinedStroke';

// In drawing order.
const LINE_STYLES = {
  secondary: { width: 1.1, outlineWidth: 0.5, opacity: 0.6 },
  primary: { width: 2.4, outlineWidth: 1.2 },
};

const FOCAL_MARKER_DISCS = [
  { radius: 9.3, color: 'black', opacity: 0.6 },
  { radius: 8.5, color: 'white' },
  { radius: 6.2, color: colors.accent },
];

export function drawGuide(renderer, canvas, frame, { lines, points }) {
  for (const [role, style] of Object.entries(LINE_STYLES)) {
    const polylines = lines.filter((line) => line.role === role).map((line) => line.points);
    drawOutlinedPolylines(renderer, canvas, frame, polylines, style);
  }
  for (const point of points) {
    const center = frame.mapPoint(point);
    for (const disc of FOCAL_MARKER_DISCS) {
      drawDisc(renderer, canvas, { ...disc, center, radius: disc.radius * frame.unit });
    }
  }
}
