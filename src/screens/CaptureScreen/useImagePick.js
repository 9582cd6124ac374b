// Asks for permission and opens the camera or the photo picker.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { discardFile } from '../../studies/temporaryFiles';

async function requestImage(picker, source) {
  try {
    if (!(await picker.requestPermission(source))) return { isDenied: true };
    const pickedImage = await picker.pickImage(source);
    return pickedImage ? { pickedImage } : { isCancelled: true };
  } catch (error) {
    return { error };
  }
}

/**
 * Returns `{ source, startPick(source) }` and, once the pick has ended, one of `pickedImage`,
 * `isDenied` and `error`. Backing out of the picker leaves the screen.
 * @param initialPick `{ source }`, which opens the picker, or a recovered `{ source, pickedImage }`
 */
export function useImagePick(initialPick) {
  const navigation = useNavigation();
  const { picker, files } = useStore().services;
  const [pick, setPick] = useState(initialPick);
  const { source, isDenied } = pick;
  const isPending = !pick.pickedImage && !isDenied && !pick.error;

  const startPick = useCallback((nextSource) => setPick({ source: nextSource }), []);

  useEffect(() => {
    if (!isPending) return undefined;
    let isCurrent = true;
    requestImage(picker, source).then((outcome) => {
      if (!isCurrent) {
        if (outcome.pickedImage) discardFile(files, outcome.pickedImage.uri);
      } else if (outcome.isCancelled) navigation.goBack();
      else setPick({ source, ...outcome });
    });
    return () => {
      isCurrent = false;
    };
  }, [isPending, source, picker, files, navigation]);

  useEffect(() => {
    if (!isDenied) return undefined;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await picker.hasPermission(source))) startPick(source);
    });
    return () => subscription.remove();
  }, [isDenied, source, picker, startPick]);

  return { ...pick, startPick };
}
