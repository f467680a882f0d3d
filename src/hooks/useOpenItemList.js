import { useRouteAccess } from './useRouteAccess.js';
import { useServices } from './useServices.js';

/**
 * Returns `openItemList(filters?)`, which opens the Items tab with those filters only. It discards
 * the tab's earlier search, filters and selection, which could hide the items to be shown.
 */
export function useOpenItemList() {
  const { createId } = useServices();
  const { openRoute } = useRouteAccess();
  return (filters) => openRoute('Main', { tab: 'items', itemList: { key: createId(), filters } });
}
