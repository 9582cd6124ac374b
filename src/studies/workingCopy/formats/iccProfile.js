// Recognizes an sRGB ICC profile (ICC.1:2022) by its primaries and tone curve, not by its name.
import { readAscii, readUnsigned } from '../byteReader';

const TAG_COUNT_OFFSET = 128;
const TAG_ENTRY_LENGTH = 12;
const TOLERANCE = 0.005;

// The sRGB primaries in XYZ, adapted to D50.
const SRGB_PRIMARIES = {
  rXYZ: [0.4361, 0.2225, 0.0139],
  gXYZ: [0.3851, 0.7169, 0.0971],
  bXYZ: [0.1431, 0.0606, 0.7141],
};
const SRGB_EXPONENT = 2.4;

function findTagOffset(profile, signature) {
  const tableOffset = TAG_COUNT_OFFSET + 4;
  const tableLength = readUnsigned(profile, TAG_COUNT_OFFSET, 4) * TAG_ENTRY_LENGTH;
  const endOffset = Math.min(profile.length, tableOffset + tableLength);
  for (let offset = tableOffset; offset < endOffset; offset += TAG_ENTRY_LENGTH) {
    if (readAscii(profile, offset, 4) === signature) return readUnsigned(profile, offset + 4, 4);
  }
  return profile.length;
}

function isFixedPointNear(profile, offset, expectedValue) {
  return Math.abs(readUnsigned(profile, offset, 4) / 65_536 - expectedValue) < TOLERANCE;
}

function hasSrgbPrimaries(profile) {
  return Object.entries(SRGB_PRIMARIES).every(([signature, coordinates]) => {
    const offset = findTagOffset(profile, signature) + 8;
    return coordinates.every((value, index) =>
      isFixedPointNear(profile, offset + 4 * index, value),
    );
  });
}

/** A parametric curve is compared by its exponent, and a sampled one at its middle sample. */
function hasSrgbToneCurve(profile) {
  const offset = findTagOffset(profile, 'gTRC');
  const isParametric = readAscii(profile, offset, 4) === 'para';
  if (isParametric) return isFixedPointNear(profile, offset + 12, SRGB_EXPONENT);

  const sampleCount = readUnsigned(profile, offset + 8, 4);
  if (sampleCount < 3) return false;
  const sampleIndex = Math.floor(sampleCount / 2);
  const sample = readUnsigned(profile, offset + 12 + 2 * sampleIndex, 2) / 65_535;
  const expectedSample = ((sampleIndex / (sampleCount - 1) + 0.055) / 1.055) ** SRGB_EXPONENT;
  return Math.abs(sample - expectedSample) < TOLERANCE;
}

export function isSrgbProfile(profile) {
  return hasSrgbPrimaries(profile) && hasSrgbToneCurve(profile);
}
