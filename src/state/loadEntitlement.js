// Whether Premium is unlocked, and the store calls that unlock it.
import { observable } from '@legendapp/state';

import { PRICE_TIMEOUT_MS } from '../constants/limits';
import { entitlementSchema } from '../studies/recordSchemas';
import { StudyError } from '../studies/StudyError';
import { loadAppRecord } from './loadAppRecord';

/** Rejects with code 'cancelled' or 'unavailable', whatever the adapter threw. */
async function sendBillingRequest(sendRequest) {
  try {
    return await sendRequest();
  } catch (cause) {
    const code = cause?.code === 'cancelled' ? 'cancelled' : 'unavailable';
    throw new StudyError(code, `The store request ended as ${code}.`, { cause });
  }
}

/**
 * A purchase or restore has no timeout: whenever the store grants it, it applies. If only the write
 * fails, it rejects with `noSpace` and Premium stays unlocked for this run.
 */
export async function loadEntitlement({ files, billing }) {
  const { record, saveRecord } = await loadAppRecord(files, 'entitlement.json', entitlementSchema);
  const isPremium$ = observable(record?.premium ?? false);

  async function grantPremium(purchaseToken) {
    isPremium$.set(true);
    await saveRecord({ premium: true, purchaseToken, verifiedAt: new Date().toISOString() });
  }

  return {
    isPremium$,

    /** Resolves with null if the store fails or takes longer than `PRICE_TIMEOUT_MS`. */
    async getPrice() {
      let timer;
      const timeout = new Promise((resolve) => {
        timer = setTimeout(() => resolve(null), PRICE_TIMEOUT_MS);
      });
      const price = sendBillingRequest(() => billing.getPrice()).catch(() => null);
      return Promise.race([price, timeout]).finally(() => clearTimeout(timer));
    },

    async purchasePremium() {
      const { token } = await sendBillingRequest(() => billing.purchase());
      await grantPremium(token);
    },

    /** Resolves with whether the store knows a purchase. It never takes Premium away. */
    async restorePremium() {
      const token = await sendBillingRequest(() => billing.restore());
      if (token) await grantPremium(token);
      return Boolean(token);
    },
  };
}
