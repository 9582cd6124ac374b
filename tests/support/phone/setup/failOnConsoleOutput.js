// Fails a test that logs a warning or an error. A test that expects one spies on the method.
import { format } from 'node:util';

// @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks.
const ALLOWED_MESSAGE = /dependencies should only be used on the web/i;

export function failOnConsoleOutput() {
  const errors = [];

  for (const methodName of ['warn', 'error']) {
    console[methodName] = (...values) => {
      const message = format(...values);
      if (ALLOWED_MESSAGE.test(message)) return;
      errors.push(new Error(`Unexpected console.${methodName}: ${message}`));
    };
  }

  afterEach(() => {
    const [firstError] = errors.splice(0);
    if (firstError) throw firstError;
  });
}
