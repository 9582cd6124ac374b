// Prints the accuracy of the guides on labelled images: npm run evaluate -- <directory>... [--stability]
import { parseArgs } from 'node:util';

import guideWeights from '../src/analysis/composition/guideWeights.json';
import { computeMean, roundFraction } from '../src/analysis/composition/math';
import { getFoldIndex, scoreGuides } from './evaluation/examples';
import foldWeights from './evaluation/foldWeights.json';
import { loadImageSet } from './evaluation/imageSets';
import { measureStability } from './evaluation/measureStability';
import { countUsefulResults, summarizeGuides } from './evaluation/metrics';
import { loadNodeRenderer } from './skia/loadNodeRenderer';

const METRIC_NAMES = ['auc', 'precision', 'recall', 'f1'];

function printAccuracy(title, examples, getModels) {
  const results = examples.map((example) => ({
    ...example,
    scores: scoreGuides(example.candidates, getModels(example)),
  }));
  const summaries = summarizeGuides(results);
  const averageMetrics = (rows) =>
    Object.fromEntries(
      METRIC_NAMES.map((name) => [name, roundFraction(computeMean(rows.map((row) => row[name])))]),
    );
  const table = Object.fromEntries(
    summaries.map((row) => [
      row.guideType,
      { present: row.presentCount, absent: row.absentCount, ...averageMetrics([row]) },
    ]),
  );
  console.log(`\n${title}`);
  console.table({ ...table, mean: averageMetrics(summaries) });
  console.log(`One to four guides on ${countUsefulResults(results)} of ${results.length} images.`);
}

async function evaluateDirectories(directories, { stability }) {
  const renderer = await loadNodeRenderer();
  for (const directory of directories) {
    const examples = loadImageSet(renderer, directory);
    printAccuracy(
      `${directory}: cross-validated (each image scored by weights fitted without its fold)`,
      examples,
      ({ file }) => foldWeights[getFoldIndex(file)],
    );
    printAccuracy(
      `${directory}: the app's weights (optimistic for images in the fit)`,
      examples,
      () => guideWeights,
    );
    if (stability) console.table(await measureStability(renderer, examples, guideWeights));
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { stability: { type: 'boolean' } },
});
if (positionals.length === 0) {
  console.error('Usage: npm run evaluate -- <directory>... [--stability]');
  process.exitCode = 2;
} else {
  evaluateDirectories(positionals, values);
}
