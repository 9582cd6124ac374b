// Finds a subject or a horizon on the lines of a proportional grid: thirds or the golden section.
import { createHorizontalLine, createVerticalLine } from '../geometry';
import { computeLogRatio, computeRamp } from '../math';

const SUBJECT_HALF_WIDTH = 0.12;
// Uniform saliency gives a mass of about 0.17.
const SUBJECT_MASS_RANGE = [0.14, 0.21];
const MAX_CROSSING_DISTANCE = 0.07;
// A horizon counts fully within the second distance of a line, and not at all beyond the first.
const HORIZON_DISTANCE_RANGE = [0.04, 0.008];

const getBorderDistance = (coordinate) => Math.min(coordinate, 1 - coordinate);
const getNearestLine = (coordinate, division) => (coordinate < 0.5 ? division : 1 - division);

/** Draws all four lines, and emphasizes the vertical one at `x` and the horizontal one at `y`. */
function createGridShape(division, { x, y }) {
  const shape = { primary: [], secondary: [] };
  const positions = [division, 1 - division];
  for (const position of positions) {
    shape[position === x ? 'primary' : 'secondary'].push(createVerticalLine(position));
  }
  for (const position of positions) {
    shape[position === y ? 'primary' : 'secondary'].push(createHorizontalLine(position));
  }
  return shape;
}

function createSubjectCandidate(
  { readers, massTriangle, layout },
  subject,
  { division, subjectRange },
) {
  const { saliency, detail } = readers;
  const { x, y } = subject;
  const readColumn = (center, halfWidth) => saliency(center - halfWidth, 0, center + halfWidth, 1);
  const column = readColumn(x, SUBJECT_HALF_WIDTH);
  const borderDetail = x < 0.5 ? detail(0, 0, 0.1, 1) : detail(0.9, 0, 1, 1);
  const [outerZero, outerFull, innerFull, innerZero] = subjectRange;
  const distance = getBorderDistance(x);
  const lineY = getNearestLine(y, division);
  const lines = {
    x: getNearestLine(x, division),
    y: Math.abs(y - lineY) < MAX_CROSSING_DISTANCE ? lineY : null,
  };
  return {
    model: 'subjectOnLine',
    alignment:
      computeRamp(distance, outerZero, outerFull) *
      computeRamp(distance, innerZero, innerFull) *
      computeRamp(subject.mass, ...SUBJECT_MASS_RANGE),
    evidence: {
      subjectMass: Math.log(subject.mass),
      overOtherSide: computeLogRatio(column, readColumn(1 - x, SUBJECT_HALF_WIDTH), 0.05),
      overInnerSide: computeLogRatio(column, readColumn(x < 0.5 ? x + 0.22 : x - 0.22, 0.06), 0.05),
      figureContrast: massTriangle.contrast,
      clearOfBorder: Math.log(saliency(0.2, 0.1, 0.8, 0.9)),
    },
    counterEvidence: {
      // A subject that is only a patch of texture, without a mass of its own.
      textureOnly: computeLogRatio(
        detail(x - 0.1, y - 0.15, x + 0.1, y + 0.15),
        borderDetail,
        0.05,
      ),
      reflection: layout.reflection,
      lean: layout.lean,
      verticalShare: layout.verticalShare,
    },
    shape: { ...createGridShape(division, lines), points: [subject] },
  };
}

function createHorizonCandidate({ layout }, { y, coverage }, { division }) {
  const lineY = getNearestLine(y, division);
  return {
    model: 'horizonOnLine',
    alignment:
      computeRamp(Math.abs(y - lineY), ...HORIZON_DISTANCE_RANGE) * computeRamp(coverage, 0.1, 0.5),
    evidence: {
      coverage,
      horizontalShare: layout.horizontalShare,
    },
    counterEvidence: { busyness: layout.busyness, reflection: layout.reflection },
    shape: createGridShape(division, { x: null, y: lineY }),
  };
}

/**
 * `grid.division` is the distance of the lines from the border. `grid.subjectRange` lists the four
 * distances at which a subject starts to count, counts fully, starts to fade and stops counting.
 */
export function detectDivisions(features, grid) {
  return [
    ...features.sideSubjects.map((subject) => createSubjectCandidate(features, subject, grid)),
    ...features.horizons
      .map((horizon) => createHorizonCandidate(features, horizon, grid))
      .filter(({ alignment }) => alignment > 0),
  ];
}
