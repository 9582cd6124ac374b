// Reads the bundled typefaces that Skia draws text with.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

/** `readBytes(uri)` reads an asset's local copy. A release loads assets from its own package. */
export async function readFontBytes(readBytes) {
  const assets = await Asset.loadAsync([Inter_400Regular, Inter_700Bold]);
  const [regular, bold] = await Promise.all(assets.map((asset) => readBytes(asset.localUri)));
  return { regular, bold };
}
