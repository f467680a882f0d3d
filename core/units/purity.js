const PURE_GOLD_KARATS = 24;

/** Returns the customary four-decimal purity of a karat value: 22 gives 0.9167. */
export function convertKaratsToPurity(karats) {
  return Math.round((karats / PURE_GOLD_KARATS) * 10_000) / 10_000;
}

/** Returns karats to one decimal: 0.9 gives 21.6. */
export function convertPurityToKarats(purity) {
  return Math.round(purity * PURE_GOLD_KARATS * 10) / 10;
}
