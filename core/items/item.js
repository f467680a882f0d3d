export const ORIGINS = ['purchase', 'inheritance', 'gift'];

/** The fields that a user enters, with the value that each takes when omitted. */
export const ITEM_FIELD_DEFAULTS = {
  typeId: null,
  name: null,
  grossWeightGrams: null,
  purity: null,
  fineGoldGrams: null,
  quantity: null,
  purchaseDate: null,
  unitPrice: null,
  totalFees: 0,
  currency: 'EUR',
  currencyUnitsPerEur: 1,
  origin: 'purchase',
  seller: null,
  invoiceNumber: null,
  storageLocation: null,
  notes: null,
  photoId: null,
  documentId: null,
};

/** The fields that a user enters for a sale. `proceeds` is the total, in `currency`. */
export const SALE_FIELD_DEFAULTS = {
  itemId: null,
  quantity: null,
  date: null,
  proceeds: null,
  currency: 'EUR',
  currencyUnitsPerEur: 1,
  buyer: null,
};

/** Copies the keys of `defaults` from `source` and discards every other key. */
export function pickFields(source, defaults) {
  const fields = { ...defaults };
  for (const key in defaults) {
    if (source[key] !== undefined) {
      fields[key] = source[key];
    }
  }
  return fields;
}

/** Builds a complete item record. `createdAt`, like every time in a record, is in epoch ms. */
export function createItem({ id, userId, fields, createdAt, importBatchId = null }) {
  return {
    ...pickFields(fields, ITEM_FIELD_DEFAULTS),
    id,
    userId,
    quantityRemaining: fields.quantity,
    lastSaleId: null,
    importBatchId,
    inProfit: null,
    breakEvenEurPerGram: null,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
}

export function createSale({ id, userId, fields, createdAt }) {
  return {
    ...pickFields(fields, SALE_FIELD_DEFAULTS),
    id,
    userId,
    updatedAt: createdAt,
    deletedAt: null,
  };
}

/** An active item counts towards the portfolio value and the free plan's limit. */
export function isActiveItem(item) {
  return !item.deletedAt && item.quantityRemaining > 0;
}

export function getQuantitySold(item) {
  return item.quantity - item.quantityRemaining;
}
