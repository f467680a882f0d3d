import { AppError } from '../../../core/errors/appError.js';
import { buildSampleNews } from '../sampleNews.js';

export function createFakeNewsAdapters({ clock }) {
  const newsFeed = {
    configuredLanguages: ['en', 'it'],
    isFailing: false,
    fetchCount: 0,
    isConfigured: (language) => newsFeed.configuredLanguages.includes(language),

    async fetchEntries(language) {
      newsFeed.fetchCount += 1;
      if (newsFeed.isFailing) {
        throw new AppError('serviceUnavailable', 'the fake news feed is failing');
      }
      return buildSampleNews(language, clock.now());
    },
  };
  return { newsFeed };
}
