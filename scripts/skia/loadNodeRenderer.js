// Creates the app's renderer on CanvasKit, for scripts and Node tests.
import { readFile } from 'node:fs/promises';

import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { createRenderer } from '../../src/rendering/createRenderer';

/** Returns the part of the '@shopify/react-native-skia' namespace that runs without a view. */
export async function loadNodeSkia() {
  await LoadSkiaWeb();
  return { ...headlessSkia, ...headlessSkia.getSkiaExports() };
}

/** Returns `{ regular, bold }`, the font files that the app bundles. */
export async function readFontBytes() {
  const [regular, bold] = await Promise.all([
    readFile(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')),
    readFile(require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
  ]);
  return { regular: new Uint8Array(regular), bold: new Uint8Array(bold) };
}

export async function loadNodeRenderer() {
  const [skia, fontBytes] = await Promise.all([loadNodeSkia(), readFontBytes()]);
  return createRenderer({ skia, fontBytes });
}
