import { warn as logWarning } from 'firebase-functions/logger';
import { createHttpNewsFeed } from './httpNewsFeed.js';

const FEED_TIMEOUT_MS = 8000;

function parseUrlList(settingValue = '') {
  return settingValue.split(/\s+/).filter(Boolean);
}

export function createNewsAdapters(settings) {
  const feedUrlsByLanguage = {
    en: parseUrlList(settings.NEWS_FEED_URLS_EN),
    it: parseUrlList(settings.NEWS_FEED_URLS_IT),
  };
  return {
    newsFeed: createHttpNewsFeed({ feedUrlsByLanguage, timeoutMs: FEED_TIMEOUT_MS, logWarning }),
  };
}
