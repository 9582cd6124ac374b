// Restores a purchase and maps the outcome to a message.
import { useState } from 'react';
import { getErrorMessage } from '../content/errorMessages';
import { useAsyncAction } from './useAsyncAction';
import { useStore } from './useStore';
import { useToast } from './useToast';

const NOT_FOUND_MESSAGE = {
  title: 'No purchase found',
  detail: 'Check that you are signed in to the store account that bought Premium.',
};

/** Returns `{ restorePurchase, isRestoring, failure }`; `failure` is `{ title, detail }` or null. */
export function useRestorePurchase() {
  const store = useStore();
  const showToast = useToast();
  const [isNotFound, setIsNotFound] = useState(false);
  const { runAction, isPending, error } = useAsyncAction(async () => {
    setIsNotFound(false);
    if (await store.restorePremium()) showToast('Purchase restored');
    else setIsNotFound(true);
  });

  const notFoundFailure = isNotFound ? NOT_FOUND_MESSAGE : null;
  return {
    restorePurchase: runAction,
    isRestoring: isPending,
    failure: error ? getErrorMessage(error) : notFoundFailure,
  };
}
