// Reads a directory of labelled images through the app's own decoder and grid.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeImage } from '../../src/rendering/decodeImage';
import { readAnalysisInput } from '../../src/rendering/samplePixels';
import { withDisposal } from '../../src/rendering/withDisposal';
import { detectCandidates } from './examples';

/**
 * Returns the `{ file, filePath, present, absent }` of each entry of the `images` array in the
 * directory's index.json. `present` and `absent` list guide types; any other is undetermined.
 */
export function readImageIndex(directory) {
  const { images } = JSON.parse(readFileSync(path.join(directory, 'index.json'), 'utf8'));
  return images.map(({ file, present = [], absent = [] }) => ({
    file,
    filePath: path.join(directory, file),
    present,
    absent,
  }));
}

export function decodeAnalysisInput(renderer, bytes) {
  return withDisposal((track) => readAnalysisInput(renderer, track(decodeImage(renderer, bytes))));
}

/** Returns the entries of `readImageIndex`, each with the `candidates` of every guide. */
export function loadImageSet(renderer, directory) {
  return readImageIndex(directory).map((entry) => ({
    ...entry,
    candidates: detectCandidates(decodeAnalysisInput(renderer, readFileSync(entry.filePath)).grid),
  }));
}
