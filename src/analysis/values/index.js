// Value bands for any number of steps, derived from the stored L* histogram.
export { findThresholds } from './findThresholds';
export { getHistogramBars } from './getHistogramBars';
export { measureBands } from './measureBands';
