// Builds the shader of a view, in the image's pixel coordinates.
import { MAX_PALETTE_COLOR_COUNT, MAX_VALUE_STEPS } from '../constants/limits';
import { createEffectShader, createImageShader } from './paints';
import { renderBandVotes } from './renderBandVotes';
import { convertHexToUnitRgb, padUniformArray } from './shaders/common';
import { UNUSED_LAB } from './shaders/highlight';
import { UNUSED_THRESHOLD } from './shaders/values';

const BLACK = [0, 0, 0];
const WHITE = [1, 1, 1];

// The grays that everything but the selection is compressed to, far from the selection's own value.
const LIGHT_DIMMED_RANGE = [0.74, 0.94];
const DARK_DIMMED_RANGE = [0.07, 0.27];

function createBandShader(renderer, { view, source, votes }, bandColors) {
  const uniforms = {
    thresholds: padUniformArray(view.thresholds, MAX_VALUE_STEPS - 1, UNUSED_THRESHOLD),
    bandColors: padUniformArray(bandColors, MAX_VALUE_STEPS, BLACK),
  };
  if (!votes) return createEffectShader(renderer, 'bands', uniforms, [source]);
  const children = [source, ...votes.voteShaders];
  return createEffectShader(
    renderer,
    'simplifiedBands',
    { ...uniforms, ...votes.uniforms },
    children,
  );
}

function createModeShader(renderer, inputs) {
  const { view, source } = inputs;
  if (view.effectName === 'bands') {
    const bandColors = view.bands.map((band) => convertHexToUnitRgb(band.hex));
    return createBandShader(renderer, inputs, bandColors);
  }
  return createEffectShader(renderer, view.effectName, view.relativeTemperature, [source]);
}

function createMaskShader(renderer, inputs) {
  const { view, source } = inputs;
  const { kind, index: selectedIndex } = view.highlight;
  if (kind === 'band') {
    const bandColors = view.bands.map((_, index) => (index === selectedIndex ? WHITE : BLACK));
    return createBandShader(renderer, inputs, bandColors);
  }
  const paletteLabs = padUniformArray(view.paletteLabs, MAX_PALETTE_COLOR_COUNT, UNUSED_LAB);
  return createEffectShader(renderer, 'paletteMask', { paletteLabs, selectedIndex }, [source]);
}

/** Returns the shader of `view`; `track` takes ownership of it and of its parts. */
export function createViewShader(renderer, { image, view }, track) {
  const source = track(createImageShader(renderer, image, { hasMipmaps: true }));
  const isSimplified = view.simplifyAmount > 0 && view.thresholds.length > 0;
  const votes = isSimplified ? renderBandVotes(renderer, { image, view }, track) : null;
  const inputs = { view, source, votes };
  const modeShader = view.effectName ? track(createModeShader(renderer, inputs)) : source;
  if (!view.highlight) return modeShader;

  const dimmedRange = view.highlight.isDark ? LIGHT_DIMMED_RANGE : DARK_DIMMED_RANGE;
  const mask = track(createMaskShader(renderer, inputs));
  return track(createEffectShader(renderer, 'highlight', { dimmedRange }, [modeShader, mask]));
}
