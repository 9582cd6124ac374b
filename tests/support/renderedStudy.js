// Analyzes a bitmap with the app's own code and reads back what the renderer draws of it.
import { analyzeImage } from '../../src/analysis/analyzeImage';
import { createView } from '../../src/rendering/createView';
import { drawStudyView } from '../../src/rendering/drawStudyView';
import { createImageFromPixels, readPixels } from '../../src/rendering/pixels';
import { renderToImage } from '../../src/rendering/renderToImage';
import { readAnalysisInput } from '../../src/rendering/samplePixels';
import { getBounds } from '../../src/rendering/sizes';
import { withDisposal } from '../../src/rendering/withDisposal';
import { createBitmap, createGray } from './pixels';

// Composition takes most of an analysis's time, and drawing tests supply its results themselves.
const FLAT_GRID = createBitmap(4, 4, () => createGray(128));

/** Returns what `draw(canvas, rect)` draws on a surface of `size`, as a bitmap. */
export function renderBitmap(renderer, { width, height }, draw) {
  const size = { width, height };
  return withDisposal((track) => {
    const image = track(renderToImage(renderer, size, (canvas) => draw(canvas, getBounds(size))));
    return { ...size, pixels: readPixels(renderer, image, size) };
  });
}

/**
 * Resolves with an opened study of `bitmap`, without guides or rings unless `analysisOverrides` has
 * them. Its `renderView(viewSettings, { size, bandSource })` returns a bitmap of that view.
 */
export async function createRenderedStudy(renderer, bitmap, analysisOverrides) {
  const image = createImageFromPixels(renderer, bitmap);
  const { samplePixels } = readAnalysisInput(renderer, image);
  const analysis = {
    ...(await analyzeImage({ samplePixels, grid: FLAT_GRID })),
    ...analysisOverrides,
  };

  function renderView(viewSettings, { size = bitmap, bandSource } = {}) {
    const view = createView(analysis, viewSettings, { bandSource });
    return renderBitmap(renderer, size, (canvas, rect) =>
      drawStudyView(renderer, canvas, { image, view, rect }),
    );
  }

  const study = { name: 'Test study', width: bitmap.width, height: bitmap.height };
  return { study, image, analysis, renderView };
}

/** A composition match of one straight line between normalized points. */
export function createLineGuide(guideType, score, linePoints, focalPoints = []) {
  const lines = [{ role: 'primary', points: linePoints }];
  return { guideType, score, geometry: { lines, points: focalPoints } };
}
