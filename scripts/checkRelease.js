// Checks the native projects and both release bundles, in a temporary directory.
// Usage: npm run check-release [-- --no-bytecode]
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './release/checkBundles';
import { checkNativeProjects } from './release/checkNativeProjects';

async function checkRelease() {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'underpaint-release-'));
  try {
    await checkNativeProjects(temporaryDirectory);
    console.log('Native projects: permissions, backup exclusion and orientations are as expected.');

    // The Hermes compiler for Linux is an x64 binary.
    const canCompile = process.platform !== 'linux' || process.arch === 'x64';
    const hasBytecode = canCompile && !process.argv.includes('--no-bytecode');
    const sizes = await checkBundles(path.join(temporaryDirectory, 'export'), { hasBytecode });
    console.log(
      `Bundles (${hasBytecode ? 'Hermes bytecode' : 'JavaScript'}): no dev/ file inside.`,
    );
    console.table(sizes);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

checkRelease().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
