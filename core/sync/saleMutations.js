import { createSale } from '../items/item.js';
import { validateSale } from '../items/validateSale.js';
import { reviseItem } from './itemMutations.js';
import { NO_CHANGES } from './mutationResults.js';

// A sale leaves the item's `updatedAt` unchanged, so it never supersedes an edit of the item.

export function applyCreateSale({ items, sales }, { userId, updatedAt, payload }) {
  const { saleId, itemId, fields } = payload;
  if (sales[saleId]) {
    return NO_CHANGES;
  }
  const item = items[itemId];
  if (!item || item.deletedAt) {
    return { rejectionCode: 'itemNotFound' };
  }
  const sale = createSale({
    id: saleId,
    userId,
    fields: { ...fields, itemId },
    createdAt: updatedAt,
  });
  const [rejectionCode] = Object.values(validateSale(sale, item));
  if (rejectionCode) {
    return { rejectionCode };
  }
  return buildSaleChanges(item, sale, item.quantityRemaining - sale.quantity);
}

export function applyDeleteSale({ items, sales }, { updatedAt, payload: { saleId, itemId } }) {
  const sale = sales[saleId];
  if (!sale || sale.deletedAt) {
    return NO_CHANGES;
  }
  const item = items[itemId];
  if (!item) {
    return { rejectionCode: 'itemNotFound' };
  }
  const deletedSale = { ...sale, deletedAt: updatedAt, updatedAt };
  return buildSaleChanges(item, deletedSale, item.quantityRemaining + sale.quantity);
}

function buildSaleChanges(item, sale, quantityRemaining) {
  const updatedItem = reviseItem(item, { quantityRemaining, lastSaleId: sale.id });
  return { changes: { items: [updatedItem], sales: [sale] } };
}
