// Shows the still life through the app's own view shaders.
import { analyzeTemperature } from '../../analysis/analyzeTemperature';
import { buildLightnessHistogram } from '../../analysis/values/buildLightnessHistogram';
import { convertPixelsToLab } from '../../color/convertPixelsToLab';
import { createView } from '../createView';
import { downscaleImage } from '../downscaleImage';
import { drawStudyView } from '../drawStudyView';
import { readPixels } from '../pixels';
import { renderToImage } from '../renderToImage';
import { getBounds, getLongEdge, limitLongEdge, scaleToLongEdge } from '../sizes';
import { withDisposal } from '../withDisposal';
import { createStillLife } from './createStillLife';
import { drawScene } from './drawScene';

// The scene is rasterized on the CPU, so its size is capped; the sample only has to place two
// thresholds.
const RASTER_SCALE = 2;
const MAX_RASTER_EDGE = 720;
const SAMPLE_EDGE = 48;

/** The part of an analysis that the Original, Values, Temperature and Saturation views read. */
function analyzeTones(pixels) {
  const labPixels = convertPixelsToLab(pixels);
  return {
    ...analyzeTemperature(labPixels),
    lightnessHistogram: buildLightnessHistogram(pixels, labPixels.lightness),
    palette: [],
  };
}

/** Draws each of `panels`, which are `{ mode, rect, cornerRadius }` with rects of one size. */
export function drawStillLifeViews(renderer, canvas, panels) {
  const [{ rect: panelSize }] = panels;
  const rasterEdge = Math.min(MAX_RASTER_EDGE, RASTER_SCALE * getLongEdge(panelSize));
  const size = scaleToLongEdge(panelSize, rasterEdge);
  const sampleSize = limitLongEdge(size, SAMPLE_EDGE);

  withDisposal((track) => {
    const image = track(
      renderToImage(renderer, size, (sceneCanvas) =>
        drawScene(renderer, sceneCanvas, { scene: createStillLife(), rect: getBounds(size) }),
      ),
    );
    const sample = track(downscaleImage(renderer, image, sampleSize));
    const analysis = analyzeTones(readPixels(renderer, sample, sampleSize));

    for (const { mode, rect, cornerRadius = 0 } of panels) {
      const view = createView(analysis, { mode, thresholdMethod: 'natural' });
      const outline = { rect, rx: cornerRadius, ry: cornerRadius };
      canvas.save();
      canvas.clipRRect(outline, renderer.skia.ClipOp.Intersect, true);
      drawStudyView(renderer, canvas, { image, view, rect });
      canvas.restore();
    }
  });
}
