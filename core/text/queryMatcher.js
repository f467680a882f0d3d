import { normalizeText } from './normalizeText.js';

/** Returns a test of whether normalized text contains every word of `query`, in any order. */
export function createQueryMatcher(query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return function matchesQuery(normalizedText) {
    for (let index = 0; index < words.length; index += 1) {
      if (!normalizedText.includes(words[index])) {
        return false;
      }
    }
    return true;
  };
}
