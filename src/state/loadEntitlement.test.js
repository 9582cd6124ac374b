// Buying and restoring Premium.
import { createFakeBilling } from '../../dev/fakeBilling';
import { createMemoryFiles } from '../../tests/support/memoryFiles';
import { PRICE_TIMEOUT_MS } from '../constants/limits';
import { unavailableBilling } from '../services/unavailableBilling';
import { loadEntitlement } from './loadEntitlement';

let files;
let billing;
let entitlementUri;

const launchEntitlement = () => loadEntitlement({ files, billing });
const isPremiumAfterRestart = async () => (await launchEntitlement()).isPremium$.peek();

beforeEach(() => {
  files = createMemoryFiles();
  billing = createFakeBilling();
  entitlementUri = `${files.documentUri}entitlement.json`;
});

afterEach(() => jest.useRealTimers());

test('a purchase stores the Entitlement', async () => {
  await (await launchEntitlement()).purchasePremium();
  expect(JSON.parse(await files.readText(entitlementUri))).toEqual({
    formatVersion: 1,
    premium: true,
    purchaseToken: await billing.restore(),
    verifiedAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });
  expect(await isPremiumAfterRestart()).toBe(true);
});

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'unavailable'],
])('on %s, a purchase rejects with %s and unlocks nothing', async (behavior, code) => {
  billing.setBehavior(behavior);
  const { purchasePremium, isPremium$ } = await launchEntitlement();
  await expect(purchasePremium()).rejects.toMatchObject({ code });
  expect(isPremium$.peek()).toBe(false);
});

test('an unexpected adapter error is reported as unavailable', async () => {
  billing.purchase = () => Promise.reject(new TypeError('No product.'));
  const { purchasePremium } = await launchEntitlement();
  await expect(purchasePremium()).rejects.toMatchObject({ code: 'unavailable' });
});

test.each(['purchasePremium', 'restorePremium'])('%s applies an hour late', async (action) => {
  jest.useFakeTimers();
  billing.setOwned(true);
  billing.setBehavior('hang');
  const request = (await launchEntitlement())[action]();
  await jest.advanceTimersByTimeAsync(3_600_000);
  billing.setBehavior('succeed');
  await request;
  expect(await isPremiumAfterRestart()).toBe(true);
});

test('a request that never settles does not block the next', async () => {
  const { purchasePremium, isPremium$ } = await launchEntitlement();
  jest.spyOn(billing, 'purchase').mockReturnValueOnce(new Promise(() => {}));
  purchasePremium();
  await purchasePremium();
  expect(isPremium$.peek()).toBe(true);
});

test('a restore unlocks Premium after a reinstall', async () => {
  billing.setOwned(true);
  const { restorePremium, isPremium$ } = await launchEntitlement();
  expect(await restorePremium()).toBe(true);
  expect(isPremium$.peek()).toBe(true);
});

test('an empty or failed restore leaves the Entitlement unchanged', async () => {
  const { purchasePremium, restorePremium, isPremium$ } = await launchEntitlement();
  await purchasePremium();
  const storedText = await files.readText(entitlementUri);

  billing.setOwned(false);
  expect(await restorePremium()).toBe(false);
  billing.setBehavior('fail');
  await expect(restorePremium()).rejects.toMatchObject({ code: 'unavailable' });

  expect(isPremium$.peek()).toBe(true);
  expect(await files.readText(entitlementUri)).toBe(storedText);
});

test('a damaged Entitlement means the free tier until a restore', async () => {
  await files.write(entitlementUri, '{"formatVersion":1,"premium":tr');
  expect(await isPremiumAfterRestart()).toBe(false);
  billing.setOwned(true);
  await (await launchEntitlement()).restorePremium();
  expect(await isPremiumAfterRestart()).toBe(true);
});

test('an Entitlement of a newer format is not overwritten', async () => {
  await files.write(entitlementUri, '{"formatVersion":2}');
  const { purchasePremium, isPremium$ } = await launchEntitlement();
  await purchasePremium();
  expect(isPremium$.peek()).toBe(true);
  expect(await files.readText(entitlementUri)).toBe('{"formatVersion":2}');
});

test("the price is the store's", async () => {
  expect(await (await launchEntitlement()).getPrice()).toBe('€7.99');
});

test('the price is null when the adapter rejects', async () => {
  billing.getPrice = () => Promise.reject(new Error('Offline.'));
  expect(await (await launchEntitlement()).getPrice()).toBeNull();
});

test('the price is null once the timeout has passed', async () => {
  jest.useFakeTimers();
  billing.setBehavior('hang');
  const handlePrice = jest.fn();
  (await launchEntitlement()).getPrice().then(handlePrice);
  await jest.advanceTimersByTimeAsync(PRICE_TIMEOUT_MS - 1);
  expect(handlePrice).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handlePrice).toHaveBeenCalledWith(null);
});

test('unavailableBilling never grants Premium', async () => {
  billing = unavailableBilling;
  const { getPrice, purchasePremium, restorePremium, isPremium$ } = await launchEntitlement();
  expect(await getPrice()).toBeNull();
  await expect(purchasePremium()).rejects.toMatchObject({ code: 'unavailable' });
  await expect(restorePremium()).rejects.toMatchObject({ code: 'unavailable' });
  expect(isPremium$.peek()).toBe(false);
});
