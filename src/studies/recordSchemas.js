// The shapes of the stored JSON records. docs/storage.md describes each field.
import { z } from 'zod/v3';

import {
  GUIDE_TYPES,
  HARMONY_TYPES,
  MODES,
  THRESHOLD_METHODS,
  VALUE_KEYS,
} from '../constants/identifiers';
import { MAX_VALUE_STEPS, MIN_VALUE_STEPS } from '../constants/limits';

export const FORMAT_VERSION = 1;

const dateTimeSchema = z.string().datetime();
const pixelCountSchema = z.number().int().positive();
// Relative to the document directory, and unable to leave it.
const relativePathSchema = z.string().regex(/^([\w-]+\/)+\w+\.\w+$/);

const isAscending = (values) => values.every((value, i) => i === 0 || value >= values[i - 1]);
const thresholdsSchema = z.array(z.number().min(0).max(100)).refine(isAscending);

const summarySchema = z.object({
  analysisVersion: z.number().int(),
  palette: z.array(z.object({ hex: z.string(), weight: z.number(), pigmentId: z.string() })),
  harmonyType: z.enum(HARMONY_TYPES),
  valueKey: z.enum(VALUE_KEYS),
  temperatureFractions: z.object({ warm: z.number(), neutral: z.number(), cool: z.number() }),
  guideTypes: z.array(z.enum(GUIDE_TYPES)),
});

export const studySchema = z
  .object({
    id: z.string(),
    name: z.string().min(1),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
    imagePath: relativePathSchema,
    thumbPath: relativePathSchema,
    width: pixelCountSchema,
    height: pixelCountSchema,
    source: z.enum(['camera', 'library']),
    status: z.enum(['analysing', 'ready', 'failed']),
    customThresholds: z.record(z.string(), thresholdsSchema),
    summary: z.nullable(summarySchema),
  })
  .refine((study) => study.status !== 'ready' || study.summary !== null);

/** The fields that the Analysis record adds to the result of `analyzeImage`. */
export const analysisMetadataSchema = z.object({
  studyId: z.string(),
  computedAt: dateTimeSchema,
  valueMapPath: relativePathSchema,
  temperatureMapPath: relativePathSchema,
  saturationMapPath: relativePathSchema,
});

export const entitlementSchema = z.object({
  premium: z.boolean(),
  purchaseToken: z.string(),
  verifiedAt: dateTimeSchema,
});

export const prefsSchema = z.object({
  lastMode: z.enum(MODES),
  valueSteps: z.number().int().min(MIN_VALUE_STEPS).max(MAX_VALUE_STEPS),
  tinted: z.boolean(),
  thresholdMethod: z.enum(THRESHOLD_METHODS),
});
