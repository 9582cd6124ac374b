// The directory listings of the browser's file store, readable synchronously.
import { createBatchedStore } from './batchedStore';

const getParentUri = (directoryUri) => directoryUri.replace(/[^/]*\/$/, '');

/**
 * Sibling directories share one JSON record, which is parsed on first use, so that launching with
 * thousands of studies costs little more than with a few.
 */
export async function loadListings() {
  const store = createBatchedStore('listings');
  const textsByParentUri = new Map(await store.readEntries());
  const groupsByParentUri = new Map();

  function getGroup(parentUri) {
    if (!groupsByParentUri.has(parentUri)) {
      groupsByParentUri.set(parentUri, JSON.parse(textsByParentUri.get(parentUri) ?? '{}'));
    }
    return groupsByParentUri.get(parentUri);
  }

  return {
    getListing: (directoryUri) => getGroup(getParentUri(directoryUri))[directoryUri],

    /** An undefined `listing` removes the directory. Resolves once the change is stored. */
    setListing(directoryUri, listing) {
      const parentUri = getParentUri(directoryUri);
      const group = getGroup(parentUri);
      if (listing) group[directoryUri] = listing;
      else delete group[directoryUri];
      return store.saveValue(parentUri, JSON.stringify(group));
    },
  };
}
