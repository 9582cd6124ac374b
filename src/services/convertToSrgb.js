// Color conversion for native Skia, whose default surfaces and `readPixels` ignore profiles.
import * as skia from '@shopify/react-native-skia';

import { readPixels } from '../rendering/pixels';
import { withDisposal } from '../rendering/withDisposal';

const { Skia } = skia;

// Linear Display P3 to linear sRGB (both D65), as a 4x5 RGBA color matrix.
// prettier-ignore
const LINEAR_P3_TO_SRGB = [
   1.224940, -0.224940, 0,        0, 0,
  -0.042057,  1.042057, 0,        0, 0,
  -0.019638, -0.078636, 1.098274, 0, 0,
   0,         0,        0,        1, 0,
];

/** Display P3 is the only color-managed surface on offer: drawing on it converts any profile. */
function convertToDisplayP3(image, track) {
  const [width, height] = [image.width(), image.height()];
  const surface = Skia.Surface.MakeOffscreen(width, height, { colorSpace: 'display-p3' });
  if (!surface) throw new Error(`MakeOffscreen returned null for ${width}x${height}`);
  const canvas = track(surface).getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.drawImage(image, 0, 0);
  surface.flush();
  const p3Image = track(track(surface.makeImageSnapshot()).makeNonTextureImage());

  // iOS drops the GPU work of a backgrounded app, which leaves the surface transparent.
  const alpha = readPixels({ skia }, p3Image, { width: 1, height: 1 })[3];
  if (alpha !== 255) throw new Error(`Display P3 surface has alpha ${alpha}, expected 255`);
  return p3Image;
}

/** Display P3 and sRGB share one transfer function, so only the matrix changes the color. */
function createP3ToSrgbPaint(track) {
  const { ColorFilter } = Skia;
  const filters = [
    ColorFilter.MakeSRGBToLinearGamma(),
    ColorFilter.MakeMatrix(LINEAR_P3_TO_SRGB),
    ColorFilter.MakeLinearToSRGBGamma(),
  ].map(track);
  const paint = track(Skia.Paint());
  paint.setColorFilter(
    filters.reduce((inner, outer) => track(ColorFilter.MakeCompose(outer, inner))),
  );
  return paint;
}

/** Draws `image`, in any color space, on an unmanaged `canvas` as sRGB values over white. */
export function convertToSrgb(image, canvas) {
  withDisposal((track) => {
    const p3Image = convertToDisplayP3(image, track);
    canvas.drawImage(p3Image, 0, 0, createP3ToSrgbPaint(track));
  });
}
