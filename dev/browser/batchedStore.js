// An idb-keyval store that groups reads and writes, since each transaction costs milliseconds.
import { createStore, entries, getMany, promisifyRequest } from 'idb-keyval';

export function createBatchedStore(name) {
  const store = createStore(`underpaint-${name}`, name);
  const requestedKeys = [];
  let nextRead = null;
  const changes = new Map();
  let runningWrite = Promise.resolve();
  let nextWrite = null;

  function readRequestedKeys() {
    nextRead = null;
    return getMany(requestedKeys.splice(0), store);
  }

  function writeChanges(objectStore) {
    nextWrite = null;
    const batch = [...changes];
    changes.clear();
    for (const [key, value] of batch) {
      if (value === undefined) objectStore.delete(key);
      else objectStore.put(value, key);
    }
    return promisifyRequest(objectStore.transaction);
  }

  return {
    readEntries: () => entries(store),

    async readValue(key) {
      const index = requestedKeys.push(key) - 1;
      nextRead ??= Promise.resolve().then(readRequestedKeys);
      return (await nextRead)[index];
    },

    /** An undefined `value` deletes the key. Calls in one task commit together, or not at all. */
    saveValue(key, value) {
      changes.set(key, value);
      if (!nextWrite) {
        nextWrite = runningWrite.then(() => store('readwrite', writeChanges));
        // The callers of a failed batch receive its error; the next batch still runs.
        runningWrite = nextWrite.catch(() => {});
      }
      return nextWrite;
    },
  };
}
