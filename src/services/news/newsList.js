// A news list is `{ entries, fetchedAt, isStale }`, as the getNews callable returns it.
import { AppError } from '../../../core/errors/appError.js';
import { selectIsOnline } from '../../store/deviceSlice.js';

function getCacheKey(language) {
  return `news.${language}`;
}

/** Resolves to null without a readable cache. */
export function readCachedNews({ keyValueStorage }, language) {
  return keyValueStorage
    .getItem(getCacheKey(language))
    .then(JSON.parse)
    .catch(() => null);
}

export async function fetchNews({ store, backend, keyValueStorage, reportError }, language) {
  if (!selectIsOnline(store.getState())) {
    throw new AppError('networkUnavailable', 'the device is offline');
  }
  const newsList = await backend.callFunction('getNews', { language });
  await keyValueStorage.setItem(getCacheKey(language), JSON.stringify(newsList)).catch(reportError);
  return newsList;
}
