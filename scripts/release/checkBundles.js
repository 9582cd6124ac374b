// Exports the release bundles, and checks from their source maps what they contain.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|scripts|tests)\/|^\/src\/.*\.test\.js$/;

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function sumKilobytes(outputDirectory, relativePaths) {
  const fileStats = await Promise.all(
    relativePaths.map((relativePath) => stat(path.join(outputDirectory, relativePath))),
  );
  return Math.round(fileStats.reduce((sum, { size }) => sum + size, 0) / 1000);
}

/** A JavaScript bundle has an index map, with one section per module. */
function listSources(sourceMap) {
  return sourceMap.sources ?? sourceMap.sections.flatMap(({ map }) => listSources(map));
}

async function checkBundle(outputDirectory, { bundle, assets }) {
  const sources = listSources(await readJson(path.join(outputDirectory, `${bundle}.map`)));
  // Guards the next assertion against a change in how source maps spell their paths.
  assert.ok(sources.includes('/src/App.js'), `The source map of ${bundle} lacks /src/App.js`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `${bundle} contains ${developmentSources.join(', ')}`);

  const assetPaths = new Set(assets.map((asset) => asset.path));
  return {
    bundleKilobytes: await sumKilobytes(outputDirectory, [bundle]),
    assetKilobytes: await sumKilobytes(outputDirectory, [...assetPaths]),
    moduleCount: sources.length,
  };
}

/** Returns the sizes by platform. */
export async function checkBundles(outputDirectory, { hasBytecode }) {
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(hasBytecode ? [] : ['--no-bytecode']),
  ]);
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const sizes = {};
  for (const platform of PLATFORMS) {
    sizes[platform] = await checkBundle(outputDirectory, fileMetadata[platform]);
  }
  return sizes;
}
