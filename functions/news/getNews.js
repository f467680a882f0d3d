import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { LANGUAGES } from '../../core/settings/settings.js';
import { requireArgument } from '../callables/guards.js';

const CACHE_LIFETIME_MS = 10 * MINUTE_MS;

/** Returns `{ entries, fetchedAt, isStale }`. While the feeds fail, the last list is served as stale. */
export async function getNews({ firestore, clock, newsFeed }, { data: { language } }) {
  requireArgument(LANGUAGES.includes(language), `language must be one of ${LANGUAGES.join(', ')}`);
  if (!newsFeed.isConfigured(language)) {
    throw new AppError('newsNotConfigured', `language ${language} has no news feed URL`);
  }

  const cacheReference = firestore.doc(`newsCache/${language}`);
  const cachedList = (await cacheReference.get()).data();
  if (cachedList && clock.now() - cachedList.fetchedAt < CACHE_LIFETIME_MS) {
    return { ...cachedList, isStale: false };
  }

  try {
    const newsList = { entries: await newsFeed.fetchEntries(language), fetchedAt: clock.now() };
    await cacheReference.set(newsList);
    return { ...newsList, isStale: false };
  } catch (error) {
    if (cachedList && error instanceof AppError) {
      return { ...cachedList, isStale: true };
    }
    throw error;
  }
}
