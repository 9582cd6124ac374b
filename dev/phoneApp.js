// The app in a development client: the real phone adapters, with fake billing and the dev panel.
import { App } from '../src/App';
import { createPhoneServices } from '../src/services';
import { allowTabletRotation } from '../src/services/orientation';
import { createFakeBilling } from './fakeBilling';
import { DevPanel } from './panel/DevPanel';

const billing = createFakeBilling();
const services = createPhoneServices({ billing });

function renderOverlay(store) {
  return <DevPanel store={store} billing={billing} />;
}

export function PhoneApp() {
  return <App services={services} renderOverlay={renderOverlay} />;
}

allowTabletRotation();
