// One compared study in its view, fitted whole into the box that `style` gives it.
import { useCallback } from 'react';
import { drawStagedView } from '../../../components/drawStagedView';
import { SkiaDrawing } from '../../../components/SkiaDrawing';
import { useStore } from '../../../hooks/useStore';
import { describeView } from '../../../studies/describeView';

export function SideDrawing({ side: { study, analysis, image, viewSettings, view }, style }) {
  const { renderer } = useStore();
  const drawSide = useCallback(
    (canvas, size) => drawStagedView(renderer, canvas, { image, view, size }),
    [renderer, image, view],
  );
  return (
    <SkiaDrawing
      draw={drawSide}
      accessibilityLabel={`${study.name}. ${describeView(analysis, viewSettings, view)}`}
      style={style}
    />
  );
}
