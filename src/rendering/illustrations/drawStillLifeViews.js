// Shows the still life through the app's own view shaders.
import { analyzeTemperature } from '../../analysis/analyzeTemperature';
import { buildLightnessHistogram } from '../../analysis/values/buildLightnessHistogram';
import { convertPixelsToLab } from '../../color/convertPixelsToLab';
import { createView } from '../createView';
import { drawStudyView } from '../drawStudyView';
import { readPixels } from '../pixels';
import { renderToImage } from '../renderToImage';
import { getBounds, getImageSize, getLongEdge, limitLongEdge, scaleToLongEdge } from '../sizes';
import { withDisposal } from '../withDisposal';
import { createStillLife } from './createStillLife';
import { drawScene } from './drawScene';

// The scene is rasterized on the CPU, so its size is capped; the sample only has to place two
// thresholds.
const RASTER_SCALE = 2;
const MAX_RASTER_EDGE = 720;
const SAMPLE_EDGE = 48;

/** Returns the RGBA bytes of a coarse lattice of the image's pixels. */
function readSample(renderer, image) {
  const imageSize = getImageSize(image);
  const size = limitLongEdge(imageSize, SAMPLE_EDGE);
  const drawReduced = (canvas) => {
    canvas.scale(size.width / imageSize.width, size.height / imageSize.height);
    canvas.drawImage(image, 0, 0);
  };
  return withDisposal((track) =>
    readPixels(renderer, track(renderToImage(renderer, size, drawReduced)), size),
  );
}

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

  withDisposal((track) => {
    const image = track(
      renderToImage(renderer, size, (sceneCanvas) =>
        drawScene(renderer, sceneCanvas, { scene: createStillLife(), rect: getBounds(size) }),
      ),
    );
    const analysis = analyzeTones(readSample(renderer, image));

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
