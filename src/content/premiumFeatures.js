// What the Paywall lists. Icons are Ionicons names.
import { MAX_VALUE_STEPS, MIN_VALUE_STEPS, WORKING_COPY_EDGE } from '../constants/limits';

export const PREMIUM_FEATURES = [
  {
    icon: 'grid-outline',
    title: 'Composition and Contrast',
    detail: 'Its guides and its sharpest edges',
  },
  { icon: 'contrast-outline', title: 'Notan', detail: 'Two values: light against dark' },
  {
    icon: 'layers-outline',
    title: `${MIN_VALUE_STEPS} to ${MAX_VALUE_STEPS} tonal steps`,
    detail: 'With thresholds that you can drag',
  },
  {
    icon: 'color-fill-outline',
    title: 'Tinted value bands',
    detail: 'Each value in its own average color',
  },
  { icon: 'albums-outline', title: 'Unlimited history', detail: 'Keep every study' },
  {
    icon: 'download-outline',
    title: 'Higher-resolution export',
    detail: `Up to ${WORKING_COPY_EDGE} px`,
  },
];
