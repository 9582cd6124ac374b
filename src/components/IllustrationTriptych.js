// One drawn still life in three rounded panels: original, three values and saturation.
import { useCallback } from 'react';
import { radii } from '../constants/theme';
import { useStore } from '../hooks/useStore';
import { drawStillLifeViews } from '../rendering/illustrations/drawStillLifeViews';
import { SkiaDrawing } from './SkiaDrawing';

const PANEL_MODES = ['original', 'values', 'saturation'];
const PANEL_GAP = 6;

/** @param style sizes the box that the panels fill */
export function IllustrationTriptych({ style }) {
  const { renderer } = useStore();
  const drawPanels = useCallback(
    (canvas, size) => {
      const width = (size.width + PANEL_GAP) / PANEL_MODES.length - PANEL_GAP;
      const panels = PANEL_MODES.map((mode, index) => ({
        mode,
        rect: { x: index * (width + PANEL_GAP), y: 0, width, height: size.height },
        cornerRadius: radii.card,
      }));
      drawStillLifeViews(renderer, canvas, panels);
    },
    [renderer],
  );
  return (
    <SkiaDrawing
      draw={drawPanels}
      accessibilityLabel="A still life shown as it is, in three values, and by saturation"
      style={style}
    />
  );
}
