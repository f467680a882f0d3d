import { useCallback, useEffect, useState } from 'react';
import { fetchNews, readCachedNews } from '../services/news/newsList.js';
import { useIsOnline } from './useDevice.js';
import { useFormatters } from './useFormatters.js';
import { useServices } from './useServices.js';

/**
 * Returns `{ newsList, error, refresh }`. The cached list shows first and stays after a failure.
 * It refreshes on mount and when connectivity changes.
 */
export function useNews() {
  const services = useServices();
  const { language } = useFormatters();
  const isOnline = useIsOnline();
  const [newsList, setNewsList] = useState(null);
  const [error, setError] = useState(null);

  const refresh = useCallback(async () => {
    setError(null);
    await fetchNews(services, language).then(setNewsList, setError);
  }, [services, language]);

  useEffect(() => {
    readCachedNews(services, language).then((cachedList) => {
      setNewsList((currentList) => currentList ?? cachedList);
      refresh();
    });
  }, [services, language, isOnline, refresh]);

  return { newsList, error, refresh };
}
