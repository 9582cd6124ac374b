// Refits the guides' weights on labelled images: npm run fit-guides -- <directory>...
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { fitWithFolds } from './evaluation/fitWithFolds';
import { loadImageSet } from './evaluation/imageSets';
import { loadNodeRenderer } from './skia/loadNodeRenderer';

function writeJson(relativePath, value) {
  const filePath = path.join(__dirname, relativePath);
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
  console.log(`Wrote ${path.relative(process.cwd(), filePath)}`);
}

async function fitGuides(directories) {
  const renderer = await loadNodeRenderer();
  const { models, foldModels } = fitWithFolds(
    directories.map((directory) => loadImageSet(renderer, directory)),
  );
  writeJson('../src/analysis/composition/guideWeights.json', models);
  writeJson('evaluation/foldWeights.json', foldModels);
}

const directories = process.argv.slice(2);
if (directories.length === 0) {
  console.error('Usage: npm run fit-guides -- <directory>...');
  process.exitCode = 2;
} else {
  fitGuides(directories);
}
