// The fake store behaves as a real adapter must.
import { describeBillingContract } from '../tests/support/billingContract';
import { createFakeBilling } from './fakeBilling';

describeBillingContract('fakeBilling', () => {
  const billing = createFakeBilling();
  return { billing, setBehavior: billing.setBehavior, setOwned: billing.setOwned };
});

test('an unknown behavior is rejected', () => {
  expect(() => createFakeBilling().setBehavior('refund')).toThrow(RangeError);
});
