import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { DEFAULT_ITEM_FILTERS, buildItemIndex, filterItems } from '../../../core/items/itemList.js';
import { useItems } from '../../hooks/usePortfolio.js';
import { usePreference } from '../../hooks/usePreferences.js';
import { useGoldEurPerGram } from '../../hooks/usePrices.js';
import { useSettings } from '../../hooks/useSettings.js';

/** Returns the sorted, filtered items. The type filter is a route param, so the Dashboard can set it. */
export function useItemList() {
  const navigation = useNavigation();
  const typeGroup = useRoute().params?.typeGroup ?? null;
  const allItems = useItems();
  const { settings } = useSettings();
  const [sortKey] = usePreference('itemSortKey');
  const [localFilters, setLocalFilters] = useState(DEFAULT_ITEM_FILTERS);
  const livePrice = useGoldEurPerGram();
  const eurPerGram = sortKey === 'gain' ? livePrice : null;

  const filters = useMemo(() => ({ ...localFilters, typeGroup }), [localFilters, typeGroup]);
  const itemIndex = useMemo(
    () => buildItemIndex(allItems, { sortKey, settings, eurPerGram }),
    [allItems, sortKey, settings, eurPerGram],
  );
  const items = useMemo(() => filterItems(itemIndex, filters), [itemIndex, filters]);

  function updateFilters(changedFilters) {
    setLocalFilters({ ...localFilters, ...changedFilters });
    if ('typeGroup' in changedFilters) {
      navigation.setParams({ typeGroup: changedFilters.typeGroup });
    }
  }

  return { items, hasAnyItem: allItems.length > 0, filters, updateFilters };
}
