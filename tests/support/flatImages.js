// Source images of one flat color, in any format and profile that sharp encodes.
import sharp from 'sharp';

/** Returns a sharp pipeline of one flat `[r, g, b]` or `[r, g, b, alpha from 0 to 1]` color. */
export function createFlatImage([r, g, b, alpha], { width = 16, height = 16 } = {}) {
  const channels = alpha === undefined ? 3 : 4;
  return sharp({ create: { width, height, channels, background: { r, g, b, alpha } } });
}
