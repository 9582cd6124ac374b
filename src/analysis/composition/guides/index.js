// The detector of each guide. It takes the features and returns candidates (see matchGuide.js).
import { detectCentered } from './centered';
import { detectDiagonal } from './diagonal';
import { detectFraming } from './framing';
import { detectGoldenRatio } from './goldenRatio';
import { detectLeadingLines } from './leadingLines';
import { detectLShape } from './lShape';
import { detectRuleOfThirds } from './ruleOfThirds';
import { detectSCurve } from './sCurve';
import { detectSymmetry } from './symmetry';
import { detectTriangle } from './triangle';

export const DETECTORS = {
  ruleOfThirds: detectRuleOfThirds,
  goldenRatio: detectGoldenRatio,
  symmetry: detectSymmetry,
  triangle: detectTriangle,
  leadingLines: detectLeadingLines,
  framing: detectFraming,
  sCurve: detectSCurve,
  diagonal: detectDiagonal,
  centered: detectCentered,
  lShape: detectLShape,
};
