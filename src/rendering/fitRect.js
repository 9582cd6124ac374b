// Scales a size into bounds, keeping its aspect ratio and centering it.

function centerRect(size, bounds, chooseScale) {
  const scale = chooseScale(bounds.width / size.width, bounds.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: (bounds.x ?? 0) + (bounds.width - width) / 2,
    y: (bounds.y ?? 0) + (bounds.height - height) / 2,
    width,
    height,
  };
}

/** Returns the largest such rect that lies inside `bounds`. */
export function fitRect(size, bounds) {
  return centerRect(size, bounds, Math.min);
}

/** Returns the smallest such rect that covers `bounds`. */
export function coverRect(size, bounds) {
  return centerRect(size, bounds, Math.max);
}
