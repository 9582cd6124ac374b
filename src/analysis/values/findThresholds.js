// Finds the L* thresholds that divide a histogram into value bands at the smallest total cost.

function calculatePrefixSums(values) {
  const sums = [0];
  values.forEach((value, index) => sums.push(sums[index] + value));
  return sums;
}

// Each factory returns the cost of one band that holds the bins [start, end).
const COST_FACTORIES = {
  // The sum of squared areas is smallest when the areas are as equal as the tones allow.
  equalAreas({ pixelCounts }) {
    const countSums = calculatePrefixSums(pixelCounts);
    return (start, end) => {
      const pixelCount = countSums[end] - countSums[start];
      return pixelCount * pixelCount;
    };
  },

  // The band's sum of squared deviations, less its sum of squares, whose total is constant.
  natural({ pixelCounts, meanLightnesses }) {
    const countSums = calculatePrefixSums(pixelCounts);
    const lightnessSums = calculatePrefixSums(
      pixelCounts.map((pixelCount, index) => pixelCount * meanLightnesses[index]),
    );
    return (start, end) => {
      const lightnessSum = lightnessSums[end] - lightnessSums[start];
      return -(lightnessSum * lightnessSum) / (countSums[end] - countSums[start]);
    };
  },
};

/**
 * One row of the dynamic program. `previousCosts[end]` is the smallest cost of the bins [0, end) in
 * `bandCount - 1` bands; the result has the same for `bandCount`, and the start of the last band.
 * Both costs satisfy the quadrangle inequality, so the best start never decreases as `end` grows,
 * and divide and conquer finds the exact minimum in O(n log n).
 */
function addBand(previousCosts, bandCount, calculateCost) {
  const binCount = previousCosts.length - 1;
  const costs = new Array(binCount + 1).fill(Infinity);
  const starts = new Array(binCount + 1).fill(0);

  function solveRange(minEnd, maxEnd, minStart, maxStart) {
    const end = (minEnd + maxEnd) >> 1;
    let bestCost = Infinity;
    let bestStart = minStart;
    for (let start = minStart; start <= maxStart && start < end; start++) {
      const cost = previousCosts[start] + calculateCost(start, end);
      if (cost < bestCost) {
        bestCost = cost;
        bestStart = start;
      }
    }
    costs[end] = bestCost;
    starts[end] = bestStart;
    if (minEnd < end) solveRange(minEnd, end - 1, minStart, bestStart);
    if (end < maxEnd) solveRange(end + 1, maxEnd, bestStart, maxStart);
  }

  solveRange(bandCount, binCount, bandCount - 1, binCount - 1);
  return { costs, starts };
}

/**
 * Returns `stepCount - 1` ascending L* values, or fewer for an image with fewer tones. An L* at or
 * above a threshold belongs to the upper band. `method` is one of THRESHOLD_METHODS.
 */
export function findThresholds(lightnessHistogram, stepCount, method) {
  const calculateCost = COST_FACTORIES[method](lightnessHistogram);
  const binCount = lightnessHistogram.pixelCounts.length;

  let costs = [Infinity, ...lightnessHistogram.pixelCounts.map((_, i) => calculateCost(0, i + 1))];
  const startRows = [];
  for (let bandCount = 2; bandCount <= Math.min(stepCount, binCount); bandCount++) {
    const row = addBand(costs, bandCount, calculateCost);
    costs = row.costs;
    startRows.unshift(row.starts);
  }

  const thresholds = [];
  let end = binCount;
  for (const starts of startRows) {
    end = starts[end];
    thresholds.unshift(lightnessHistogram.boundaries[end - 1]);
  }
  return thresholds;
}
