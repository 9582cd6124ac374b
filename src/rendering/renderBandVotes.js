// Simplify gives each point the band that is most common around it. Thresholding a blurred image
// would instead invent a halo of the middle bands wherever light meets dark.
//
// The votes are counted on the CPU in a small image of fixed size, which makes the shapes the same
// at every output size. Only the choice of the winner runs at the output's resolution.
import { createEffectShader, createImageShader, fillWithShader } from './paints';
import { createImageFromPixels, readPixels } from './pixels';
import { renderToImage } from './renderToImage';
import { padUniformArray } from './shaders/common';
import { THRESHOLDS_PER_VOTE_IMAGE } from './shaders/simplify';
import { UNUSED_THRESHOLD } from './shaders/values';
import { getBounds, getImageSize } from './sizes';
import { withDisposal } from './withDisposal';

const MAP_PIXEL_COUNT = 400 ** 2;

// The standard deviation of the neighborhood, as a fraction of the image's mean side.
const MIN_SIGMA = 0.002;
const MAX_SIGMA = 0.022;

// Up to this amount a pixel's own band still counts, so that fine detail fades out gradually.
const DETAIL_FADE_AMOUNT = 0.12;

// Plain bytes by image: they need no disposal, and go when the image does.
const lightnessMaps = new WeakMap();

function renderLightnessMap(renderer, image) {
  const imageSize = getImageSize(image);
  const scale = Math.min(1, Math.sqrt(MAP_PIXEL_COUNT / (imageSize.width * imageSize.height)));
  const size = {
    width: Math.ceil(imageSize.width * scale),
    height: Math.ceil(imageSize.height * scale),
  };
  return withDisposal((track) => {
    const source = track(createImageShader(renderer, image, { hasMipmaps: true }));
    const shader = track(createEffectShader(renderer, 'lightnessMap', {}, [source]));
    const map = renderToImage(renderer, size, (canvas) => {
      canvas.scale(size.width / imageSize.width, size.height / imageSize.height);
      fillWithShader(renderer, canvas, getBounds(imageSize), shader);
    });
    return { ...size, pixels: readPixels(renderer, track(map), size) };
  });
}

function getLightnessMap(renderer, image) {
  if (!lightnessMaps.has(image)) lightnessMaps.set(image, renderLightnessMap(renderer, image));
  return lightnessMaps.get(image);
}

function renderVoteImage(renderer, { mapShader, size, thresholds, sigma }) {
  const { Skia, TileMode } = renderer.skia;
  return withDisposal((track) => {
    const uniforms = {
      thresholds: padUniformArray(thresholds, THRESHOLDS_PER_VOTE_IMAGE, UNUSED_THRESHOLD),
    };
    const paint = track(Skia.Paint());
    paint.setShader(track(createEffectShader(renderer, 'thresholdMasks', uniforms, [mapShader])));
    paint.setImageFilter(track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)));
    return renderToImage(renderer, size, (canvas) => canvas.drawRect(getBounds(size), paint));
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
  const mapShader = track(createImageShader(renderer, track(createImageFromPixels(renderer, map))));
  const sigma =
    (MIN_SIGMA + (MAX_SIGMA - MIN_SIGMA) * simplifyAmount ** 1.3) *
    Math.sqrt(map.width * map.height);

  const voteShaders = [0, 1, 2].map((index) => {
    const start = index * THRESHOLDS_PER_VOTE_IMAGE;
    const thresholds = view.thresholds.slice(start, start + THRESHOLDS_PER_VOTE_IMAGE);
    if (thresholds.length === 0) return track(Skia.Shader.MakeColor(Skia.Color('black')));
    const voteImage = track(renderVoteImage(renderer, { mapShader, size: map, thresholds, sigma }));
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
