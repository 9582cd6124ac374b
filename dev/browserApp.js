// The app in the browser preview. Tests and screenshots drive it through `underpaintPreview`.
import { useEffect } from 'react';

import { App } from '../src/App';
import { createBrowserServices } from './browser/browserServices';
import { keepCoveredScreensLaidOut } from './browser/keepCoveredScreensLaidOut';
import { duplicateStudy } from './duplicateStudy';
import { createFakeBilling } from './fakeBilling';
import { DevPanel } from './panel/DevPanel';

function PreviewOverlay({ store, billing }) {
  useEffect(() => {
    globalThis.underpaintPreview = {
      services: store.services,
      billing,
      store,
      duplicateStudy: (copyCount) => duplicateStudy(store.services, copyCount),
    };
  }, [store, billing]);
  return <DevPanel store={store} billing={billing} />;
}

export async function createBrowserApp() {
  keepCoveredScreensLaidOut();
  const billing = createFakeBilling();
  const services = await createBrowserServices({ billing });

  function renderOverlay(store) {
    return <PreviewOverlay store={store} billing={billing} />;
  }

  return function BrowserApp() {
    return <App services={services} renderOverlay={renderOverlay} />;
  };
}
