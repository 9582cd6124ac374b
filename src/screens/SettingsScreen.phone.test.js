// The privacy text, the storage figure and a failed restore.
import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../tests/support/phone';

test('Settings states that no image leaves the device', async () => {
  await renderApp();
  await pressControl('Settings');
  expect(await screen.findByText(/stores no images off this device/)).toBeOnTheScreen();
});

test('Settings shows the storage that studies use', async () => {
  await renderApp({ studyCount: 1 });
  await pressControl('Settings');
  expect(await screen.findByText(/^[1-9]\d* KB$/)).toBeOnTheScreen();
});

test('a failed restore keeps Premium', async () => {
  const { billing } = await renderApp({ isPremium: true });
  billing.setBehavior('fail');
  await pressControl('Settings');
  await pressControl('Restore purchase');
  await screen.findByText("The store can't be reached");
  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});
