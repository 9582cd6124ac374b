// The error boundary around the launch.
import { render, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../dev/fakeBilling';
import { pressControl } from '../tests/support/phone';
import { App } from './App';
import { createPhoneServices } from './services';

test('a failed launch offers a Retry that works', async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createPhoneServices({ billing: createFakeBilling() });
  jest.spyOn(services, 'readFontBytes').mockRejectedValueOnce(new Error('Injected read failure.'));
  await render(<App services={services} />);
  await screen.findByText('Something went wrong');
  logError.mockRestore();

  await pressControl('Retry');
  expect(await screen.findByText('No studies yet')).toBeOnTheScreen();
});
