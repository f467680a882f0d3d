import { useMemo, useState } from 'react';
import {
  DEFAULT_ITEM_FILTERS,
  buildItemIndex,
  filterItems,
  searchItemIndex,
} from '../../../core/items/itemList.js';
import { useItems } from '../../hooks/usePortfolio.js';
import { usePreference } from '../../hooks/usePreferences.js';
import { useGoldEurPerGram } from '../../hooks/usePrices.js';
import { useSettings } from '../../hooks/useSettings.js';

/** Returns the sorted, filtered items. */
export function useItemList(initialFilters) {
  const allItems = useItems();
  const { settings } = useSettings();
  const [sortKey] = usePreference('itemSortKey');
  const [filters, setFilters] = useState({ ...DEFAULT_ITEM_FILTERS, ...initialFilters });
  const livePrice = useGoldEurPerGram();
  const eurPerGram = sortKey === 'gain' ? livePrice : null;

  const { query, status, typeGroup, origin } = filters;
  const itemIndex = useMemo(() => {
    const filteredItems = filterItems(allItems, { status, typeGroup, origin });
    return buildItemIndex(filteredItems, { sortKey, settings, eurPerGram });
  }, [allItems, status, typeGroup, origin, sortKey, settings, eurPerGram]);
  const matches = useMemo(() => searchItemIndex(itemIndex, query), [itemIndex, query]);
  const items = useMemo(() => matches.map(({ item }) => item), [matches]);

  return {
    itemIndex,
    matches,
    items,
    hasAnyItem: allItems.length > 0,
    sortKey,
    filters,
    updateFilters: (changedFilters) => setFilters({ ...filters, ...changedFilters }),
  };
}
