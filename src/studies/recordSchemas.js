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

const dateTime = z.string().datetime();
const pixelCount = z.number().int().positive();
// Relative to the document directory, and unable to leave it.
const relativePath = z.string().regex(/^([\w-]+\/)+\w+\.\w+$/);

const isAscending = (values) => values.every((value, i) => i === 0 || value >= values[i - 1]);
const thresholds = z.array(z.number().min(0).max(100)).refine(isAscending);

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
    createdAt: dateTime,
    updatedAt: dateTime,
    imagePath: relativePath,
    thumbPath: relativePath,
    width: pixelCount,
    height: pixelCount,
    source: z.enum(['camera', 'library']),
    status: z.enum(['analysing', 'ready', 'failed']),
    customThresholds: z.record(z.string(), thresholds),
    summary: z.nullable(summarySchema),
  })
  .refine((study) => study.status !== 'ready' || study.summary !== null);

/** The fields that the Analysis record adds to the result of `analyzeImage`. */
export const analysisMetadataSchema = z.object({
  studyId: z.string(),
  computedAt: dateTime,
  valueMapPath: relativePath,
  temperatureMapPath: relativePath,
  saturationMapPath: relativePath,
});

export const entitlementSchema = z.object({
  premium: z.boolean(),
  purchaseToken: z.string(),
  verifiedAt: dateTime,
});

export const prefsSchema = z.object({
  lastMode: z.enum(MODES),
  valueSteps: z.number().int().min(MIN_VALUE_STEPS).max(MAX_VALUE_STEPS),
  tinted: z.boolean(),
  thresholdMethod: z.enum(THRESHOLD_METHODS),
});
