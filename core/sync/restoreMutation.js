import { createItem, createSale } from '../items/item.js';

/** `item` is a backup's item with its `sales`. */
export function calculateQuantityRemaining(item) {
  return item.sales.reduce((quantity, sale) => quantity - sale.quantity, item.quantity);
}

/**
 * Each of `payload.items` is a backup's item with its `sales`. One that exists is left as it is, and
 * one that was deleted before the restore comes back. `payload.settings` may be null.
 * The payload's `restoreId` and `priceAlerts` are for the restoreBackup callable alone.
 */
export function applyRestoreBackup(records, { userId, updatedAt, payload }) {
  const changes = { items: [], sales: [] };
  for (const fields of payload.items) {
    const { id, createdAt, sales } = fields;
    const existingItem = records.items[id];
    if (existingItem && (!existingItem.deletedAt || existingItem.updatedAt >= updatedAt)) {
      continue;
    }
    changes.items.push({
      ...createItem({ id, userId, fields, createdAt }),
      quantityRemaining: calculateQuantityRemaining(fields),
      lastSaleId: sales.at(-1)?.id ?? null,
      updatedAt,
    });
    for (const sale of sales) {
      changes.sales.push(createSale({ id: sale.id, userId, fields: sale, createdAt: updatedAt }));
    }
  }
  if (payload.settings && records.settings.updatedAt < updatedAt) {
    changes.settings = { ...records.settings, ...payload.settings, updatedAt };
  }
  return { changes };
}
