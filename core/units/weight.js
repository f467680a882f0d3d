export const GRAMS_PER_TROY_OUNCE = 31.1035;

export function convertGramsToTroyOunces(grams) {
  return grams / GRAMS_PER_TROY_OUNCE;
}

export function convertTroyOuncesToGrams(troyOunces) {
  return troyOunces * GRAMS_PER_TROY_OUNCE;
}
