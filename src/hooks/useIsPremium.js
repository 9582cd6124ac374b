// Whether Premium is unlocked, kept current.
import { useSelector } from '@legendapp/state/react';
import { useStore } from './useStore';

export function useIsPremium() {
  return useSelector(useStore().isPremium$);
}
