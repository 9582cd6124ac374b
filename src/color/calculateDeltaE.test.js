// Holds CIEDE2000 to the 34 pairs of Sharma, Wu and Dalal.
import { readColorFixture } from '../../tests/support/readColorFixture';
import { calculateDeltaE } from './calculateDeltaE';

const PAIRS = readColorFixture('ciede2000Pairs.csv');

test.each(PAIRS)('pair $pair differs by $deltaE2000 in both directions', (pair) => {
  const firstLab = [pair.L1, pair.a1, pair.b1];
  const secondLab = [pair.L2, pair.a2, pair.b2];
  expect(calculateDeltaE(firstLab, secondLab)).toBeCloseTo(pair.deltaE2000, 4);
  expect(calculateDeltaE(secondLab, firstLab)).toBeCloseTo(pair.deltaE2000, 4);
});
