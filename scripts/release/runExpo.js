// Runs the Expo CLI without a network or a prompt.
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** `variant` is the APP_VARIANT that app.config.js reads. A failure carries the CLI's output. */
export function runExpo(cliArguments, { directory = PROJECT_DIRECTORY, variant = 'release' } = {}) {
  const env = {
    ...process.env,
    APP_VARIANT: variant,
    CI: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const cliPath = require.resolve('expo/bin/cli');
  return promisify(execFile)(process.execPath, [cliPath, ...cliArguments], { cwd: directory, env });
}
