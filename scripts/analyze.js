// Prints one JSON line of analysis results per image file: npm run -s analyze -- <file>...
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getErrorMessage } from '../src/content/errorMessages';
import { createRenderer } from '../src/rendering/createRenderer';
import { StudyError } from '../src/studies/StudyError';
import { analyzeFile } from './node/analyzeFile';
import { createNodeFiles } from './node/nodeFiles';
import { createNodeServices } from './node/nodeServices';

function describeError(error) {
  return error instanceof StudyError ? getErrorMessage(error).title : error.message;
}

async function printAnalyses(filePaths) {
  const cacheDirectory = await mkdtemp(path.join(tmpdir(), 'underpaint-analyze-'));
  try {
    const services = await createNodeServices({ files: createNodeFiles(cacheDirectory) });
    const fontBytes = await services.readFontBytes();
    const context = { services, renderer: createRenderer({ skia: services.skia, fontBytes }) };
    for (const filePath of filePaths) {
      const record = await analyzeFile(context, filePath).catch((error) => ({
        filePath,
        error: describeError(error),
      }));
      console.log(JSON.stringify(record));
    }
  } finally {
    await rm(cacheDirectory, { recursive: true, force: true });
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s analyze -- <file>...');
  process.exitCode = 2;
} else {
  printAnalyses(filePaths);
}
