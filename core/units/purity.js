const PURE_GOLD_KARATS = 24;

/** Returns the customary four-decimal purity of a karat value: 22 gives 0.9167. */
export function convertKaratsToPurity(karats) {
  return Math.round((karats / PURE_GOLD_KARATS) * 10_000) / 10_000;
}

/** Returns karats to one decimal: 0.9 gives 21.6. */
export function convertPurityToKarats(purity) {
  return Math.round(purity * PURE_GOLD_KARATS * 10) / 10;
}

/** Reads a number as a fraction (0.75), karats (18), a percentage (75) or thousandths (750). */
export function interpretPurity(value) {
  if (value <= 1) {
    return value;
  }
  if (value <= PURE_GOLD_KARATS) {
    return convertKaratsToPurity(value);
  }
  return Number((value / (value <= 100 ? 100 : 1000)).toPrecision(12));
}
