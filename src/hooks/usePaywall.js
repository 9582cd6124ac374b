// Opens the Paywall, and afterwards finishes what was locked if the painter bought Premium.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from './useStore';

/**
 * Returns `openPaywall(onUnlock?)`.
 * @param studyId the study whose free views illustrate the Paywall, if any
 */
export function usePaywall(studyId) {
  const navigation = useNavigation();
  const { isPremium$ } = useStore();
  const onUnlockRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const onUnlock = onUnlockRef.current;
      onUnlockRef.current = null;
      if (isPremium$.peek()) onUnlock?.();
    }, [isPremium$]),
  );

  return useCallback(
    (onUnlock) => {
      onUnlockRef.current = onUnlock;
      navigation.navigate('Paywall', { studyId });
    },
    [navigation, studyId],
  );
}
