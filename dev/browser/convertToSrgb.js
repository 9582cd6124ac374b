// The `convertToSrgb` service on CanvasKit, whose surfaces are sRGB and convert what they draw.

export function convertToSrgb(image, canvas) {
  canvas.drawImage(image, 0, 0);
}
