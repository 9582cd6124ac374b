// The three small map files of an analysis, which serve as previews of the modes.
import { MAP_EDGE, MAX_VALUE_STEPS } from '../constants/limits';
import { createView } from './createView';
import { resampleImage } from './downscaleImage';
import { drawStudyView } from './drawStudyView';
import { renderToBytes } from './renderToBytes';
import { getBounds, getImageSize, limitLongEdge } from './sizes';
import { withDisposal } from './withDisposal';

/** Returns `{ value, temperature, saturation }`, each the bytes of a PNG file. */
export function renderMaps(renderer, image, analysis) {
  const size = limitLongEdge(getImageSize(image), MAP_EDGE);
  return withDisposal((track) => {
    const smallImage = track(resampleImage(renderer, image, size));
    const renderMap = (viewSettings) =>
      renderToBytes(renderer, { ...size, format: 'png' }, (canvas) =>
        drawStudyView(renderer, canvas, {
          image: smallImage,
          view: createView(analysis, viewSettings),
          rect: getBounds(size),
        }),
      );
    return {
      value: renderMap({ mode: 'values', valueSteps: MAX_VALUE_STEPS }),
      temperature: renderMap({ mode: 'temperature' }),
      saturation: renderMap({ mode: 'saturation' }),
    };
  });
}
