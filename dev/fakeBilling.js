// A stand-in for the app stores' billing, with switches for tests and the dev panel.

export const BILLING_BEHAVIORS = ['succeed', 'cancel', 'fail', 'hang'];

const PRICE = '€7.99';
const PURCHASE_TOKEN = 'fake-purchase-token';

function createBillingError(code) {
  return Object.assign(new Error(`The fake store rejected the request as ${code}.`), { code });
}

/** Calls made during 'hang' stay pending, and settle by the next behavior that is set. */
export function createFakeBilling() {
  let behavior = 'succeed';
  let isOwned = false;
  const pendingResolvers = [];

  async function waitForStore() {
    while (behavior === 'hang') await new Promise((resolve) => pendingResolvers.push(resolve));
  }

  return {
    async getPrice() {
      await waitForStore();
      return behavior === 'fail' ? null : PRICE;
    },

    async purchase() {
      await waitForStore();
      if (behavior === 'fail') throw createBillingError('unavailable');
      if (behavior === 'cancel') throw createBillingError('cancelled');
      isOwned = true;
      return { token: PURCHASE_TOKEN };
    },

    async restore() {
      await waitForStore();
      if (behavior === 'fail') throw createBillingError('unavailable');
      return isOwned ? PURCHASE_TOKEN : null;
    },

    getBehavior: () => behavior,

    setBehavior(nextBehavior) {
      if (!BILLING_BEHAVIORS.includes(nextBehavior)) {
        throw new RangeError(`behavior must be one of ${BILLING_BEHAVIORS}; got ${nextBehavior}.`);
      }
      behavior = nextBehavior;
      pendingResolvers.splice(0).forEach((resolve) => resolve());
    },

    getOwned: () => isOwned,

    setOwned(nextIsOwned) {
      isOwned = nextIsOwned;
    },
  };
}
