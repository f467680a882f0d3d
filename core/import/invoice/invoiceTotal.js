import { roundToCents } from '../../money/cents.js';
import { TRANSACTION_CURRENCIES } from '../../money/currencies.js';

/** Returns `{ amount, currency }`, or null if the total is missing or its currency unsupported. */
export function getInvoiceTotal(invoice) {
  const currency = invoice.currency ?? 'EUR';
  return invoice.total !== null && TRANSACTION_CURRENCIES.includes(currency)
    ? { amount: invoice.total, currency }
    : null;
}

/** Returns `{ linesTotal, invoiceTotal, currency }` if `rows` do not add up to the invoice, or null. */
export function findTotalMismatch(rows, invoice) {
  const total = getInvoiceTotal(invoice);
  const linesCents = rows.reduce(
    (sum, { fields }) => sum + roundToCents(fields.unitPrice * fields.quantity + fields.totalFees),
    0,
  );
  if (!total || linesCents === roundToCents(total.amount)) {
    return null;
  }
  return { linesTotal: linesCents / 100, invoiceTotal: total.amount, currency: total.currency };
}
