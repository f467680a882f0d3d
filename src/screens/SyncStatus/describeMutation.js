import { ITEM_FIELD_DEFAULTS, SALE_FIELD_DEFAULTS } from '../../../core/items/item.js';
import { CUSTOM_TYPE_ID, findPresetType } from '../../../core/itemTypes/itemTypes.js';
import { countBulkEntries } from '../../../core/sync/bulkChunks.js';
import { getChangedFields } from '../../../core/sync/mutationResults.js';

export const MUTATION_ICONS = {
  createItem: 'plus-circle-outline',
  updateItem: 'pencil-outline',
  deleteItem: 'trash-can-outline',
  createSale: 'hand-coin-outline',
  deleteSale: 'undo-variant',
  updateSettings: 'tune-variant',
  importItems: 'file-table-outline',
  deleteItems: 'trash-can-outline',
  undoImport: 'undo-variant',
  restoreBackup: 'backup-restore',
  unreadable: 'help-circle-outline',
};

export function getMutationTitle(mutation, { t, formatters }) {
  const count = countBulkEntries(mutation);
  const action = t(`sync.mutations.${mutation.type}`, {
    count,
    countText: formatters.formatNumber(count),
  });
  return mutation.itemName ? `${action} · ${mutation.itemName}` : action;
}

/** Returns a formatter for each field that a user can enter, in display order. */
function createFieldFormatters({ t, formatters, currency }) {
  const { formatNumber, formatDate, formatGrams, formatQuantity } = formatters;
  const formatAmount = (amount) => formatters.formatAmount(amount, currency);
  const formatPercent = (percent) => formatters.formatPercent(percent, { fractionDigits: 2 });
  const formatSpreads = (spreadsByGroup) =>
    Object.entries(spreadsByGroup)
      .map(([group, percent]) => `${t(`common.typeGroups.${group}`)} ${formatPercent(percent)}`)
      .join('\n');
  return {
    name: String,
    typeId: (typeId) =>
      findPresetType(typeId)?.names[formatters.language] ?? t('common.typeGroups.custom'),
    grossWeightGrams: formatGrams,
    purity: (purity) => formatPercent(purity * 100),
    quantity: formatQuantity,
    purchaseDate: formatDate,
    date: formatDate,
    unitPrice: formatAmount,
    proceeds: formatAmount,
    totalFees: formatAmount,
    currency: (code) => t(`common.currencies.${code}`),
    currencyUnitsPerEur: (rate) => formatNumber(rate, 4),
    origin: (origin) => t(`common.origins.${origin}`),
    seller: String,
    buyer: String,
    invoiceNumber: String,
    storageLocation: String,
    notes: String,
    photoId: () => t('sync.values.attached'),
    documentId: () => t('sync.values.attached'),
    fileName: String,
    defaultSellSpreadPct: formatPercent,
    defaultBuySpreadPct: formatPercent,
    sellSpreadPctByGroup: formatSpreads,
    buySpreadPctByGroup: formatSpreads,
    language: (language) => t(`sync.values.${language}`),
    timezone: String,
    quietStart: String,
    quietEnd: String,
    profitNoticeEnabled: (isEnabled) => t(isEnabled ? 'sync.values.on' : 'sync.values.off'),
  };
}

/** A new record omits its default values, and a preset's weights. */
function getEnteredFields({ type, payload }) {
  switch (type) {
    case 'createItem': {
      const { typeId, name, grossWeightGrams, purity, ...fields } = payload.fields;
      const weightFields = typeId === CUSTOM_TYPE_ID && { grossWeightGrams, purity };
      return getChangedFields(ITEM_FIELD_DEFAULTS, { ...fields, ...weightFields });
    }
    case 'createSale':
      return getChangedFields(SALE_FIELD_DEFAULTS, payload.fields);
    case 'importItems':
      return { fileName: payload.fileName ?? undefined };
    default:
      return payload.fields ?? {};
  }
}

/** Returns what the user typed, as `[{ label, value }]`. `item` is the target, if it exists. */
export function listEnteredValues(mutation, { t, formatters, item }) {
  const fields = getEnteredFields(mutation);
  const currency =
    fields.currency ?? (mutation.type === 'updateItem' && item ? item.currency : 'EUR');
  return Object.entries(createFieldFormatters({ t, formatters, currency }))
    .filter(([field]) => fields[field] !== undefined)
    .map(([field, formatValue]) => ({
      label: t(`sync.fields.${field}`),
      value: (fields[field] !== null && formatValue(fields[field])) || t('sync.values.empty'),
    }));
}
