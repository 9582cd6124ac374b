// Wraps the Skia API to count undisposed objects and, like native Skia, to throw on use after disposal.

// Canvases belong to their surface or recorder; the others are plain values without native memory.
const UNOWNED_TYPE_NAMES = ['Canvas', 'Matrix', 'Point', 'Rect', 'RRect'];

/**
 * Returns `{ skia, listLiveObjects, getCallCount }`. `skia` replaces the module namespace that was
 * passed in. `listLiveObjects()` returns the sorted type names of the objects that were created
 * through it and not disposed. `getCallCount(methodName)` counts calls on any wrapped object.
 */
export function trackSkiaObjects(skia) {
  const liveObjects = new Set();
  const disposedObjects = new WeakSet();
  const proxies = new WeakMap();
  const callCounts = new Map();

  function callMethod(target, name, args) {
    callCounts.set(name, (callCounts.get(name) ?? 0) + 1);
    const result = target[name](...args);
    if (name === 'dispose') {
      liveObjects.delete(target);
      disposedObjects.add(target);
    }
    if (!result?.__typename__ || UNOWNED_TYPE_NAMES.includes(result.__typename__)) return result;
    if (!proxies.has(result)) liveObjects.add(result);
    return wrapObject(result);
  }

  function readProperty(target, name) {
    if (disposedObjects.has(target)) {
      throw new Error(`${String(name)} was read from a disposed ${target.__typename__}.`);
    }
    const value = target[name];
    if (typeof value === 'function') return (...args) => callMethod(target, name, args);
    const isFactory = target === skia.Skia && typeof value === 'object';
    return isFactory ? wrapObject(value) : value;
  }

  function wrapObject(object) {
    if (!proxies.has(object)) proxies.set(object, new Proxy(object, { get: readProperty }));
    return proxies.get(object);
  }

  return {
    skia: { ...skia, Skia: wrapObject(skia.Skia) },
    listLiveObjects: () => [...liveObjects].map((object) => object.__typename__).sort(),
    getCallCount: (methodName) => callCounts.get(methodName) ?? 0,
  };
}
