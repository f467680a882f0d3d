import { TAX_RATE_PCT } from './taxSummary.js';

const ASSUMPTION_NAMES = ['formula', 'matching', 'proof', 'gift', 'inheritance', 'losses'];

/** Returns `[{ title, text }]`, for the screen and both exports. */
export function listAssumptions(t) {
  return ASSUMPTION_NAMES.map((name) => ({
    title: t(`tax.assumptions.${name}.title`),
    text: t(`tax.assumptions.${name}.text`, { rate: TAX_RATE_PCT }),
  }));
}

/** The word before an invoice number also keeps Excel from reading "1/2020" as a date. */
export function describeProofOfCost(item, t) {
  if (item.invoiceNumber?.trim()) {
    const key = item.origin === 'purchase' ? 'documents.numberedInvoice' : 'tax.proof.numbered';
    return t(key, { number: item.invoiceNumber });
  }
  return t(item.documentId ? 'tax.proof.document' : 'tax.proof.none');
}

/** Describes the amount as typed and its rate, or returns false for a record in EUR. */
export function describeConversion(
  amount,
  { currency, currencyUnitsPerEur },
  { formatAmount, formatNumber },
) {
  return (
    currency !== 'EUR' &&
    `${formatAmount(amount, currency)} ÷ ${formatNumber(currencyUnitsPerEur, 4)}`
  );
}
