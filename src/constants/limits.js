// Sizes and counts. Every `_EDGE` is a long edge in pixels.

export const WORKING_COPY_EDGE = 2048;
export const MAP_EDGE = 128;
export const GRID_EDGE = 256;
export const FREE_EXPORT_EDGE = 1080;
export const MAX_SAMPLE_PIXEL_COUNT = 40_000;

export const MAX_SOURCE_BYTE_COUNT = 200_000_000;
export const MAX_SOURCE_PIXEL_COUNT = 250_000_000;
export const MAX_DECODED_PIXEL_COUNT = 24_000_000;

export const FREE_STUDY_LIMIT = 20;
export const MAX_NAME_LENGTH = 60;

export const MIN_VALUE_STEPS = 2;
export const MAX_VALUE_STEPS = 9;
export const FREE_VALUE_STEPS = 3;
export const NOTAN_VALUE_STEPS = 2;

export const MIN_GRID_DIVISIONS = 2;
export const MAX_GRID_DIVISIONS = 8;

export const MAX_PALETTE_COLOR_COUNT = 6;

export const PRICE_TIMEOUT_MS = 3000;
