/**
 * Gold's median monthly price in EUR per gram, from each year until the next entry. The sources are
 * in docs/data-credits.md. It only tells a plausible amount from a misread one, and is never shown
 * or stored. The price history cannot serve: it has no price in euros before 1999, and a new device
 * may not have loaded it.
 */
const MEDIAN_PRICES = [
  { firstYear: '2026', eurPerGram: 122.33 },
  { firstYear: '2025', eurPerGram: 93.35 },
  { firstYear: '2024', eurPerGram: 70.5 },
  { firstYear: '2020', eurPerGram: 52.51 },
  { firstYear: '2010', eurPerGram: 34.97 },
  { firstYear: '2006', eurPerGram: 17.87 },
  { firstYear: '1980', eurPerGram: 9.64 },
  { firstYear: '1973', eurPerGram: 1.87 },
  { firstYear: '1960', eurPerGram: 0.36 },
];

/**
 * Returns `amountEur` as a multiple of the approximate value of `fineGoldGrams` on `date`, or NaN
 * if an input is missing or `date` is before 1960.
 */
export function calculateGoldValueRatio(amountEur, fineGoldGrams, date) {
  const price = date && MEDIAN_PRICES.find(({ firstYear }) => date >= firstYear);
  return price && amountEur > 0 && fineGoldGrams > 0
    ? amountEur / (fineGoldGrams * price.eurPerGram)
    : NaN;
}
