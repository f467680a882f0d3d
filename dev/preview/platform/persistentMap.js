import { createStore, del, entries, set } from 'idb-keyval';

/** Resolves to a Map whose `set` and `delete` also write to IndexedDB, and resolve when they have. */
export async function loadPersistentMap(name) {
  const objectStore = createStore(`zecchino-${name}`, name);
  const map = new Map(await entries(objectStore));
  return {
    has: (key) => map.has(key),
    get: (key) => map.get(key),
    keys: () => map.keys(),
    set(key, value) {
      map.set(key, value);
      return set(key, value, objectStore);
    },
    delete(key) {
      map.delete(key);
      return del(key, objectStore);
    },
  };
}
