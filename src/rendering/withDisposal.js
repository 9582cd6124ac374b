// Scoped ownership of Skia objects, whose memory the garbage collector does not see.

/**
 * Calls `callback(track)` and returns its result. `track(skiaObject)` returns its argument and
 * disposes it when `callback` returns or throws. Skia counts references, so a picture, shader or
 * snapshot stays valid after the objects that it was made from are disposed.
 */
export function withDisposal(callback) {
  const skiaObjects = [];
  try {
    return callback((skiaObject) => {
      skiaObjects.push(skiaObject);
      return skiaObject;
    });
  } finally {
    skiaObjects.reverse().forEach((skiaObject) => skiaObject.dispose());
  }
}
