// One compared study in its view, fitted whole into the box that `style` gives it.
import { useCallback } from 'react';
import { SkiaDrawing } from '../../../components/SkiaDrawing';
import { useStore } from '../../../hooks/useStore';
import { drawStudyView } from '../../../rendering/drawStudyView';
import { fitRect } from '../../../rendering/fitRect';
import { describeView } from '../../../studies/describeView';

export function SideDrawing({ side: { study, analysis, image, viewSettings, view }, style }) {
  const { renderer } = useStore();
  const drawSide = useCallback(
    (canvas, size) => drawStudyView(renderer, canvas, { image, view, rect: fitRect(study, size) }),
    [renderer, image, view, study],
  );
  return (
    <SkiaDrawing
      draw={drawSide}
      accessibilityLabel={`${study.name}. ${describeView(analysis, viewSettings, view)}`}
      style={style}
    />
  );
}
