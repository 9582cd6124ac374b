// Centered: one subject in the middle stands out from both sides.
import { measureCentroid } from '../features/findSubjects';
import { createHorizontalLine, createVerticalLine } from '../geometry';
import { computeGaussian, computeLogRatio, computeMean, computeRamp } from '../math';

// A subject counts fully within the second distance of the middle, and not beyond the first.
const OFFSET_RANGE = [0.14, 0.07];
// Plain horizontal bands have no subject, and stay below this kernel-weighted ΔE.
const MIN_CONTRAST = 0.1;
const CENTER = { x: 0.5, y: 0.5 };
const CENTER_KERNEL = { width: 0.15, height: 0.25 };

export function detectCentered(features) {
  const { centralSubject, coarse, marginContrast, chords, readers, layout } = features;
  const { saliency, detail, horizontal, lightness, b } = readers;
  // Sky is light and blue.
  const readSkyColor = (top, bottom) => lightness(0, top, 1, bottom) - b(0, top, 1, bottom);
  const { x, y } = centralSubject;
  const centerContrast = measureCentroid(marginContrast, coarse, CENTER, CENTER_KERNEL).mass;
  const sideSaliency = Math.max(saliency(0, 0, 0.3, 1), saliency(0.7, 0, 1, 1));
  const sideDetail = Math.max(detail(0, 0, 0.2, 1), detail(0.8, 0, 1, 1));
  return [
    {
      model: 'centered',
      alignment:
        computeRamp(Math.abs(x - 0.5), ...OFFSET_RANGE) *
        computeRamp(centerContrast, 0, MIN_CONTRAST),
      evidence: {
        colorOverMargins: Math.log((centerContrast + 0.05) / (computeMean(marginContrast) + 0.2)),
        saliencyOverSides: computeLogRatio(saliency(x - 0.12, 0, x + 0.12, 1), sideSaliency, 0.05),
        detailOverSides: computeLogRatio(detail(0.3, 0.2, 0.7, 0.8), sideDetail, 0.05),
        middleHeight: computeGaussian(y - 0.5, 0.15),
        colorContrast: Math.log(centerContrast + 0.05),
        levelGround: Math.sqrt(Math.max(0, horizontal(0, 0.67, 1, 1)) / layout.edgeTotal),
      },
      counterEvidence: {
        straightLines: layout.straightLines,
        reflection: layout.reflection,
        lean: layout.lean,
        openSky: (readSkyColor(0, 0.25) - readSkyColor(0.4, 1)) / 30,
        massBorder: Math.sqrt(Math.max(...chords.map(({ support }) => support))),
        busyTop: computeLogRatio(detail(0, 0, 1, 0.2), detail(0, 0, 1, 1), 0.3),
        centerGlow: layout.centerGlow,
        busyness: layout.busyness,
      },
      shape: {
        primary: [createVerticalLine(x)],
        secondary: [createHorizontalLine(y)],
        points: [centralSubject],
      },
    },
  ];
}
