import { hasErrors } from '../items/fieldValidators.js';
import { createItem, getQuantitySold, isActiveItem } from '../items/item.js';
import { validateItem } from '../items/validateItem.js';
import { NO_CHANGES, resolveOutdatedEdit } from './mutationResults.js';

const BREAK_EVEN_INPUT_FIELDS = [
  'typeId',
  'fineGoldGrams',
  'quantity',
  'unitPrice',
  'totalFees',
  'currencyUnitsPerEur',
];

/** Applies `changedFields`, and clears the profit state if the price job must recompute it. */
export function reviseItem(item, changedFields) {
  const revisedItem = { ...item, ...changedFields };
  const isProfitStateStale =
    isActiveItem(item) !== isActiveItem(revisedItem) ||
    BREAK_EVEN_INPUT_FIELDS.some((field) => item[field] !== revisedItem[field]);
  return isProfitStateStale
    ? { ...revisedItem, inProfit: null, breakEvenEurPerGram: null }
    : revisedItem;
}

/** Deleting an item that has sales would rewrite past tax years. */
export function canDeleteItem(item) {
  return getQuantitySold(item) === 0;
}

export function markItemDeleted(item, deletedAt) {
  return reviseItem(item, { deletedAt, updatedAt: Math.max(item.updatedAt, deletedAt) });
}

export function applyCreateItem({ items }, { userId, updatedAt, payload: { itemId, fields } }) {
  if (items[itemId]) {
    return NO_CHANGES;
  }
  const item = createItem({ id: itemId, userId, fields, createdAt: updatedAt });
  if (hasErrors(validateItem(item))) {
    return { rejectionCode: 'invalidItem' };
  }
  return { changes: { items: [item] } };
}

export function applyUpdateItem({ items }, { updatedAt, payload: { itemId, fields } }) {
  const item = items[itemId];
  if (!item || item.deletedAt) {
    return { rejectionCode: 'itemNotFound' };
  }
  if (item.updatedAt >= updatedAt) {
    return resolveOutdatedEdit(item, fields);
  }
  const quantityRemaining = (fields.quantity ?? item.quantity) - getQuantitySold(item);
  if (quantityRemaining < 0) {
    return { rejectionCode: 'belowQuantitySold' };
  }
  const updatedItem = reviseItem(item, { ...fields, quantityRemaining, updatedAt });
  if (hasErrors(validateItem(updatedItem))) {
    return { rejectionCode: 'invalidItem' };
  }
  return { changes: { items: [updatedItem] } };
}

export function applyDeleteItem({ items }, { updatedAt, payload: { itemId } }) {
  const item = items[itemId];
  if (!item || item.deletedAt) {
    return NO_CHANGES;
  }
  if (!canDeleteItem(item)) {
    return { rejectionCode: 'itemHasSales' };
  }
  if (item.updatedAt >= updatedAt) {
    return { rejectionCode: 'superseded' };
  }
  return { changes: { items: [markItemDeleted(item, updatedAt)] } };
}
