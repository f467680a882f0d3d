import { roundToCents } from '../money/cents.js';
import { calculateUnitCostEur, hasKnownCost } from '../valuation/itemValue.js';
import { TAX_RATE_PCT } from './taxSummary.js';

const ASSUMPTION_NAMES = ['formula', 'matching', 'proof', 'gift', 'inheritance', 'losses'];

/** Returns `[{ title, text }]`, for the screen and both exports. */
export function listAssumptions(t) {
  return ASSUMPTION_NAMES.map((name) => ({
    title: t(`tax.assumptions.${name}.title`),
    text: t(`tax.assumptions.${name}.text`, { rate: TAX_RATE_PCT }),
  }));
}

export function getResultLabel(gainCents, t) {
  return t(gainCents < 0 ? 'tax.loss' : 'tax.gain');
}

/** Returns null without a number. The word before it also keeps Excel from reading "1/2020" as a date. */
export function describeInvoiceNumber({ origin, invoiceNumber }, t) {
  const key = origin === 'purchase' ? 'documents.numberedInvoice' : 'tax.proof.numbered';
  return invoiceNumber?.trim() ? t(key, { number: invoiceNumber }) : null;
}

export function describeProofOfCost(item, t) {
  return (
    describeInvoiceNumber(item, t) ?? t(item.documentId ? 'tax.proof.document' : 'tax.proof.none')
  );
}

/** Uses four decimals where two would not multiply out to the total cost. */
export function formatUnitCost(item, quantity, { formatAmount }) {
  const unitCostEur = calculateUnitCostEur(item);
  const isExact = roundToCents(unitCostEur) * quantity === roundToCents(unitCostEur * quantity);
  return formatAmount(unitCostEur, 'EUR', { fractionDigits: isExact ? 2 : 4 });
}

/** Returns the proceeds as entered and their rate, or null for a sale in EUR. */
export function describeProceedsConversion(sale, formatters) {
  return describeConversion(sale.proceeds, sale, formatters);
}

/** Returns the cost of `quantity` pieces as paid and its rate, or null if it needs no conversion. */
export function describeCostConversion(item, quantity, formatters) {
  const amount = calculateUnitCostEur(item) * quantity * item.currencyUnitsPerEur;
  return hasKnownCost(item) ? describeConversion(amount, item, formatters) : null;
}

function describeConversion(
  amount,
  { currency, currencyUnitsPerEur },
  { formatAmount, formatNumber },
) {
  return currency === 'EUR'
    ? null
    : `${formatAmount(amount, currency)} ÷ ${formatNumber(currencyUnitsPerEur, 4)}`;
}
