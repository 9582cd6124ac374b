// Words a harmony result: its title, and a sentence about this picture's hues.
import { calculateChroma, convertHexToLab } from '../color/conversions';
import { calculateAngularDistance, calculateRotation } from '../color/paintersWheel';
import { capitalizeText } from '../content/formatText';
import { HARMONY_TEMPLATES } from '../content/harmonySentences';
import { HARMONY_LABELS } from '../content/labels';
import { findMaximumBy, findMinimumBy, sumValues } from './arithmetic';
import { ADJACENT_TYPES, selectMainHues } from './harmony/analyzeHarmony';
import { getPaletteHues, isChromatic } from './harmony/getPaletteHues';
import { nameHues } from './harmony/nameHues';

const MIN_STRONG_FIT = 0.7;
const MAX_NAME_COUNT = 3;

const MIN_SIMILAR_AREA_RATIO = 0.75;
const MIN_OPPOSITE_DISTANCE = 150;
const MIN_NEARLY_OPPOSITE_DISTANCE = 135;

// An accent is a hue of the color cloud that lies this far from every palette hue.
const MIN_ACCENT_DISTANCE = 45;
const MIN_ACCENT_AREA = 0.015;

const getNames = (namedHues) => namedHues.map(({ name }) => name);

function summarizeGroup(hues, patternAngle) {
  const meanRotation =
    sumValues(hues.map((hue) => hue.weight * calculateRotation(patternAngle, hue.angle))) /
    sumValues(hues.map((hue) => hue.weight));
  return {
    name: nameHues(hues)[0].name,
    angle: patternAngle + meanRotation,
    area: sumValues(hues.map((hue) => hue.area)),
  };
}

/** Returns `{ name, angle, area }` for each of `patternAngles` that is the nearest to some hue. */
function groupByPatternAngle(hues, patternAngles) {
  const findPatternAngle = (hue) =>
    findMinimumBy(patternAngles, (angle) => calculateAngularDistance(angle, hue.angle));
  return patternAngles.flatMap((patternAngle) => {
    const members = hues.filter((hue) => findPatternAngle(hue) === patternAngle);
    return members.length > 0 ? [summarizeGroup(members, patternAngle)] : [];
  });
}

function classifyOpposition(distance) {
  if (distance >= MIN_OPPOSITE_DISTANCE) return 'opposite';
  return distance >= MIN_NEARLY_OPPOSITE_DISTANCE ? 'nearlyOpposite' : 'distant';
}

function describePair(groups) {
  const [lead, other] = [...groups].sort((first, second) => second.area - first.area);
  const names = [lead.name, other.name];
  const opposition = classifyOpposition(calculateAngularDistance(lead.angle, other.angle));
  return other.area >= MIN_SIMILAR_AREA_RATIO * lead.area
    ? HARMONY_TEMPLATES.balancedPair(names, opposition)
    : HARMONY_TEMPLATES.unequalPair(names, opposition);
}

function describeContrastingHues(hues, { harmonyType, harmonyFit, harmonyAngles }) {
  const groups = groupByPatternAngle(hues, harmonyAngles);
  const names = getNames(groups);
  if (new Set(names).size === harmonyAngles.length) {
    if (harmonyType === 'complementary') return describePair(groups);
    if (harmonyFit >= MIN_STRONG_FIT) return HARMONY_TEMPLATES[harmonyType](names);
  }
  return HARMONY_TEMPLATES.irregular(getNames(nameHues(hues)));
}

function describeAdjacentHues(hues, harmonyType) {
  if (hues.length === 0) return HARMONY_TEMPLATES.allNeutral();
  const namedHues = nameHues(hues);
  const leadName = findMaximumBy(namedHues, ({ area }) => area).name;
  const otherNames = getNames(namedHues)
    .filter((name) => name !== leadName)
    .slice(0, MAX_NAME_COUNT - 1);
  if (harmonyType === 'analogous') {
    return otherNames.length > 0
      ? HARMONY_TEMPLATES.neighbors(leadName, otherNames)
      : HARMONY_TEMPLATES.shiftingHue(leadName);
  }
  return otherNames.length > 0
    ? HARMONY_TEMPLATES.hueVariations([leadName, ...otherNames])
    : HARMONY_TEMPLATES.onlyHue(leadName);
}

/** Returns the largest named hue of `colorCloud` that is far from all `hues`, or undefined. */
function findAccent(hues, colorCloud) {
  const distantColors = colorCloud
    .filter(({ angle }) =>
      hues.every((hue) => calculateAngularDistance(angle, hue.angle) >= MIN_ACCENT_DISTANCE),
    )
    .map(({ hex, angle, weight }) => {
      const lab = convertHexToLab(hex);
      return { angle, lab, chroma: calculateChroma(lab), area: weight, weight };
    })
    .filter(isChromatic);
  return nameHues(distantColors).find(({ area }) => area >= MIN_ACCENT_AREA);
}

function describeHues(analysis) {
  const { palette, harmonyType, colorCloud } = analysis;
  const hues = getPaletteHues(palette);
  if (!ADJACENT_TYPES.includes(harmonyType)) return describeContrastingHues(hues, analysis);

  const schemeHues = harmonyType === 'monochromatic' ? selectMainHues(hues) : hues;
  const sentence = describeAdjacentHues(schemeHues, harmonyType);
  const accent = findAccent(schemeHues, colorCloud);
  return accent ? `${sentence} ${HARMONY_TEMPLATES.accent(accent.name)}` : sentence;
}

export function describeHarmony(analysis) {
  const label = HARMONY_LABELS[analysis.harmonyType];
  const sentence = describeHues(analysis);
  return {
    title: analysis.harmonyFit >= MIN_STRONG_FIT ? label : `Closest to ${label.toLowerCase()}`,
    sentence: capitalizeText(sentence),
  };
}
