// Separates two long synchronous steps.

/** Resolves in a later task, so that pending input and React's updates are handled first. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
