import { normalizeText } from './normalizeText.js';

/** Returns the words of `text` without case, accents or punctuation: "L'Aquila" gives l, aquila. */
export function splitWords(text) {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}
