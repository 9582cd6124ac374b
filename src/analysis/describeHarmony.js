// Words a harmony result: its title, and a sentence about this picture's hues.
import { HARMONY_LABELS } from '../content/labels';
import { getPaletteHues } from './harmony/getPaletteHues';
import { nameHue } from './harmony/nameHue';

const MIN_STRONG_FIT = 0.7;

export function describeHarmony({ palette, harmonyType, harmonyFit }) {
  const label = HARMONY_LABELS[harmonyType];
  const names = [...new Set(getPaletteHues(palette).map(nameHue))];
  return {
    title: harmonyFit >= MIN_STRONG_FIT ? label : `Closest to ${label.toLowerCase()}`,
    sentence: names.length ? `Its hues are ${names.join(', ')}.` : 'Its main colors are all grays.',
  };
}
