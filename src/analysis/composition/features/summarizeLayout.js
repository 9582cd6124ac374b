// Measures of the whole image that several detectors use as evidence for or against their guide.
import { calculateMeanAndDeviation, sumValues } from '../../arithmetic';
import { computeLogRatio, computeRamp } from '../math';

// The order of the power mean that stands for the strongest edges.
const PROMINENCE_NORM = 10;

const findHighest = (items, getValue) => Math.max(0, ...items.map(getValue));

/** Returns the CIELAB distance between the mean colors of two `[left, top, right, bottom]`. */
function measureColorStep({ lightness, a, b }, firstBox, secondBox) {
  return Math.hypot(...[lightness, a, b].map((read) => read(...firstBox) - read(...secondBox)));
}

/** Returns the strongest edges' magnitude over the mean: near 1 or below for noise or a ramp. */
function measureEdgeProminence({ magnitude, weight }) {
  const pixelCount = magnitude.length;
  let sum = 0;
  let powerSum = 0;
  for (let i = 0; i < pixelCount; i++) {
    const value = magnitude[i];
    sum += value;
    powerSum += (value * weight[i]) ** PROMINENCE_NORM;
  }
  return (powerSum / pixelCount) ** (1 / PROMINENCE_NORM) / (sum / pixelCount + 0.3);
}

function summarizeEdges({ horizontal, vertical, rising, falling }) {
  const means = [horizontal, vertical, rising, falling].map((read) => read(0, 0, 1, 1));
  const edgeTotal = sumValues(means) + 0.02;
  const [horizontalShare, verticalShare, risingShare, fallingShare] = means.map(
    (mean) => mean / edgeTotal,
  );
  const readOblique = (left, right) => rising(left, 0, right, 1) + falling(left, 0, right, 1);
  return {
    edgeTotal,
    horizontalShare,
    verticalShare,
    // Oblique edges that lean one way, and that gather on one side.
    lean: Math.abs(risingShare - fallingShare),
    lopsidedness: Math.abs(readOblique(0, 0.5) - readOblique(0.5, 1)) / edgeTotal,
  };
}

export function summarizeLayout(features) {
  const { readers, coarse, horizontalAxes, verticalAxes, segments, curves, fineCurves } = features;
  const { lightness, detail, mediumDetail } = readers;
  const lightnessScale = calculateMeanAndDeviation(coarse.lightness).deviation + 2;
  const edgeProminence = measureEdgeProminence(features.mediumEdges);
  const measureSharpness = (...box) => computeLogRatio(detail(...box), mediumDetail(...box), 0.3);
  const sideLightness = Math.max(lightness(0, 0, 0.25, 0.8), lightness(0.75, 0, 1, 0.8));
  const reflection = findHighest(horizontalAxes, (axis) => axis.gradientPeak + axis.slantMatch);
  // A long contour is traced from many seeds, so each trace counts by the inverse of its length.
  const curveEnergy = sumValues(curves.map((curve) => curve.strength ** 2 / curve.contourLength));
  return {
    ...summarizeEdges(readers),
    lightnessScale,
    edgeProminence,
    // High for one outline on an empty ground.
    loneObject: Math.log(edgeProminence + 0.1),
    busyness: Math.log(detail(0, 0, 1, 1) + 0.3),
    sideSharpness: (measureSharpness(0, 0, 0.2, 1) + measureSharpness(0.8, 0, 1, 1)) / 2,
    groundSharpness: measureSharpness(0, 0.6, 1, 1),
    // A shore or a road's edge has a different texture on each side.
    groundTextureStep: Math.abs(
      measureSharpness(0, 0.67, 0.3, 1) - measureSharpness(0.7, 0.67, 1, 1),
    ),
    centerGlow: (lightness(0.3, 0.15, 0.7, 0.8) - sideLightness) / lightnessScale,
    skyStep: Math.log(
      0.05 + measureColorStep(readers, [0, 0, 1, 0.3], [0, 0.55, 1, 1]) / lightnessScale,
    ),
    centralMass: Math.log(features.centralSubject.mass),
    straightLines: Math.log(5 + sumValues(segments.map(({ support }) => support))),
    curvature: curveEnergy ** 0.75,
    bendPerContour: Math.sqrt(
      sumValues(fineCurves.map(({ strength }) => strength)) / (fineCurves.length + 10),
    ),
    lowerFan: features.convergence.lowerFan,
    convergence: features.convergence.strength,
    // Any image reaches about 0.35 by chance.
    reflection: computeRamp(reflection, 0.35, 1.35),
    mirroredSlants: findHighest(verticalAxes, (axis) => axis.slantMatch),
    mirroredSides: findHighest(verticalAxes, (axis) => axis.gradientMatch + axis.slantMatch),
  };
}
