// Holds CIEDE2000 to the 34 pairs of Sharma, Wu and Dalal.
import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { calculateDeltaE } from './calculateDeltaE';

const PAIRS = parse(
  readFileSync(require.resolve('../../tests/fixtures/color/ciede2000Pairs.csv')),
  {
    columns: true,
    cast: true,
  },
);

test.each(PAIRS)('pair $pair differs by $deltaE2000 in both directions', (pair) => {
  const firstLab = [pair.L1, pair.a1, pair.b1];
  const secondLab = [pair.L2, pair.a2, pair.b2];
  expect(calculateDeltaE(firstLab, secondLab)).toBeCloseTo(pair.deltaE2000, 4);
  expect(calculateDeltaE(secondLab, firstLab)).toBeCloseTo(pair.deltaE2000, 4);
});
