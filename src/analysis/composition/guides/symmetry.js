// Symmetry: the picture mirrors itself across a horizontal or a vertical axis.
import { createHorizontalLine, createVerticalLine } from '../geometry';
import { computeRamp } from '../math';

/** Keeps the axes at which the gradients match at least as well as at both neighbors. */
function selectLocalMaxima(axes) {
  return axes.filter(({ gradientMatch }, i) =>
    [axes[i - 1], axes[i + 1]].every((other) => !other || gradientMatch >= other.gradientMatch),
  );
}

function createReflectionCandidate(axis, layout, bestVerticalMatch) {
  const { position, gradientMatch, gradientPeak, slantMatch, hueMatch } = axis;
  return {
    model: 'reflection',
    // A picture that mirrors both ways shows the axis that matches clearly better.
    alignment: computeRamp(bestVerticalMatch - gradientMatch, 0.35, 0.05),
    evidence: { gradientPeak, slantMatch, hueMatch, edgeAmount: Math.log(layout.edgeTotal) },
    counterEvidence: {
      offCenter: Math.abs(position - 0.5),
      loneObject: layout.loneObject,
      bendPerContour: layout.bendPerContour,
    },
    shape: { primary: [createHorizontalLine(position)] },
  };
}

function createBilateralCandidate(axis, layout) {
  const { position, gradientMatch, gradientPeak, slantMatch, slantPeak } = axis;
  return {
    model: 'bilateral',
    evidence: {
      gradientMatch,
      gradientPeak,
      exactMatch: computeRamp(gradientMatch, 0.6, 0.9),
      slantMatch,
      slantPeak,
    },
    counterEvidence: {
      offCenter: Math.abs(position - 0.5),
      lowerFan: layout.lowerFan,
      loneObject: layout.loneObject,
    },
    shape: { primary: [createVerticalLine(position)] },
  };
}

export function detectSymmetry({ horizontalAxes, verticalAxes, layout }) {
  const bestVerticalMatch = Math.max(...verticalAxes.map(({ gradientMatch }) => gradientMatch));
  return [
    ...selectLocalMaxima(horizontalAxes).map((axis) =>
      createReflectionCandidate(axis, layout, bestVerticalMatch),
    ),
    ...selectLocalMaxima(verticalAxes).map((axis) => createBilateralCandidate(axis, layout)),
  ];
}
