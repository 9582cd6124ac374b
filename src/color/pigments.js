// Looks up entries of the bundled pigment table, by id or by color.
import PIGMENTS from '../content/pigments.json';
import { calculateDeltaE } from './calculateDeltaE';

const PIGMENTS_BY_ID = new Map(PIGMENTS.map((pigment) => [pigment.id, pigment]));

// CIEDE2000 divides the L* difference by at most this, and its other terms only add.
const MAX_LIGHTNESS_DIVISOR = 1.75;

const MAX_CLOSE_DELTA_E = 4;
const MAX_NEAR_DELTA_E = 8;

/** Returns `{ id, name, hex, lab, colorIndex }`. */
export function getPigment(id) {
  const pigment = PIGMENTS_BY_ID.get(id);
  if (!pigment) throw new RangeError(`No pigment has the id "${id}"`);
  return pigment;
}

/** Returns `{ pigmentId, deltaE }` for the pigment with the smallest CIEDE2000 difference. */
export function findNearestPigment(lab) {
  let nearest = { pigmentId: null, deltaE: Infinity };
  for (const pigment of PIGMENTS) {
    const minDeltaE = Math.abs(pigment.lab[0] - lab[0]) / MAX_LIGHTNESS_DIVISOR;
    if (minDeltaE >= nearest.deltaE) continue;
    const deltaE = calculateDeltaE(lab, pigment.lab);
    if (deltaE < nearest.deltaE) nearest = { pigmentId: pigment.id, deltaE };
  }
  return nearest;
}

export function describePigmentMatch(deltaE) {
  if (deltaE <= MAX_CLOSE_DELTA_E) return 'close match';
  return deltaE <= MAX_NEAR_DELTA_E ? 'near match' : 'loose match';
}
