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

/** Returns `{ id, title, body }`. Quoted text in `body` is the exact label of a control. */
export function getArticle(language, articleId) {
  const { title, paragraphs } = ARTICLES_BY_LANGUAGE[language][articleId];
  return { id: articleId, title, body: paragraphs.join('\n\n') };
}

export function listArticles(language) {
  return ARTICLE_IDS.map((articleId) => getArticle(language, articleId));
}

/** Returns the ids of the other articles in the section of `articleId`. */
export function listSiblingArticleIds(articleId) {
  return Object.values(ARTICLE_IDS_BY_SECTION)
    .find((articleIds) => articleIds.includes(articleId))
    .filter((siblingId) => siblingId !== articleId);
}
