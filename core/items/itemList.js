import { getTypeGroup } from '../itemTypes/itemTypes.js';
import { getSellSpreadPct } from '../settings/settings.js';
import { compareAscending } from '../sorting/compare.js';
import { normalizeText } from '../text/normalizeText.js';
import { createQueryMatcher } from '../text/queryMatcher.js';
import { calculateGainPct, calculateItemValue } from '../valuation/itemValue.js';
import { getQuantitySold } from './item.js';

const STATUS_PREDICATES = {
  held: (item) => item.quantityRemaining > 0,
  sold: (item) => item.quantityRemaining === 0,
  withSales: (item) => getQuantitySold(item) > 0,
  all: () => true,
};

export const ITEM_STATUSES = Object.keys(STATUS_PREDICATES);
export const DEFAULT_ITEM_FILTERS = { query: '', status: 'held', typeGroup: null, origin: null };

// The order by value or by percentage is the same at every price.
const REFERENCE_EUR_PER_GRAM = 100;

const SORT_VALUE_GETTERS = {
  value: (item, getValue) => -getValue(item).saleValueCents,
  gain: (item, getValue) => -getValue(item).gainCents,
  gainPct: (item, getValue) => -(calculateGainPct(getValue(item)) ?? -Infinity),
  newest: (item) => -Date.parse(item.purchaseDate),
  oldest: (item) => Date.parse(item.purchaseDate),
  name: (item) => normalizeText(item.name),
};

export const ITEM_SORT_KEYS = Object.keys(SORT_VALUE_GETTERS);

// Items are immutable, so each is normalized once.
const searchTextCache = new WeakMap();

/** Returns the normalized name, seller and invoice number of `item`. */
export function getSearchText(item) {
  let searchText = searchTextCache.get(item);
  if (searchText === undefined) {
    searchText = normalizeText(`${item.name}\n${item.seller ?? ''}\n${item.invoiceNumber ?? ''}`);
    searchTextCache.set(item, searchText);
  }
  return searchText;
}

/**
 * Returns `[{ item, index, searchText }]` in the order of `sortKey`, then newest first. Only 'gain' needs
 * `eurPerGram`.
 */
export function buildItemIndex(items, { sortKey, settings, eurPerGram }) {
  const getValue = (item) =>
    calculateItemValue(item, {
      eurPerGram: eurPerGram ?? REFERENCE_EUR_PER_GRAM,
      sellSpreadPct: getSellSpreadPct(settings, item.typeId),
    });
  const getSortValue = SORT_VALUE_GETTERS[sortKey];
  return items
    .map((item) => ({ item, sortValue: getSortValue(item, getValue) }))
    .sort(
      (left, right) =>
        compareAscending(left.sortValue, right.sortValue) ||
        compareAscending(right.item.purchaseDate, left.item.purchaseDate),
    )
    .map(({ item }, index) => ({ item, index, searchText: getSearchText(item) }));
}

/** A null `typeGroup` or `origin` matches every item. */
export function filterItems(items, { status, typeGroup, origin }) {
  const matchesStatus = STATUS_PREDICATES[status];
  return items.filter(
    (item) =>
      matchesStatus(item) &&
      (origin === null || item.origin === origin) &&
      (typeGroup === null || getTypeGroup(item.typeId) === typeGroup),
  );
}

export function searchItemIndex(itemIndex, query) {
  const matchesQuery = createQueryMatcher(query);
  return itemIndex.filter((entry) => matchesQuery(entry.searchText));
}
