// Dev entry point, for a development client and for the browser preview.
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { loadCanvasKit } from './browser/loadCanvasKit';

// Dynamic imports keep each platform from evaluating the other's adapters.
async function loadApp() {
  if (Platform.OS !== 'web') return (await import('./phoneApp')).PhoneApp;
  await loadCanvasKit();
  return (await import('./browserApp')).createBrowserApp();
}

const PlatformApp = lazy(async () => ({ default: await loadApp() }));

function DevApp() {
  return (
    <Suspense>
      <PlatformApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
