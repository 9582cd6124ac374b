// Reads a CSV table of tests/fixtures/color.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** Returns one object for each row, keyed by column name, with numeric cells as numbers. */
export function readColorFixture(fileName) {
  const filePath = require.resolve(`../fixtures/color/${fileName}`);
  return parse(readFileSync(filePath), { columns: true, cast: true });
}
