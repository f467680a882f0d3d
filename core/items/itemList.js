import { getTypeGroup } from '../itemTypes/itemTypes.js';
import { getSellSpreadPct } from '../settings/settings.js';
import { compareAscending } from '../sorting/compare.js';
import { normalizeText } from '../text/normalizeText.js';
import { createQueryMatcher } from '../text/queryMatcher.js';
import { calculateGainPct, calculateItemValue } from '../valuation/itemValue.js';

export const ITEM_STATUSES = ['held', 'sold', 'all'];
export const DEFAULT_ITEM_FILTERS = { query: '', status: 'held', typeGroup: null, origin: null };

// The order by value or by percentage is the same at every price.
const REFERENCE_EUR_PER_GRAM = 100;

const SORT_VALUE_GETTERS = {
  value: (item, getValue) => -getValue(item).saleValueCents,
  gain: (item, getValue) => -getValue(item).gainCents,
  gainPct: (item, getValue) => -(calculateGainPct(getValue(item)) ?? -Infinity),
  newest: (item) => -Date.parse(item.purchaseDate),
  oldest: (item) => Date.parse(item.purchaseDate),
  name: (item) => getSearchText(item),
};

export const ITEM_SORT_KEYS = Object.keys(SORT_VALUE_GETTERS);

// Items are immutable, so each is normalized once.
const searchTextCache = new WeakMap();

function getSearchText(item) {
  let searchText = searchTextCache.get(item);
  if (searchText === undefined) {
    searchText = normalizeText(`${item.name}\n${item.seller ?? ''}\n${item.invoiceNumber ?? ''}`);
    searchTextCache.set(item, searchText);
  }
  return searchText;
}

/** Returns `[{ item, searchText }]` in the order of `sortKey`. Only 'gain' needs `eurPerGram`. */
export function buildItemIndex(items, { sortKey, settings, eurPerGram }) {
  const getValue = (item) =>
    calculateItemValue(item, {
      eurPerGram: eurPerGram ?? REFERENCE_EUR_PER_GRAM,
      sellSpreadPct: getSellSpreadPct(settings, item.typeId),
    });
  const getSortValue = SORT_VALUE_GETTERS[sortKey];
  return items
    .map((item) => ({
      item,
      searchText: getSearchText(item),
      sortValue: getSortValue(item, getValue),
    }))
    .sort((left, right) => compareAscending(left.sortValue, right.sortValue));
}

/** Returns the items of `itemIndex` that match every filter. A null filter matches all. */
export function filterItems(itemIndex, { query, status, typeGroup, origin }) {
  const matchesQuery = createQueryMatcher(query);
  const items = [];
  for (const { item, searchText } of itemIndex) {
    const isMatch =
      (status === 'all' || status === (item.quantityRemaining > 0 ? 'held' : 'sold')) &&
      (origin === null || item.origin === origin) &&
      (typeGroup === null || getTypeGroup(item.typeId) === typeGroup) &&
      matchesQuery(searchText);
    if (isMatch) {
      items.push(item);
    }
  }
  return items;
}
