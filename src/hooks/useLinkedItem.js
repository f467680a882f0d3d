import { useEffect, useState } from 'react';
import { fetchItem } from '../services/portfolio/fetchItem.js';
import { useItem } from './usePortfolio.js';
import { useServiceAction } from './useServices.js';

/** Returns `{ item, error, retry }`. An item that this device has not synced yet is fetched. */
export function useLinkedItem(itemId) {
  const item = useItem(itemId);
  const fetchLinkedItem = useServiceAction(fetchItem);
  const [error, setError] = useState(null);
  const shouldFetch = !item && !error;

  useEffect(() => {
    if (shouldFetch) {
      fetchLinkedItem(itemId).catch(setError);
    }
  }, [fetchLinkedItem, itemId, shouldFetch]);

  return { item, error, retry: () => setError(null) };
}
