// Tracks a user-triggered asynchronous action, and ignores a second press while it runs.
import { useRef, useState } from 'react';

/** Returns `{ runAction, isPending, error }`. `runAction` passes its arguments to the async `action`. */
export function useAsyncAction(action) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // State alone would let two presses in one frame through.
  const isRunningRef = useRef(false);

  function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    action(...actionArguments)
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending, error };
}
