import { getQuantitySold } from '../items/item.js';
import { calculateItemValue, hasKnownCost } from '../valuation/itemValue.js';
import { getSellSpreadPct } from '../settings/settings.js';
import { buildCsv } from './buildCsv.js';

const ORIGIN_NAMES = {
  en: { purchase: 'Purchase', inheritance: 'Inheritance', gift: 'Gift' },
  it: { purchase: 'Acquisto', inheritance: 'Eredità', gift: 'Regalo' },
};

/** The columns of the item export, in order. The importer recognizes these headers. */
export const ITEM_CSV_HEADERS = {
  name: { en: 'Name', it: 'Nome' },
  typeId: { en: 'Type code', it: 'Codice tipo' },
  quantity: { en: 'Quantity', it: 'Quantità' },
  grossWeightGrams: { en: 'Gross weight (g)', it: 'Peso lordo (g)' },
  purity: { en: 'Purity', it: 'Titolo' },
  purchaseDate: { en: 'Date', it: 'Data' },
  unitPrice: { en: 'Unit price', it: 'Prezzo unitario' },
  totalFees: { en: 'Fees', it: 'Spese' },
  currency: { en: 'Currency', it: 'Valuta' },
  currencyUnitsPerEur: { en: 'Units per euro', it: 'Cambio per euro' },
  origin: { en: 'Origin', it: 'Provenienza' },
  seller: { en: 'Seller', it: 'Venditore' },
  invoiceNumber: { en: 'Invoice number', it: 'Numero fattura' },
  storageLocation: { en: 'Storage location', it: 'Luogo di custodia' },
  notes: { en: 'Notes', it: 'Note' },
  quantitySold: { en: 'Already sold', it: 'Già venduti' },
  saleValueEur: { en: 'Sale value today (EUR)', it: 'Valore di vendita oggi (EUR)' },
  gainEur: { en: 'Gain (EUR)', it: 'Guadagno (EUR)' },
};

/**
 * Builds the item export. `quantity` and `totalFees` cover the pieces still held, so importing the
 * file recreates today's holdings and their cost. Without `eurPerGram` the value columns are blank.
 */
export function buildItemCsv(items, { language, eurPerGram, settings }) {
  const keys = Object.keys(ITEM_CSV_HEADERS);
  const rows = items.map((item) => {
    const sellSpreadPct = getSellSpreadPct(settings, item.typeId);
    const value = eurPerGram ? calculateItemValue(item, { eurPerGram, sellSpreadPct }) : null;
    const cells = {
      ...item,
      quantity: item.quantityRemaining,
      quantitySold: getQuantitySold(item),
      totalFees: hasKnownCost(item) ? (item.totalFees * item.quantityRemaining) / item.quantity : 0,
      origin: ORIGIN_NAMES[language][item.origin],
      saleValueEur: value && value.saleValueCents / 100,
      gainEur: value && value.gainCents / 100,
    };
    return keys.map((key) => cells[key]);
  });
  return buildCsv([keys.map((key) => ITEM_CSV_HEADERS[key][language]), ...rows], language);
}
