// The shapes of the stored JSON records. docs/storage.md describes each field.
import * as z from 'zod/mini';

import {
  GUIDE_TYPES,
  HARMONY_TYPES,
  MODES,
  THRESHOLD_METHODS,
  VALUE_KEYS,
} from '../constants/identifiers';
import { MAX_VALUE_STEPS, MIN_VALUE_STEPS } from '../constants/limits';

export const FORMAT_VERSION = 1;

const dateTime = z.iso.datetime();
const pixelCount = z.int().check(z.positive());
// Relative to the document directory, and unable to leave it.
const relativePath = z.string().check(z.regex(/^([\w-]+\/)+\w+\.\w+$/));

const isAscending = (values) => values.every((value, i) => i === 0 || value >= values[i - 1]);
const thresholds = z.array(z.number().check(z.gte(0), z.lte(100))).check(z.refine(isAscending));

const summarySchema = z.object({
  analysisVersion: z.int(),
  palette: z.array(z.object({ hex: z.string(), weight: z.number(), pigmentId: z.string() })),
  harmonyType: z.enum(HARMONY_TYPES),
  valueKey: z.enum(VALUE_KEYS),
  temperatureFractions: z.object({ warm: z.number(), neutral: z.number(), cool: z.number() }),
  guideTypes: z.array(z.enum(GUIDE_TYPES)),
});

export const studySchema = z
  .object({
    id: z.string(),
    name: z.string().check(z.minLength(1)),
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
  .check(z.refine((study) => study.status !== 'ready' || study.summary !== null));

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
  valueSteps: z.int().check(z.gte(MIN_VALUE_STEPS), z.lte(MAX_VALUE_STEPS)),
  tinted: z.boolean(),
  thresholdMethod: z.enum(THRESHOLD_METHODS),
});
