// Release entry point: passes the phone services to <App>.
import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createPhoneServices } from './src/services';
import { allowTabletRotation } from './src/services/orientation';
import { unavailableBilling } from './src/services/unavailableBilling';

const services = createPhoneServices({ billing: unavailableBilling });

function ReleaseApp() {
  return <App services={services} />;
}

allowTabletRotation();
registerRootComponent(ReleaseApp);
