// Purchasing and restoring Premium, with each outcome of the store.
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/fakeBilling';
import { device, pressControl, renderApp } from '../../../tests/support/phone';
import { renderStudy } from '../../../tests/support/studyScreenActions';

async function openPaywallFromSettings(behavior) {
  const billing = createFakeBilling();
  billing.setBehavior(behavior);
  const app = await renderApp({ billing });
  await pressControl('Settings');
  await pressControl(/^Go Premium/);
  await screen.findByText('See the whole structure');
  return app;
}

test('a purchase returns to the locked setting, applied', async () => {
  await renderStudy({ modeLabel: 'Values' });
  await pressControl('7 steps, Premium', 'radio');
  await pressControl('Unlock for €7.99');
  await waitFor(() => expect(screen.getByRole('radio', { name: '7 steps' })).toBeChecked());
});

test('closing leaves the locked setting unapplied', async () => {
  await renderStudy({ modeLabel: 'Values' });
  await pressControl('7 steps, Premium', 'radio');
  await pressControl('Close');
  expect(await screen.findByRole('radio', { name: '3 steps' })).toBeChecked();
});

test.each([
  ['cancel', 'Unlock for €7.99', 'Purchase cancelled'],
  ['fail', 'Unlock Premium', "The store can't be reached"],
])('a purchase that ends in %s stays open with a message', async (behavior, label, message) => {
  await openPaywallFromSettings(behavior);
  await pressControl(label);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a hung purchase can be closed, and unlocks when the store answers', async () => {
  const { billing } = await openPaywallFromSettings('hang');
  await pressControl('Unlock Premium');
  await screen.findByText(/^Waiting for the store/);
  await pressControl('Close');
  billing.setBehavior('succeed');
  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
});

test('a purchase on a full disk unlocks Premium and reports the space', async () => {
  await openPaywallFromSettings('succeed');
  device.availableByteCount = 0;
  await pressControl('Unlock for €7.99');
  await screen.findByText('Not enough space to save');
  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
});

test('Restore says when there is no purchase', async () => {
  await openPaywallFromSettings('succeed');
  await pressControl('Restore purchase');
  expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
});
