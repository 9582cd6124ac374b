// Fits the logistic models of all guides: the best candidate of a guide should predict its label.
import { calculateMeanAndDeviation, sumValues } from '../../src/analysis/arithmetic';
import { computeSigmoid } from '../../src/analysis/composition/matchGuide';
import { computeMean } from '../../src/analysis/composition/math';

// The L2 penalty pulls the weights of a model's standardized measures toward this fraction of their
// mean. Every measure is signed to be evidence, so equal weights are a better prior than zero.
const POOLING_FRACTION = 0.9;
const REGULARIZATION = 15;
const ITERATION_COUNT = 250;
const INITIAL_STEP_SIZE = 0.15;
const FINAL_SHARPNESS = 8;
const INITIAL_WEIGHT = 0.3;
// Keeps the loss of a label finite for an image without structure, whose alignments are 0.
const MIN_ALIGNMENT = 0.01;

/** Returns each model's measure names and statistics, and its parameters with the bias first. */
function createModels(candidates) {
  const modelNames = [...new Set(candidates.map(({ model }) => model))].sort();
  return new Map(
    modelNames.map((modelName) => {
      const own = candidates.filter(({ model }) => model === modelName);
      const names = Object.keys(own[0].measures);
      const statistics = names.map((name) => {
        const { mean, deviation } = calculateMeanAndDeviation(
          own.map(({ measures }) => measures[name]),
        );
        return { mean, deviation: deviation || 1 };
      });
      const parameters = [-1, ...names.map(() => INITIAL_WEIGHT)];
      const [gradient, meanSquares] = [0, 1].map(() => parameters.map(() => 0));
      return [modelName, { names, statistics, parameters, gradient, meanSquares }];
    }),
  );
}

function standardizeCandidate({ measures, alignment }, model) {
  const values = model.statistics.map(
    ({ mean, deviation }, i) => (measures[model.names[i]] - mean) / deviation,
  );
  return { model, inputs: [1, ...values], alignment: Math.max(MIN_ALIGNMENT, alignment) };
}

/**
 * Adds the gradient of the label's cross-entropy to the models of its candidates. They share it in
 * proportion to `score ** sharpness`, so that every model learns before the best candidate takes all.
 */
function accumulateGradient({ candidates, isPresent, weight, margin }, sharpness) {
  const outputs = candidates.map(({ model, inputs, alignment }) => {
    const logit = inputs.reduce((sum, input, i) => sum + model.parameters[i] * input, -margin);
    const probability = computeSigmoid(logit);
    const score = alignment * probability;
    return { model, inputs, probability, score, share: score ** sharpness + 1e-300 };
  });
  const shareSum = sumValues(outputs.map(({ share }) => share));
  for (const { model, inputs, probability, score, share } of outputs) {
    const slope = isPresent ? probability - 1 : (score * (1 - probability)) / (1 - score + 1e-9);
    inputs.forEach((input, i) => {
      model.gradient[i] += (weight * slope * input * share) / shareSum;
    });
  }
}

/** Takes one RMSProp step, then clips the weights at 0 so that no measure works against its name. */
function updateParameters({ parameters, gradient, meanSquares }, stepSize) {
  const priorWeight = POOLING_FRACTION * computeMean(parameters.slice(1));
  parameters.forEach((value, i) => {
    const slope = gradient[i] + (i > 0 ? REGULARIZATION * (value - priorWeight) : 0);
    meanSquares[i] = 0.95 * meanSquares[i] + 0.05 * slope * slope;
    const updated = value - (stepSize * slope) / (Math.sqrt(meanSquares[i]) + 1);
    parameters[i] = i > 0 ? Math.max(0, updated) : updated;
    gradient[i] = 0;
  });
}

function exportModel({ names, statistics, parameters: [bias, ...standardWeights] }) {
  const roundWeight = (value) => Number(value.toFixed(3));
  const weights = standardWeights.map((weight, i) => roundWeight(weight / statistics[i].deviation));
  return {
    bias: roundWeight(bias - sumValues(weights.map((weight, i) => weight * statistics[i].mean))),
    weights: Object.fromEntries(names.map((name, i) => [name, weights[i]])),
  };
}

/**
 * `labels` is a list of `{ candidates, isPresent, weight, margin }`, one per image and labelled
 * guide. `margin` is subtracted from the logit, so a positive one asks for a higher score.
 * Returns `{ bias, weights }` by model name, the format of guideWeights.json.
 */
export function fitModels(labels) {
  const models = createModels(labels.flatMap(({ candidates }) => candidates));
  const standardLabels = labels
    .filter(({ candidates }) => candidates.length > 0)
    .map((label) => ({
      ...label,
      candidates: label.candidates.map((candidate) =>
        standardizeCandidate(candidate, models.get(candidate.model)),
      ),
    }));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const sharpness = (FINAL_SHARPNESS * iteration) / ITERATION_COUNT;
    standardLabels.forEach((label) => accumulateGradient(label, sharpness));
    const stepSize = INITIAL_STEP_SIZE * (1 - iteration / ITERATION_COUNT) ** 2;
    models.forEach((model) => updateParameters(model, stepSize));
  }
  return Object.fromEntries([...models].map(([name, model]) => [name, exportModel(model)]));
}
