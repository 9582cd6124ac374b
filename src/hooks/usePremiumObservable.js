// A copy of `store.isPremium$` that lives as long as the calling component.
import { useObservable, useObserveEffect } from '@legendapp/state/react';
import { useStore } from './useStore';

/** A `computed` never unsubscribes, so one that read the store's own would outlive its screen. */
export function usePremiumObservable() {
  const store = useStore();
  const isPremium$ = useObservable(store.isPremium$.peek());
  useObserveEffect(() => {
    isPremium$.set(store.isPremium$.get());
  });
  return isPremium$;
}
