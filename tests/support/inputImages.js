// Image files for the picker, drawn from SVG. Each function resolves with the file's bytes.
import sharp from 'sharp';

const DEFAULT_OPTIONS = { width: 160, height: 120, format: 'png' };

/** `shapes` is SVG markup in a 100×100 box, which is stretched to `width` × `height`. */
export function drawShapes(shapes, options) {
  const { width, height, format } = { ...DEFAULT_OPTIONS, ...options };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 100 100" preserveAspectRatio="none">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().toFormat(format).toBuffer();
}

/** Vertical stripes of equal width, from the left. */
export function drawStripes(hexColors, options) {
  const stripes = hexColors.map(
    (hex, index) => `<rect x="${(100 * index) / hexColors.length}" width="100" height="100"
      fill="${hex}" shape-rendering="crispEdges"/>`,
  );
  return drawShapes(stripes.join(''), options);
}

/** A horizontal gradient through evenly spaced colors, from the left. */
export function drawGradient(hexColors, options) {
  const stops = hexColors.map(
    (hex, index) => `<stop offset="${index / (hexColors.length - 1)}" stop-color="${hex}"/>`,
  );
  return drawShapes(
    `<linearGradient id="fill">${stops.join('')}</linearGradient>
    <rect width="100" height="100" fill="url(#fill)"/>`,
    options,
  );
}

/** Warm and cool areas, a full range of values, and a subject on a third. */
export function drawLandscape(options) {
  return drawShapes(
    `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#3F78B5"/><stop offset="1" stop-color="#D6E6EE"/>
    </linearGradient>
    <linearGradient id="field" x2="0" y2="1">
      <stop stop-color="#C98A2E"/><stop offset="1" stop-color="#5B3314"/>
    </linearGradient>
    <rect width="100" height="67" fill="url(#sky)"/>
    <rect y="66.7" width="100" height="34" fill="url(#field)"/>
    <rect x="65" y="40" width="3" height="32" fill="#1B140E"/>
    <ellipse cx="66.7" cy="33.3" rx="11" ry="17" fill="#16301F"/>`,
    options,
  );
}

/** Rises steadily in lightness through saturated hues, so that every value band has a color. */
export function drawSunset(options) {
  return drawGradient(['#1B1464', '#B5302A', '#F5D33C'], options);
}
