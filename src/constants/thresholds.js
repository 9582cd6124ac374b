// Thresholds that the JavaScript analysis and the shaders share. Hues are CIE LCh degrees.

/** A color with less LCh chroma than this counts as gray. */
export const NEUTRAL_CHROMA = 8;

/** Warm is above `WARM_HUE_START`, through 0°, up to and including `WARM_HUE_END`. */
export const WARM_HUE_START = 330;
export const WARM_HUE_END = 90;

/** Cool includes both ends. */
export const COOL_HUE_START = 150;
export const COOL_HUE_END = 300;

/** Relative temperature measures warmth as the projection of (a*, b*) onto this hue. */
export const WARMTH_AXIS_HUE = 50;

export const TEMPERATURE_OVERLAY_OPACITY = 0.5;

/** The chroma at the top of the saturation ramp, the same for every image. */
export const FULL_SCALE_CHROMA = 80;

/** A composition guide is shown from this score up. */
export const MIN_GUIDE_SCORE = 0.5;

/** A color is muted below `MODERATE_CHROMA`, and vivid from `VIVID_CHROMA` up. */
export const MODERATE_CHROMA = 20;
export const VIVID_CHROMA = 45;
