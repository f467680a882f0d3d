import { normalizeText } from './normalizeText.js';

/** Returns a test of whether normalized text contains every word of `query`, in any order. */
export function createQueryMatcher(query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
