// Symmetry: the picture mirrors itself across a horizontal or a vertical axis.
import { createHorizontalLine, createVerticalLine } from '../geometry';

/** Keeps the axes at which the gradients match at least as well as at both neighbors. */
function selectLocalMaxima(axes) {
  return axes.filter(({ gradientMatch }, i) =>
    [axes[i - 1], axes[i + 1]].every((other) => !other || gradientMatch >= other.gradientMatch),
  );
}

function createReflectionCandidate({ position, gradientPeak, slantMatch, hueMatch }, layout) {
  return {
    model: 'reflection',
    evidence: { gradientPeak, slantMatch, hueMatch, edgeAmount: Math.log(layout.edgeTotal) },
    counterEvidence: {
      offCenter: Math.abs(position - 0.5),
      straightLines: layout.straightLines,
      sideImbalance: layout.sideImbalance,
    },
    shape: { primary: [createHorizontalLine(position)] },
  };
}

function createBilateralCandidate({ position, gradientMatch, gradientPeak, slantPeak }, layout) {
  return {
    model: 'bilateral',
    evidence: { gradientMatch, gradientPeak, slantPeak },
    counterEvidence: { offCenter: Math.abs(position - 0.5), lopsidedness: layout.lopsidedness },
    shape: { primary: [createVerticalLine(position)] },
  };
}

export function detectSymmetry({ horizontalAxes, verticalAxes, layout }) {
  return [
    ...selectLocalMaxima(horizontalAxes).map((axis) => createReflectionCandidate(axis, layout)),
    ...selectLocalMaxima(verticalAxes).map((axis) => createBilateralCandidate(axis, layout)),
  ];
}
