// The tests that every Billing adapter for a real store has to pass.

/**
 * `createHarness()` returns `{ billing, setBehavior, setOwned }`: a new adapter, and switches for
 * the store behind it. `setBehavior` takes 'succeed', 'cancel' (the buyer dismisses the payment
 * sheet), 'fail' (the store is unreachable) or 'hang' (no answer until the next behavior is set).
 * `setOwned(true)` gives the account an earlier purchase.
 */
export function describeBillingContract(adapterName, createHarness) {
  describe(`${adapterName} meets the Billing contract`, () => {
    const nonEmptyString = expect.stringMatching(/./);
    let billing;
    let store;

    beforeEach(async () => {
      ({ billing, ...store } = await createHarness());
    });

    test('getPrice resolves with the localized price', async () => {
      expect(await billing.getPrice()).toMatch(/\p{Nd}/u);
    });

    test('getPrice resolves with null when the store is unreachable', async () => {
      store.setBehavior('fail');
      expect(await billing.getPrice()).toBeNull();
    });

    test('purchase resolves with a token', async () => {
      expect(await billing.purchase()).toEqual({ token: nonEmptyString });
    });

    test('purchase resolves with a token for an account that already owns Premium', async () => {
      store.setOwned(true);
      expect(await billing.purchase()).toEqual({ token: nonEmptyString });
    });

    test.each([
      ['cancel', 'cancelled'],
      ['fail', 'unavailable'],
    ])('on %s, purchase rejects with code %s and grants nothing', async (behavior, code) => {
      store.setBehavior(behavior);
      await expect(billing.purchase()).rejects.toMatchObject({ code });
      store.setBehavior('succeed');
      expect(await billing.restore()).toBeNull();
    });

    test('purchase stays pending until a slow store answers', async () => {
      store.setBehavior('hang');
      const purchase = billing.purchase();
      const nextTask = new Promise((resolve) => setTimeout(() => resolve('pending'), 0));
      expect(await Promise.race([purchase, nextTask])).toBe('pending');
      store.setBehavior('succeed');
      expect(await purchase).toEqual({ token: nonEmptyString });
    });

    test('restore resolves with null for an account without a purchase', async () => {
      expect(await billing.restore()).toBeNull();
    });

    test('restore resolves with the token of a purchase', async () => {
      const { token } = await billing.purchase();
      expect(await billing.restore()).toBe(token);
    });

    test('restore finds a purchase from an earlier installation', async () => {
      store.setOwned(true);
      expect(await billing.restore()).toEqual(nonEmptyString);
    });

    test('restore rejects with code unavailable when the store is unreachable', async () => {
      store.setOwned(true);
      store.setBehavior('fail');
      await expect(billing.restore()).rejects.toMatchObject({ code: 'unavailable' });
    });
  });
}
