import { HOUR_MS } from '../../../core/dates/calendarDate.js';
import { buildSampleNews } from '../../../test/fakes/sampleNews.js';
import { NOW_MS } from '../../../test/support/builders.js';

const ROUTES = {
  tab: { name: 'Main', params: { tab: 'tools' } },
  metal: { name: 'MetalDetail', params: { metal: 'gold' } },
  ratio: { name: 'GoldSilverRatio' },
  purity: { name: 'PurityCalculator' },
  dealers: { name: 'Dealers' },
  news: { name: 'News' },
  article: {
    name: 'Article',
    params: { url: 'https://example.com/sample/1', source: 'Sample news' },
  },
  video: {
    name: 'Video',
    params: {
      videoId: 'sample-0001',
      title: 'Sample: How a sovereign is struck',
      byline: 'Sample channel',
    },
  },
  assistant: { name: 'Assistant' },
  manual: { name: 'Manual' },
};

const LOADING = { isSyncPending: true };
const NO_PRICES = { prices: 'none' };
const OFFLINE = { isOnline: false };
const LOCATED = { locationPermission: 'granted' };

function defineScreenshot(screenName, stateName, scenario = {}, interact = undefined) {
  return {
    name: `${screenName}-${stateName}`,
    scenario: { route: ROUTES[screenName], ...scenario },
    interact,
  };
}

function withNews(entries, overrides) {
  const result = { entries, fetchedAt: NOW_MS - HOUR_MS, isStale: false, ...overrides };
  return { functions: { getNews: { result } } };
}

function withAnswer(answer, videoIdsByArticleId = {}) {
  return { functions: { askAssistant: { result: { answer, videoIdsByArticleId } } } };
}

const sampleNews = buildSampleNews('en', NOW_MS);
const sampleImageUrl = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 100"><path fill="#3b2f1c" d="M0 0h200v100H0z"/>' +
    '<g fill="#d4af37" stroke="#f4de8e" stroke-width="3"><circle cx="78" cy="54" r="26"/><circle cx="116" cy="48" r="32"/></g></svg>',
)}`;
const illustratedNews = sampleNews.map((entry) => ({ ...entry, imageUrl: sampleImageUrl }));
const sampleAnswer = {
  kind: 'answer',
  articleId: 'recordSale',
  text: 'Sample answer: open the coin from Items and tap Record sale. Enter 2 as the quantity, then the date and the total you received.',
};

const pressKey =
  (key) =>
  ({ pressButton, t }) =>
    pressButton(t(key));
const fillKey =
  (key, text) =>
  ({ fillField, t }) =>
    fillField(t(key), text);
const askSuggestion = pressKey('assistant.suggestions.recordSale');

async function askUntilAnswered(driver) {
  await askSuggestion(driver);
  await driver.waitForText(driver.t('assistant.openRoute.items'));
}

function createQuestionInteraction(question, answerKey) {
  return async ({ fillField, pressButton, waitForText, t }) => {
    await fillField(t('assistant.question'), question);
    await pressButton(t('assistant.send'));
    await waitForText(t(answerKey));
  };
}

const askUnrelatedQuestion = createQuestionInteraction('Lasagne?', 'assistant.noMatch');
const askForAdvice = createQuestionInteraction('Should I sell now?', 'assistant.noAdvice');

async function goOfflineAfterNews({ page, waitForText }) {
  await waitForText(sampleNews[0].title);
  await page.evaluate(() => window.services.network.setOnline(false));
}

export const SCREENSHOTS = [
  defineScreenshot('tab', 'premium', { plan: 'premium' }),
  defineScreenshot('tab', 'free'),
  defineScreenshot('tab', 'loading', LOADING),
  defineScreenshot('tab', 'no-prices', NO_PRICES),
  defineScreenshot('tab', 'offline', OFFLINE),

  defineScreenshot('metal', 'gold', { plan: 'premium' }),
  defineScreenshot(
    'metal',
    'silver-dollars',
    { route: { name: 'MetalDetail', params: { metal: 'silver' } }, settings: { currency: 'USD' } },
    ({ pressByRole, t }) => pressByRole('radio', t('common.rangeNames.All')),
  ),
  defineScreenshot('metal', 'loading', LOADING),
  defineScreenshot('metal', 'no-history', { prices: 'fixed' }),
  defineScreenshot('metal', 'no-prices', NO_PRICES),
  defineScreenshot('metal', 'offline', OFFLINE),

  defineScreenshot('ratio', 'year'),
  defineScreenshot('ratio', 'loading', LOADING),
  defineScreenshot('ratio', 'no-history', { prices: 'fixed' }),
  defineScreenshot('ratio', 'no-prices', NO_PRICES),
  defineScreenshot('ratio', 'offline', OFFLINE),

  defineScreenshot('purity', 'weight', {}, fillKey('purityCalculator.weight', '12,5')),
  defineScreenshot('purity', 'unit', {}, ({ pressButton, t }) =>
    pressButton(`${t('itemForm.weightUnit')}: g`),
  ),
  defineScreenshot('purity', 'invalid', {}, fillKey('purityCalculator.fineness', '1200')),
  defineScreenshot('purity', 'loading', LOADING),
  defineScreenshot('purity', 'no-prices', NO_PRICES),
  defineScreenshot('purity', 'offline', OFFLINE),

  defineScreenshot('dealers', 'permission'),
  defineScreenshot('dealers', 'denied', { locationPermission: 'denied' }),
  defineScreenshot('dealers', 'locating', { ...LOCATED, position: 'pending' }),
  defineScreenshot('dealers', 'location-failed', { ...LOCATED, position: 'failed' }),
  defineScreenshot('dealers', 'near-you', LOCATED),
  defineScreenshot('dealers', 'near-city', {}, ({ pressButton }) => pressButton('Milano')),
  defineScreenshot('dealers', 'city-search', {}, fillKey('dealers.searchCity', 'forli')),
  defineScreenshot('dealers', 'no-city', {}, fillKey('dealers.searchCity', 'Atlantis')),
  defineScreenshot('dealers', 'offline', { ...LOCATED, ...OFFLINE }),
  { ...defineScreenshot('dealers', 'no-map', { ...LOCATED, mapProvider: 'google' }), height: 2000 },

  defineScreenshot('news', 'list', withNews(illustratedNews)),
  defineScreenshot('news', 'no-images', withNews(sampleNews)),
  defineScreenshot('news', 'loading', { functions: { getNews: { isPending: true } } }),
  defineScreenshot('news', 'empty', withNews([])),
  defineScreenshot('news', 'error'),
  defineScreenshot('news', 'unconfigured', {
    functions: { getNews: { errorCode: 'newsNotConfigured' } },
  }),
  defineScreenshot('news', 'stale', withNews(sampleNews, { isStale: true })),
  defineScreenshot('news', 'offline', OFFLINE),
  defineScreenshot('news', 'offline-cached', withNews(sampleNews), goOfflineAfterNews),

  ...['article', 'video'].flatMap((screenName) => [
    defineScreenshot(screenName, 'ready'),
    defineScreenshot(screenName, 'loading', { embedStatus: 'pending' }),
    defineScreenshot(screenName, 'error', { embedStatus: 'failed' }),
    defineScreenshot(screenName, 'offline', OFFLINE),
  ]),

  defineScreenshot('assistant', 'welcome'),
  defineScreenshot(
    'assistant',
    'waiting',
    { functions: { askAssistant: { isPending: true } } },
    askSuggestion,
  ),
  defineScreenshot(
    'assistant',
    'answer',
    withAnswer(sampleAnswer, { recordSale: 'sample-0001' }),
    askUntilAnswered,
  ),
  defineScreenshot('assistant', 'no-model', withAnswer(null), askUntilAnswered),
  defineScreenshot('assistant', 'offline', OFFLINE, askUntilAnswered),
  defineScreenshot('assistant', 'error', {}, askUntilAnswered),
  defineScreenshot(
    'assistant',
    'quota',
    { functions: { askAssistant: { errorCode: 'quotaExceeded' } } },
    askUntilAnswered,
  ),
  defineScreenshot('assistant', 'no-advice', withAnswer({ kind: 'advice' }), askForAdvice),
  defineScreenshot('assistant', 'no-match', withAnswer(null), askUnrelatedQuestion),
  defineScreenshot('manual', 'contents'),
  defineScreenshot('manual', 'article', {
    route: { name: 'ManualArticle', params: { articleId: 'tax' } },
  }),
];
