import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from './useServices.js';

/**
 * Multi-select over a list of records. `selectedIds` is null outside selection mode. A record that a
 * filter hides does not count as selected.
 */
export function useSelection(visibleItems, isInitiallySelected = false) {
  const { haptics } = useServices();
  const getVisibleIds = () => new Set(visibleItems.map((item) => item.id));
  const [selectedIds, setSelectedIds] = useState(isInitiallySelected ? getVisibleIds : null);
  const selectedItems = selectedIds ? visibleItems.filter((item) => selectedIds.has(item.id)) : [];

  const toggleItem = useCallback(
    (id) => {
      haptics.playSelection();
      // A search keyboard would cover the selection's actions.
      Keyboard.dismiss();
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        return ids.delete(id) ? ids : ids.add(id);
      });
    },
    [haptics],
  );

  return {
    isSelecting: selectedIds !== null,
    areAllSelected: selectedItems.length === visibleItems.length,
    selectedIds,
    selectedItems,
    toggleItem,
    startSelection: () => setSelectedIds(new Set()),
    selectAll: () => setSelectedIds(getVisibleIds()),
    endSelection: () => setSelectedIds(null),
  };
}
