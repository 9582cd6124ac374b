// Rasterizes shapes, given as `(x, y) => boolean` over 0-1 coordinates, into an RGBA grid.

/** Returns a grid whose pixel at (x, y), both in 0-1, has the RGB color `getColor(x, y)`. */
export function paintGrid({ width, height }, getColor) {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels.set(getColor((x + 0.5) / width, (y + 0.5) / height), (y * width + x) * 4);
    }
  }
  return { width, height, pixels };
}

/** Returns a grid with the antialiased shape `isInside` in `foreground` over `background`. */
export function drawGrid(size, isInside, { foreground, background }) {
  const shades = [0, 1, 2].map((coverage) =>
    background.map((value, i) => value + ((foreground[i] - value) * coverage) / 2),
  );
  const offsetX = 0.25 / size.width;
  const offsetY = 0.25 / size.height;
  return paintGrid(
    size,
    (x, y) =>
      shades[isInside(x - offsetX, y + offsetY / 2) + isInside(x + offsetX, y - offsetY / 2)],
  );
}

export function uniteShapes(shapes) {
  return (x, y) => shapes.some((isInside) => isInside(x, y));
}

export function createBox({ left, top, right, bottom }) {
  return (x, y) => x >= left && x <= right && y >= top && y <= bottom;
}

export function createEllipse(center, radiusX, radiusY) {
  return (x, y) => ((x - center.x) / radiusX) ** 2 + ((y - center.y) / radiusY) ** 2 <= 1;
}

export function createConvexPolygon(vertices) {
  const getSide = (x, y, i) => {
    const [start, end] = [vertices[i], vertices[(i + 1) % vertices.length]];
    return (end.x - start.x) * (y - start.y) > (end.y - start.y) * (x - start.x);
  };
  return (x, y) => vertices.every((_, i) => getSide(x, y, i) === getSide(x, y, 0));
}

/** Returns the distance from (x, y) to the nearest point of `polyline`. */
export function measurePolylineDistance(polyline, x, y) {
  let minimum = Infinity;
  for (let i = 1; i < polyline.length; i++) {
    const start = polyline[i - 1];
    const deltaX = polyline[i].x - start.x;
    const deltaY = polyline[i].y - start.y;
    const along = ((x - start.x) * deltaX + (y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
    const fraction = along > 1 ? 1 : along > 0 ? along : 0;
    const squared = (x - start.x - fraction * deltaX) ** 2 + (y - start.y - fraction * deltaY) ** 2;
    if (squared < minimum) minimum = squared;
  }
  return Math.sqrt(minimum);
}

export function createStroke(polyline, thickness) {
  return (x, y) => measurePolylineDistance(polyline, x, y) <= thickness / 2;
}
