import { ITEM_CSV_HEADERS } from '../../csv/itemCsv.js';
import { normalizeCell } from '../cells/cell.js';
import { parseCurrencyCell } from '../cells/currency.js';
import { parseDateCell } from '../cells/date.js';
import { mentionsSale, parseOriginCell } from '../cells/keywords.js';
import { parsePurityCell } from '../cells/purity.js';
import { findWeightUnit } from '../cells/weight.js';

const hasDigits = (cells) => cells.some((cell) => /\d/.test(normalizeCell(cell)));
const isTransactionKind = (cell) => parseOriginCell(cell) || mentionsSale(cell);
const hasTransactionKinds = (cells) => cells.some(isTransactionKind);
const hasOnlyTransactionKinds = (cells) =>
  cells.every((cell) => !normalizeCell(cell).includes(' ') && isTransactionKind(cell));
const hasOnlyCounts = (cells) => cells.every((cell) => /^\d\d?$/.test(normalizeCell(cell)));
const COIN_SIZE_PATTERN =
  /^(1\/\d+|mezz[ao]|half)$|\d ?(fr|lire|pesos|ducat|coron|fiorin|march|rubl)/;
const hasCoinSizes = (cells) => cells.some((cell) => COIN_SIZE_PATTERN.test(normalizeCell(cell)));

export function hasDates(cells) {
  return cells.some((cell) => parseDateCell(cell, 'dayFirst') ?? parseDateCell(cell, 'monthFirst'));
}

/** A column headed "N." holds either quantities or row numbers, which ascend with few gaps. */
function hasQuantities(cells) {
  const numbers = cells.map(Number).filter(Number.isInteger);
  const isAscending = numbers.every((number, index) => index === 0 || number > numbers[index - 1]);
  const isSequence =
    numbers.length > 1 && isAscending && numbers.at(-1) - numbers[0] < 1.5 * (numbers.length - 1);
  return !isSequence && numbers.length > 0 && numbers.every((number) => number < 1000);
}

/**
 * The first rule whose `pattern` matches a header, and whose `accepts` passes on the column's first
 * cells, gives the column's field. A null field is a column to ignore. A rule with `isWeak` applies
 * only if no other column has that field, and one with `mayBeMarketValue` only if no other column
 * has a price. `isAmbiguous` marks a price that may be per piece or in total.
 */
const HEADER_RULES = [
  {
    field: 'typeId',
    pattern: new RegExp(`^(${Object.values(ITEM_CSV_HEADERS.typeId).join('|')})$`, 'i'),
  },
  {
    field: 'seller',
    pattern:
      /\b(venditore|fornitore|negozio|rivenditore|commerciante|banco|seller|vendor|dealer|shop|supplier|merchant|(acquistat|comprat|vendut|pres)[oaie] (da|presso)|(bought|purchased) (from|at)|sold by|punto vendita|luogo (di |d )?acquisto)\b/,
    accepts: (cells) => !hasDates(cells),
  },
  {
    field: 'isSold',
    pattern:
      /\b(vendut[oaie]|sold|data (di |della )?(vendita|cessione)|(sale|sell) date|date of sale)\b/,
  },
  {
    field: 'type',
    pattern:
      /^(taglio|pezzatura|frazione|(valore )?(facciale|nominale)|size|fraction|denomination|face value)$/,
    accepts: hasCoinSizes,
  },
  {
    field: null,
    pattern: /^((prezzo|valore) (dell |del )?(oro|metallo|fino)|(gold|metal) (price|value))\b/,
  },
  {
    field: null,
    pattern:
      /\b(attual[ei]|oggi|odiern[oa]|corrente|mercato|quotazione|fixing|stima|stimato|(ri)?vendita|realizzo|guadagno|perdita|utile|plusvalenza|rendimento|differenza|variazione|medio|spread|premio|current|today|now|market|spot|melt|estimated?|sale|sell|selling|gain|loss|profit|return|average|premium|facciale|nominale|face|conio|coniazione|emissione|mint|mintage|tiratura|diametro|seriale?|serie|aggiornamento|updated)\b/,
  },
  {
    field: null,
    pattern:
      /\b(al|per|a) (g|gr|grammo|gram|oz|oncia|ounce|kg)\b|\ball oncia|\/ ?(g|gr|grammo|gram|oz|oncia|kg)\b/,
  },
  {
    field: 'purchaseDate',
    pattern:
      /\b(data|date|dt)\b.*\b(acq|purchase|bought)|\b(acquisto|purchase|acquisition) (date|data)\b|^(data|date)$/,
  },
  { field: 'purchaseDate', pattern: /\b(data|date|giorno|quando|when)\b/, isWeak: true },
  {
    field: 'purchaseDate',
    pattern: /\b(il|acquisto|acquistat[oa]|comprat[oa]|purchased|bought|acquired)( on| at)?$/,
    accepts: (cells) => hasDates(cells.filter((cell) => /\d\D+\d+\D+\d|[a-z]{3}/i.test(cell))),
    isWeak: true,
  },
  {
    field: 'currencyUnitsPerEur',
    pattern: /\b(cambio|exchange rate|units per euro|eur ?\/? ?usd)\b/,
  },
  { field: 'currency', pattern: /^(valuta|divisa|currency|ccy|curr)\b|\bcurrency$/ },
  { field: 'currency', pattern: /^moneta$/, accepts: (cells) => cells.every(parseCurrencyCell) },
  {
    field: null,
    pattern:
      /\b(commission[ei]?|spese|fees?|iva|vat)\b.*%|%.*\b(commission[ei]?|spese|fees?|iva|vat)\b/,
  },
  {
    field: 'totalFees',
    pattern:
      /^(?!.*\b(incl|compres|con |with |escl|excl|senza ))(.* )?(spese|commission[eis]?|spedizione|trasporto|oneri|accessori|fees?|shipping|postage)\b/,
  },
  {
    field: 'purity',
    pattern: /\b(purezza|carati|caratura|millesimi|finezza|purity|fineness|[ck]arats?|kt)\b/,
  },
  {
    field: 'purity',
    pattern: /\b(titolo|tit|lega)\b/,
    accepts: (cells) => cells.some(parsePurityCell),
  },
  {
    field: 'weightUnit',
    pattern: /\b(u ?m|uom|unita|misura|units?)$/,
    accepts: (cells) => !hasDigits(cells) && cells.some(findWeightUnit),
  },
  { field: 'totalFineGoldGrams', pattern: /^(?=.*\btot(al[ei]?)?\b).*\b(fin[oie]|pur[oe]|agw)\b/ },
  {
    field: 'fineGoldGrams',
    pattern: /\b(fin[oie]|pur[oe]|agw|peso netto|net weight|contenuto|gold content)\b/,
  },
  {
    field: 'totalGrossWeightGrams',
    pattern: /^(?=.*\btot(al[ei]?)?\b).*\b(peso|weight|grammi|grams|gr|g|once|ounces|oz)\b/,
  },
  { field: 'grossWeightGrams', pattern: /\b(peso|weight|wt|grammatura)\b/ },
  {
    field: 'grossWeightGrams',
    pattern: /\b(grammi|grams|gr|g|once|ounces|ozt?|kg|taglio|pezzatura|size)\b/,
    accepts: hasDigits,
    isWeak: true,
  },
  { field: 'unitPrice', pattern: /^(valore unitario|unit value)( \S+)?$/, mayBeMarketValue: true },
  {
    field: 'totalPrice',
    pattern: /^(valore totale|total value|controvalore)( \S+)?$/,
    mayBeMarketValue: true,
  },
  {
    field: 'unitPrice',
    pattern: /^(valore|value)( (in )?(€|\$|euro?|usd|lire))?$/,
    mayBeMarketValue: true,
    isAmbiguous: true,
  },
  {
    field: 'unitPrice',
    pattern:
      /\b(unitario|cad|cadaun[oa]|l un[oa]|each|(al|a|per) (pezzo|pz|moneta|unita|unit|piece|coin|item))\b|\/ ?(pz|pezzo|unit|piece)\b|\bunit (price|cost)|\b(prezzo|costo|pr|p) (unit|un|u)\b/,
  },
  {
    field: 'quantity',
    pattern:
      /\b(quantita|quantity|quant[ei]?|how many|esemplari|q ?ta|q ?ty|qt|pezzi|pz|pieces|pcs|count|(n|nr|num|numero|no|number) (di |of )?(monete|coins|items))\b|^q$/,
  },
  { field: 'totalPrice', pattern: /^(?!.*\b(valore|value)\b).*\b(totale?|tot|complessiv[oa])\b/ },
  { field: 'totalPrice', pattern: /\bvalore totale (di |d )?(acquisto|carico)\b/ },
  { field: 'unitPrice', pattern: /\b(prezzo|price)\b/, isAmbiguous: true },
  {
    field: 'quantity',
    pattern: /^(amount|units|unita|monete|coins)$/,
    accepts: hasOnlyCounts,
    isWeak: true,
  },
  {
    field: 'totalPrice',
    pattern:
      /\b(importo|spesa|speso|pagat[oaie]|investito|investimento|esborso|amount|paid|spent|invested|cost basis)\b/,
    accepts: hasDigits,
    isWeak: true,
    isAmbiguous: true,
  },
  {
    field: 'unitPrice',
    pattern:
      /\b(costo|cost|valore (di |d )?(acquisto|carico|successione|dichiarato)|(purchase|declared|probate) value)\b|^(€|\$|euro?|usd|lire)$/,
    isAmbiguous: true,
    isWeak: true,
  },
  {
    field: 'invoiceNumber',
    pattern: /\b(fattura|fatt|ricevuta|scontrino|documento|invoice|receipt)\b/,
  },
  {
    field: 'quantity',
    pattern: /^(n|nr|no|num|numero|number)$/,
    accepts: hasQuantities,
    isWeak: true,
  },
  { field: 'metal', pattern: /\b(metallo|materiale|metal|material)\b/ },
  {
    field: 'origin',
    pattern:
      /\b(origine|provenienza|acquisizione|operazione|movimento|causale|modalita|origin|source|acquisition|transaction|action)\b/,
    accepts: hasTransactionKinds,
  },
  { field: 'origin', pattern: /\b(tipo|type)\b/, accepts: hasOnlyTransactionKinds },
  { field: 'isSold', pattern: /^(stato|status)$/, accepts: (cells) => cells.some(mentionsSale) },
  {
    field: 'storageLocation',
    pattern:
      /\b(custodia|ubicazione|deposito|posizione|collocazione|luogo|dove|storage|location|stored)\b/,
  },
  {
    field: 'notes',
    pattern: /\b(not[ae]|notes|annotazioni|comment[ios]?|osservazioni|remarks|memo)\b/,
  },
  { field: null, pattern: /\b(pagamento|payment|codice|cod|code|id)\b/ },
  { field: 'type', pattern: /\b(tipo|tipologia|categoria|formato|type|kind|category)\b/ },
  {
    field: 'name',
    pattern:
      /\b(nome|descrizione|descr?|denominazione|oggetto|articolo|prodotto|bene|monet[ae]|lingott[oi]|name|description|item|product|asset|coins?)\b/,
  },
  {
    field: 'name',
    pattern: /^(titolo|title|pezzo|cosa|oro|gold)$/,
    accepts: (cells) => cells.some((cell) => /[a-z]{4}/.test(normalizeCell(cell))),
    isWeak: true,
  },
];

function normalizeHeader(header) {
  return normalizeCell(header.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/[^a-z\d€$%/]+/g, ' ')
    .trim();
}

/** Returns the rule for a header. Without `cells`, only the header's text is considered. */
export function findHeaderRule(header, cells) {
  const text = normalizeHeader(header);
  return HEADER_RULES.find(
    ({ pattern, accepts }) =>
      pattern.test(text) && (!accepts || !cells || (cells.length > 0 && accepts(cells))),
  );
}
