// The Billing adapter of a build that has no store wired in. It never grants Premium.

async function rejectAsUnavailable() {
  throw Object.assign(new Error('No store adapter is configured.'), { code: 'unavailable' });
}

export const unavailableBilling = {
  getPrice: async () => null,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
