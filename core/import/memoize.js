const MAX_ENTRY_COUNT = 20_000;

/**
 * Caches the results of `compute` by its first argument. A sheet repeats few distinct names and
 * dates, and the limit bounds the memory of one that does not.
 */
export function memoize(compute) {
  const results = new Map();
  return function getResult(key, argument) {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key, argument);
      if (results.size < MAX_ENTRY_COUNT) {
        results.set(key, result);
      }
    }
    return result;
  };
}
