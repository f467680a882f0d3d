import { roundToCents, splitCents } from '../../money/cents.js';
import { parsePurityCell } from '../cells/purity.js';
import { createItemBuilder } from '../rows/createItemBuilder.js';
import { createItemRow } from '../rows/itemRow.js';

const LINE_DEFAULTS = { currency: 'EUR', origin: 'purchase', purchaseDate: null, quantity: null };

/**
 * Converts a result of the `readInvoice` function to item rows (see rows/itemRow.js), by the rules
 * of a spreadsheet row. The invoice's fees are shared among its lines in proportion to their amounts.
 */
export function buildInvoiceRows(invoice, { today, dailyRows }) {
  const buildItem = createItemBuilder({ defaults: LINE_DEFAULTS, today, dailyRows });
  const lineWeights = invoice.lines.map((line) =>
    Math.max(1, line.totalPrice ?? line.unitPrice * line.quantity),
  );
  const feesCents = splitCents(roundToCents(invoice.fees ?? 0), lineWeights);
  const createAmount = (value) => (value === null ? null : { value, currency: invoice.currency });

  return invoice.lines.map((line, index) => {
    const values = {
      name: line.description,
      quantity: line.quantity,
      grossWeightGrams: line.weightGrams,
      purity: line.purity && parsePurityCell(line.purity),
      unitPrice: createAmount(line.unitPrice),
      totalPrice: createAmount(line.totalPrice),
      totalFees: createAmount(feesCents[index] / 100),
      purchaseDate: invoice.date,
      seller: invoice.seller,
      invoiceNumber: invoice.invoiceNumber,
    };
    const problems = line.isGold ? [] : [{ field: 'metal', code: 'otherMetal' }];
    return createItemRow(index + 1, buildItem(values, problems));
  });
}
