// Filters over maps: row-major Float32Arrays with the `width` and `height` of a pyramid level.
// On Hermes a typed array's `length` costs about four element reads, so no hot loop tests it.

/** Averages 2×2 blocks. `width` and `height` are even. */
export function halveMap(map, { width, height }) {
  const halved = new Float32Array((width * height) / 4);
  let target = 0;
  for (let y = 0; y < height; y += 2) {
    for (let i = y * width, end = i + width; i < end; i += 2) {
      halved[target++] = (map[i] + map[i + 1] + map[i + width] + map[i + width + 1]) / 4;
    }
  }
  return halved;
}

/** Applies the 3×3 binomial filter, repeating the border pixels. */
export function blurMap(map, { width, height }) {
  const blurred = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    const above = y > 0 ? -width : 0;
    const below = y < height - 1 ? width : 0;
    const last = (y + 1) * width - 1;
    let i = y * width;
    let current = map[i + above] + 2 * map[i] + map[i + below];
    let previous = current;
    while (i < last) {
      const right = i + 1;
      const next = map[right + above] + 2 * map[right] + map[right + below];
      blurred[i] = (previous + 2 * current + next) / 16;
      previous = current;
      current = next;
      i = right;
    }
    blurred[last] = (previous + 3 * current) / 16;
  }
  return blurred;
}

/** Returns the Scharr derivatives per pixel. They are 0 on the border. */
export function computeGradient(map, { width, height }) {
  const gradientX = new Float32Array(width * height);
  const gradientY = new Float32Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    // The 3×3 window slides along the row, so each step reads only its right column.
    const start = y * width;
    let upperLeft = map[start - width];
    let left = map[start];
    let lowerLeft = map[start + width];
    let upper = map[start + 1 - width];
    let center = map[start + 1];
    let lower = map[start + 1 + width];
    for (let i = start + 1, end = start + width - 1; i < end;) {
      const next = i + 1;
      const upperRight = map[next - width];
      const right = map[next];
      const lowerRight = map[next + width];
      const falling = lowerRight - upperLeft;
      const rising = upperRight - lowerLeft;
      gradientX[i] = (3 * (falling + rising) + 10 * (right - left)) / 32;
      gradientY[i] = (3 * (falling - rising) + 10 * (lower - upper)) / 32;
      upperLeft = upper;
      left = center;
      lowerLeft = lower;
      upper = upperRight;
      center = right;
      lower = lowerRight;
      i = next;
    }
  }
  return { gradientX, gradientY };
}

/** Returns the summed-area table of `map`, with one more row and column than the level. */
export function createSumTable(map, { width, height }) {
  const stride = width + 1;
  const table = new Float64Array(stride * (height + 1));
  for (let y = 0; y < height; y++) {
    let rowSum = 0;
    let target = (y + 1) * stride + 1;
    for (let i = y * width, end = i + width; i < end; i++, target++) {
      rowSum += map[i];
      table[target] = table[target - stride] + rowSum;
    }
  }
  return table;
}

/**
 * Returns `getMean(left, top, right, bottom)`, the mean of `map` over a rectangle in 0-1
 * coordinates. The rectangle is clipped to the image and snapped to pixels; an empty one gives 0.
 */
export function createMeanReader(map, level) {
  const { width, height } = level;
  const table = createSumTable(map, level);
  const stride = width + 1;
  // Ties round toward the center, so that a mirrored rectangle covers mirrored pixels.
  const scaleX = width - 0.002;
  return (left, top, right, bottom) => {
    const startX = left > 0 ? (left * scaleX + 0.501) | 0 : 0;
    const startY = top > 0 ? (top * height + 0.5) | 0 : 0;
    const endX = right < 1 ? (right * scaleX + 0.501) | 0 : width;
    const endY = bottom < 1 ? (bottom * height + 0.5) | 0 : height;
    if (endX <= startX || endY <= startY) return 0;
    const upper = startY * stride;
    const lower = endY * stride;
    const sum =
      table[lower + endX] - table[lower + startX] - table[upper + endX] + table[upper + startX];
    return sum / ((endX - startX) * (endY - startY));
  };
}

/** Returns the mean of the square of `2 * radius + 1` pixels around each pixel. */
export function averageWindows(map, level, radius) {
  const { width, height } = level;
  const table = createSumTable(map, level);
  const means = new Float32Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    const startY = Math.max(0, y - radius);
    const endY = Math.min(height, y + radius + 1);
    const upper = startY * (width + 1);
    const lower = endY * (width + 1);
    for (let x = 0; x < width; x++, i++) {
      const startX = x > radius ? x - radius : 0;
      const endX = x + radius < width ? x + radius + 1 : width;
      const sum =
        table[lower + endX] - table[lower + startX] - table[upper + endX] + table[upper + startX];
      means[i] = sum / ((endX - startX) * (endY - startY));
    }
  }
  return means;
}

export function transposeMap(map, { width, height }) {
  const transposed = new Float32Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) transposed[x * height + y] = map[i];
  }
  return transposed;
}

/** Returns each pixel's difference from the median of its row. */
export function subtractRowMedians(map, { width }) {
  const differences = new Float32Array(map.length);
  for (let start = 0; start < map.length; start += width) {
    const sorted = map.slice(start, start + width).sort();
    const median = (sorted[width >> 1] + sorted[(width - 1) >> 1]) / 2;
    for (let i = start; i < start + width; i++) differences[i] = map[i] - median;
  }
  return differences;
}
