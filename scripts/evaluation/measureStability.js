// Measures how far the scores move when an image is mirrored or resized.
import sharp from 'sharp';

import { roundFraction } from '../../src/analysis/composition/math';
import { GUIDE_TYPES } from '../../src/constants/identifiers';
import { detectCandidates, scoreGuides } from './examples';
import { decodeAnalysisInput } from './imageSets';

const MAX_SCORE_CHANGE = 0.1;

const VARIANTS = {
  mirrored: (image) => image.flop(),
  'half size': async (image) => image.resize(Math.round((await image.metadata()).width / 2)),
};

/** Returns one table row per variant. `examples` is the result of `loadImageSet`. */
export async function measureStability(renderer, examples, models) {
  const rows = {};
  for (const [variantName, createVariant] of Object.entries(VARIANTS)) {
    const changes = [];
    for (const { filePath, candidates } of examples) {
      const variant = await createVariant(sharp(filePath));
      const { grid } = decodeAnalysisInput(
        renderer,
        await variant.png({ compressionLevel: 1 }).toBuffer(),
      );
      const before = scoreGuides(candidates, models);
      const after = scoreGuides(detectCandidates(grid), models);
      changes.push(...GUIDE_TYPES.map((type) => Math.abs(after[type] - before[type])));
    }
    rows[variantName] = {
      scores: changes.length,
      [`moved over ${MAX_SCORE_CHANGE}`]: changes.filter((change) => change > MAX_SCORE_CHANGE)
        .length,
      'largest move': roundFraction(Math.max(...changes)),
    };
  }
  return rows;
}
