/**
 * Gold's approximate price in EUR per gram from each year on, with lire at their fixed rate. It only
 * tells a plausible amount from a misread one, and is never shown or stored. The price history
 * cannot serve: it has no price in euros before 1999, and a new device may not have loaded it.
 */
const APPROXIMATE_PRICES = [
  { firstYear: '2026', eurPerGram: 120 },
  { firstYear: '2025', eurPerGram: 100 },
  { firstYear: '2024', eurPerGram: 70 },
  { firstYear: '2020', eurPerGram: 52 },
  { firstYear: '2010', eurPerGram: 35 },
  { firstYear: '2006', eurPerGram: 18 },
  { firstYear: '1980', eurPerGram: 9 },
  { firstYear: '1973', eurPerGram: 2 },
  { firstYear: '1950', eurPerGram: 0.4 },
];

/**
 * Returns `amountEur` as a multiple of the approximate value of `fineGoldGrams` on `date`, or NaN
 * if an input is missing or `date` is before 1950.
 */
export function calculateGoldValueRatio(amountEur, fineGoldGrams, date) {
  const price = date && APPROXIMATE_PRICES.find(({ firstYear }) => date >= firstYear);
  return price && amountEur > 0 && fineGoldGrams > 0
    ? amountEur / (fineGoldGrams * price.eurPerGram)
    : NaN;
}
