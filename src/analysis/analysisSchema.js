// The shape of the result of analyzeImage, for validating a stored analysis.
import { z } from 'zod/v3';

import { GUIDE_TYPES, HARMONY_TYPES, VALUE_KEYS } from '../constants/identifiers';

const fractionSchema = z.number().min(0).max(1);
const positiveIntegerSchema = z.number().int().positive();
const hexSchema = z.string().regex(/^#[0-9A-F]{6}$/);
const tripleSchema = z.tuple([z.number(), z.number(), z.number()]);
const pointSchema = z.object({ x: z.number(), y: z.number() });

const temperatureFractionsSchema = z.object({
  warm: fractionSchema,
  neutral: fractionSchema,
  cool: fractionSchema,
});

const paletteColorSchema = z.object({
  rank: positiveIntegerSchema,
  hex: hexSchema,
  lab: tripleSchema,
  weight: fractionSchema,
  pigmentId: z.string(),
  deltaE: z.number(),
});

const lightnessHistogramSchema = z
  .object({
    pixelCounts: z.array(positiveIntegerSchema),
    meanLightnesses: z.array(z.number()),
    meanRgbs: z.array(tripleSchema),
    boundaries: z.array(z.number()),
  })
  .refine(
    ({ pixelCounts, meanLightnesses, meanRgbs, boundaries }) =>
      [pixelCounts, meanLightnesses, meanRgbs].every(
        (column) => column.length === boundaries.length + 1,
      ),
    'Each histogram column must have boundaries.length + 1 entries',
  );

const compositionMatchSchema = z.object({
  guideType: z.enum(GUIDE_TYPES),
  score: fractionSchema,
  geometry: z.object({
    lines: z.array(
      z.object({ points: z.array(pointSchema), role: z.enum(['primary', 'secondary']) }),
    ),
    points: z.array(pointSchema),
  }),
});

const contrastRegionSchema = z.object({
  rank: positiveIntegerSchema,
  cx: fractionSchema,
  cy: fractionSchema,
  radius: z.number(),
  strength: fractionSchema,
});

export const analysisSchema = z.object({
  version: z.number().int(),
  meanRgb: tripleSchema,
  palette: z.array(paletteColorSchema).min(1),
  harmonyType: z.enum(HARMONY_TYPES),
  harmonyFit: fractionSchema,
  harmonyAngles: z.array(z.number()),
  colorCloud: z.array(
    z.object({ hex: hexSchema, angle: z.number(), radius: fractionSchema, weight: fractionSchema }),
  ),
  lightnessHistogram: lightnessHistogramSchema,
  meanLightness: z.number(),
  lightnessDeviation: z.number(),
  valueKey: z.enum(VALUE_KEYS),
  temperatureFractions: temperatureFractionsSchema,
  relativeTemperature: z.object({
    meanWarmth: z.number(),
    neutralMargin: z.number(),
    fractions: temperatureFractionsSchema,
  }),
  meanChroma: z.number(),
  saturationFractions: z.object({
    muted: fractionSchema,
    moderate: fractionSchema,
    vivid: fractionSchema,
  }),
  compositionMatches: z.array(compositionMatchSchema),
  contrastRegions: z.array(contrastRegionSchema),
});
