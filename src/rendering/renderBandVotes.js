// Counts, for Simplify, how much of each point's neighborhood lies in each value band.
//
// Simplify gives a point the band that is most common around it. Thresholding a blurred image would
// instead invent a halo of the middle bands wherever light meets dark. The votes are counted on the
// CPU in a small image of fixed size, so the shapes are the same at every output size; only the
// choice of the winner runs at the output's resolution.
import { resampleImage } from './downscaleImage';
import { createEffectShader, createImageShader, fillWithShader } from './paints';
import { createImageFromPixels, readPixels } from './pixels';
import { renderToImage } from './renderToImage';
import { padUniformArray } from './shaders/common';
import { THRESHOLDS_PER_VOTE_IMAGE, VOTE_IMAGE_COUNT } from './shaders/simplify';
import { UNUSED_THRESHOLD } from './shaders/values';
import { getBounds, getImageSize, getMeanSide, scaleSize } from './sizes';
import { withDisposal } from './withDisposal';

const LIGHTNESS_MAP_SIDE = 400;

// The standard deviation of the neighborhood, as a fraction of the image's mean side. The exponent
// gives more of the slider to small neighborhoods, where the picture changes fastest.
const MIN_SIGMA = 0.002;
const MAX_SIGMA = 0.022;
const AMOUNT_EXPONENT = 1.6;

// Up to this amount a pixel's own band still counts, so that fine detail fades out gradually.
const DETAIL_FADE_AMOUNT = 0.15;

// A color matrix clamps its output, so one with this gain per unit of L* is a step function.
const STEP_GAIN = 1000;

// Plain bytes by image: they need no disposal, and are collected with the image.
const lightnessMaps = new WeakMap();

function renderLightnessMap(renderer, image) {
  const imageSize = getImageSize(image);
  const size = scaleSize(imageSize, Math.min(1, LIGHTNESS_MAP_SIDE / getMeanSide(imageSize)));
  return withDisposal((track) => {
    const source = track(createImageShader(renderer, track(resampleImage(renderer, image, size))));
    const shader = track(createEffectShader(renderer, 'lightnessMap', {}, [source]));
    const mapImage = renderToImage(renderer, size, (canvas) =>
      fillWithShader(renderer, canvas, getBounds(size), shader),
    );
    return { ...size, pixels: readPixels(renderer, track(mapImage), size) };
  });
}

function getLightnessMap(renderer, image) {
  if (!lightnessMaps.has(image)) lightnessMaps.set(image, renderLightnessMap(renderer, image));
  return lightnessMaps.get(image);
}

/** Returns a color matrix that sets each channel to 1 where L* reaches that channel's threshold. */
function createThresholdMatrix(thresholds) {
  const colorRows = padUniformArray(thresholds, THRESHOLDS_PER_VOTE_IMAGE, UNUSED_THRESHOLD).map(
    (threshold) => [255, 1, 0, 0, -threshold].map((factor) => STEP_GAIN * factor),
  );
  return [...colorRows.flat(), 0, 0, 0, 1, 0];
}

function renderVoteImage(renderer, { mapImage, thresholds, sigma }) {
  const { BlendMode, Skia, TileMode } = renderer.skia;
  return withDisposal((track) => {
    const colorFilter = track(Skia.ColorFilter.MakeMatrix(createThresholdMatrix(thresholds)));
    const thresholdFilter = track(Skia.ImageFilter.MakeColorFilter(colorFilter, null));
    const blurFilter = Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, thresholdFilter);
    const paint = track(Skia.Paint());
    // The surface is new, and replacing its pixels is faster than blending with them.
    paint.setBlendMode(BlendMode.Src);
    paint.setImageFilter(track(blurFilter));
    return renderToImage(renderer, getImageSize(mapImage), (canvas) =>
      canvas.drawImage(mapImage, 0, 0, paint),
    );
  });
}

/**
 * Returns `{ voteShaders, uniforms }` for the effect 'simplifiedBands'; `track` takes ownership of
 * the shaders. `view` needs at least one threshold.
 */
export function renderBandVotes(renderer, { image, view }, track) {
  const { Skia } = renderer.skia;
  const { simplifyAmount } = view;
  const map = getLightnessMap(renderer, image);
  const mapImage = track(createImageFromPixels(renderer, map));
  const sigmaFraction = MIN_SIGMA + (MAX_SIGMA - MIN_SIGMA) * simplifyAmount ** AMOUNT_EXPONENT;
  const sigma = sigmaFraction * getMeanSide(map);

  const voteShaders = Array.from({ length: VOTE_IMAGE_COUNT }, (_, index) => {
    const start = index * THRESHOLDS_PER_VOTE_IMAGE;
    const thresholds = view.thresholds.slice(start, start + THRESHOLDS_PER_VOTE_IMAGE);
    if (thresholds.length === 0) return track(Skia.Shader.MakeColor(Skia.Color('black')));
    const voteImage = track(renderVoteImage(renderer, { mapImage, thresholds, sigma }));
    return track(createImageShader(renderer, voteImage));
  });
  return {
    voteShaders,
    uniforms: {
      voteScale: [map.width / image.width(), map.height / image.height()],
      ownVoteWeight: Math.max(0, 1 - simplifyAmount / DETAIL_FADE_AMOUNT),
    },
  };
}
