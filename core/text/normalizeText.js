const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes its diacritics, for matching: "Quantità" gives "quantita". */
export function normalizeText(text) {
  return text.normalize('NFD').replace(COMBINING_MARKS_PATTERN, '').toLowerCase();
}
