import { ENGLISH_ARTICLES } from './englishArticles.js';
import { ITALIAN_ARTICLES } from './italianArticles.js';

const ARTICLES_BY_LANGUAGE = { en: ENGLISH_ARTICLES, it: ITALIAN_ARTICLES };

export const ARTICLE_IDS_BY_SECTION = {
  items: ['addItem', 'customItem', 'inheritance', 'foreignCurrency', 'editItem', 'findItems'],
  value: ['gain', 'spreads', 'charts', 'recordSale'],
  files: ['spreadsheetImport', 'undoImport', 'invoiceScan', 'documents', 'report', 'tax'],
  tools: ['prices', 'purity', 'priceAlerts', 'notifications', 'widget', 'dealers', 'news'],
  account: ['premium', 'appearance', 'lock', 'signIn', 'sync', 'backup', 'deleteAccount'],
  about: ['privacy', 'advice'],
};

export const ARTICLE_IDS = Object.values(ARTICLE_IDS_BY_SECTION).flat();

/** Returns `{ id, title, body }`. */
export function getArticle(language, articleId) {
  return { id: articleId, ...ARTICLES_BY_LANGUAGE[language][articleId] };
}

export function listArticles(language) {
  return ARTICLE_IDS.map((articleId) => getArticle(language, articleId));
}
