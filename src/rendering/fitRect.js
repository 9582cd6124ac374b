// Letterboxing.

/** Returns the largest rect with the aspect ratio of `size` that is centered inside `bounds`. */
export function fitRect(size, bounds) {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: (bounds.x ?? 0) + (bounds.width - width) / 2,
    y: (bounds.y ?? 0) + (bounds.height - height) / 2,
    width,
    height,
  };
}
