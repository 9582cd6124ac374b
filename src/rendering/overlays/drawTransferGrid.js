// The grid that a painter copies onto the canvas.
import { drawOutlinedPolylines } from './drawOutlinedStroke';

const GRID_LINE_STYLE = { width: 1.1, outlineWidth: 0.55 };
const DIAGONAL_STYLE = { width: 0.7, outlineWidth: 0.4, opacity: 0.7 };

const createSegment = (startX, startY, endX, endY) => [
  { x: startX, y: startY },
  { x: endX, y: endY },
];

const DIAGONALS = [createSegment(0, 0, 1, 1), createSegment(1, 0, 0, 1)];

export function drawTransferGrid(renderer, canvas, frame, { gridDivisions, hasGridDiagonals }) {
  const gridLines = Array.from({ length: gridDivisions - 1 }, (_, i) => {
    const offset = (i + 1) / gridDivisions;
    return [createSegment(offset, 0, offset, 1), createSegment(0, offset, 1, offset)];
  }).flat();
  if (hasGridDiagonals) drawOutlinedPolylines(renderer, canvas, frame, DIAGONALS, DIAGONAL_STYLE);
  drawOutlinedPolylines(renderer, canvas, frame, gridLines, GRID_LINE_STYLE);
}
