// Lifts the manifest's portrait lock on Android tablets. On iOS, Info.plist lists both idioms.
import { unlockAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

// Android's `sw600dp` boundary between phones and tablets.
const MIN_TABLET_EDGE = 600;

export async function allowTabletRotation() {
  const { width, height } = Dimensions.get('screen');
  if (Platform.OS === 'android' && Math.min(width, height) >= MIN_TABLET_EDGE) await unlockAsync();
}
