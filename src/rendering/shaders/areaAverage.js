// A box filter with exact coverage, for cells of up to five source pixels each way.

// One bilinear sample between two neighboring pixels returns their weighted mean, so the loops
// step over pairs of pixels.
export const AREA_AVERAGE_SKSL = `
uniform shader source;
uniform float2 cellSize;

// Returns where to sample the pixel pair at pairStart, and its length inside [start, end].
float2 measurePair(float pairStart, float start, float end) {
  float2 pixelStarts = pairStart + float2(0, 1);
  float2 coverage = saturate(min(pixelStarts + 1.0, end) - max(pixelStarts, start));
  float weight = coverage.x + coverage.y;
  return float2(pairStart + 0.5 + coverage.y / max(weight, 1e-6), weight);
}

half4 main(float2 position) {
  float2 start = floor(position) * cellSize;
  float2 end = start + cellSize;
  float4 sum = float4(0);
  float weightSum = 0;
  for (float y = 0; y < 6; y += 2) {
    float2 row = measurePair(floor(start.y) + y, start.y, end.y);
    if (row.y == 0) break;
    for (float x = 0; x < 6; x += 2) {
      float2 column = measurePair(floor(start.x) + x, start.x, end.x);
      if (column.y == 0) break;
      sum += column.y * row.y * source.eval(float2(column.x, row.x));
      weightSum += column.y * row.y;
    }
  }
  return half4(sum / weightSum);
}
`;
