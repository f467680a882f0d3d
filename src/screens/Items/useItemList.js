import { useMemo, useState } from 'react';
import { DEFAULT_ITEM_FILTERS, buildItemIndex, filterItems } from '../../../core/items/itemList.js';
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

  const itemIndex = useMemo(
    () => buildItemIndex(allItems, { sortKey, settings, eurPerGram }),
    [allItems, sortKey, settings, eurPerGram],
  );
  const items = useMemo(() => filterItems(itemIndex, filters), [itemIndex, filters]);

  return {
    items,
    hasAnyItem: allItems.length > 0,
    sortKey,
    filters,
    updateFilters: (changedFilters) => setFilters({ ...filters, ...changedFilters }),
  };
}
