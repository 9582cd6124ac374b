// `useAsyncAction` for work that blocks the thread: it starts once the busy state is on screen.
import { useIsMounted } from '@legendapp/state/react';
import { useAsyncAction } from './useAsyncAction';

function waitForFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** `action` does not run if the component has unmounted by then. */
export function useBlockingAction(action) {
  const isMounted$ = useIsMounted();
  return useAsyncAction(async (...actionArguments) => {
    // React commits in the first frame, which is drawn before the second begins.
    await waitForFrame();
    await waitForFrame();
    if (isMounted$.peek()) await action(...actionArguments);
  });
}
