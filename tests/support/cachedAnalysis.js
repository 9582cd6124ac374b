// A `jest.mock` replacement for analyzeImage.js, for tests that import the same image many times.
const actual = jest.requireActual('../../src/analysis/analyzeImage');

const analysesByInput = new Map();

export const { ANALYSIS_VERSION } = actual;

/** The real analysis, run once per distinct input. */
export async function analyzeImage(input, options) {
  const key = String(input.grid.pixels);
  if (!analysesByInput.has(key)) {
    analysesByInput.set(key, await actual.analyzeImage(input, options));
  }
  return analysesByInput.get(key);
}
