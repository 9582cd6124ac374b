// The painter's wheel with a picture's colors and its harmony pattern on it.
import { getWheelColor, getWheelPosition } from '../color/paintersWheel';
import { colors } from '../constants/theme';
import { fitRect } from './fitRect';
import { createFillPaint, createStrokePaint, drawDisc } from './paints';
import { withDisposal } from './withDisposal';

// The wheel is drawn around the origin, with an outer radius of 100.
const OUTER_RADIUS = 100;
const RING_WIDTH = 11;
const FIELD_RADIUS = 85;
const PLOT_RADIUS = 79;
const ORIGIN = { x: 0, y: 0 };

const RING_STOP_COUNT = 24;
const WEDGE_ANGLE = 30;

const MIN_DOT_RADIUS = 3;
const MAX_DOT_RADIUS = 12;
const DOT_RING_WIDTH = 1.5;

// Skia measures angles from the right, the wheel from the top.
const SKIA_ANGLE_OFFSET = -90;

function convertToPoint({ angle, radius }) {
  const radians = (angle * Math.PI) / 180;
  const distance = radius * PLOT_RADIUS;
  return { x: distance * Math.sin(radians), y: -distance * Math.cos(radians) };
}

function drawHueRing(renderer, canvas) {
  const { Skia, TileMode } = renderer.skia;
  const stopColors = Array.from({ length: RING_STOP_COUNT + 1 }, (_, i) =>
    Skia.Color(getWheelColor((360 * i) / RING_STOP_COUNT - SKIA_ANGLE_OFFSET)),
  );
  withDisposal((track) => {
    const paint = track(createStrokePaint(renderer, 'black', RING_WIDTH));
    paint.setShader(track(Skia.Shader.MakeSweepGradient(0, 0, stopColors, null, TileMode.Clamp)));
    canvas.drawCircle(0, 0, OUTER_RADIUS - RING_WIDTH / 2, paint);
  });
}

function drawPatternWedges(renderer, canvas, { harmonyAngles }) {
  const diameter = 2 * FIELD_RADIUS;
  const oval = { x: -FIELD_RADIUS, y: -FIELD_RADIUS, width: diameter, height: diameter };
  withDisposal((track) => {
    const paints = [
      track(createFillPaint(renderer, colors.card)),
      track(createStrokePaint(renderer, colors.chartNeutral, 0.8)),
    ];
    for (const paint of paints) {
      for (const angle of harmonyAngles) {
        canvas.drawArc(oval, angle + SKIA_ANGLE_OFFSET - WEDGE_ANGLE / 2, WEDGE_ANGLE, true, paint);
      }
    }
  });
}

function drawColorCloud(renderer, canvas, { colorCloud }) {
  const maxWeight = Math.max(...colorCloud.map((color) => color.weight));
  for (const color of colorCloud) {
    drawDisc(renderer, canvas, {
      center: convertToPoint(color),
      radius: 1.1 + 1.5 * Math.sqrt(color.weight / maxWeight),
      color: color.hex,
      opacity: 0.55,
    });
  }
}

function drawPaletteDots(renderer, canvas, { palette }) {
  // The palette is ordered by weight, so a small dot lies on top of a large one.
  for (const { lab, hex, weight } of palette) {
    const center = convertToPoint(getWheelPosition(lab));
    const radius = MIN_DOT_RADIUS + (MAX_DOT_RADIUS - MIN_DOT_RADIUS) * Math.sqrt(weight);
    const ringRadius = radius + DOT_RING_WIDTH;
    drawDisc(renderer, canvas, { center, radius: ringRadius + 0.7, color: 'black', opacity: 0.3 });
    drawDisc(renderer, canvas, { center, radius: ringRadius, color: 'white' });
    drawDisc(renderer, canvas, { center, radius, color: hex });
  }
}

/** Draws the wheel centered in `rect`, from `palette`, `colorCloud` and `harmonyAngles`. */
export function drawHarmonyWheel(renderer, canvas, { analysis, rect }) {
  const square = fitRect({ width: 1, height: 1 }, rect);
  const radius = square.width / 2;
  canvas.save();
  canvas.translate(square.x + radius, square.y + radius);
  canvas.scale(radius / OUTER_RADIUS, radius / OUTER_RADIUS);
  drawHueRing(renderer, canvas);
  drawDisc(renderer, canvas, { center: ORIGIN, radius: FIELD_RADIUS, color: colors.control });
  drawPatternWedges(renderer, canvas, analysis);
  drawColorCloud(renderer, canvas, analysis);
  drawPaletteDots(renderer, canvas, analysis);
  canvas.restore();
}
