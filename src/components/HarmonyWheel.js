// The painter's wheel with a study's palette, color cloud and harmony pattern.
import { useCallback } from 'react';
import { HARMONY_LABELS } from '../content/labels';
import { useStore } from '../hooks/useStore';
import { drawHarmonyWheel } from '../rendering/drawHarmonyWheel';
import { getBounds } from '../rendering/sizes';
import { SkiaDrawing } from './SkiaDrawing';

/** @param size diameter in points */
export function HarmonyWheel({ analysis, size }) {
  const { renderer } = useStore();
  const drawWheel = useCallback(
    (canvas, canvasSize) =>
      drawHarmonyWheel(renderer, canvas, { analysis, rect: getBounds(canvasSize) }),
    [renderer, analysis],
  );
  const harmonyLabel = HARMONY_LABELS[analysis.harmonyType].toLowerCase();
  return (
    <SkiaDrawing
      isDeferred
      draw={drawWheel}
      accessibilityLabel={`Color wheel with the palette in a ${harmonyLabel} pattern`}
      style={{ width: size, height: size }}
    />
  );
}
