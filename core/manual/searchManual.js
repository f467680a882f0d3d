import MiniSearch from 'minisearch';
import { getArticle, listArticles } from './manual.js';
import { listSearchTerms } from './searchTerms.js';

const MIN_FUZZY_TERM_LENGTH = 6;
const MIN_RELATIVE_SCORE = 0.2;

const indexesByLanguage = {};

/** A long word may have one typo. Short words and word pairs must match exactly. */
function getMaxEditDistance(term) {
  return term.length >= MIN_FUZZY_TERM_LENGTH && !term.includes(' ') ? 1 : 0;
}

function buildIndex(language) {
  const index = new MiniSearch({
    fields: ['title', 'body', 'keywords', 'questions'],
    tokenize: (text) => listSearchTerms(language, text),
    searchOptions: {
      boost: { keywords: 2, body: 0.5 },
      fuzzy: getMaxEditDistance,
    },
  });
  index.addAll(listArticles(language));
  return index;
}

/** Returns the article that best matches `question`, then those with a comparable score. */
export function searchManual(language, question) {
  indexesByLanguage[language] ??= buildIndex(language);
  const results = indexesByLanguage[language].search(question);
  return results
    .filter(({ score }) => score >= results[0].score * MIN_RELATIVE_SCORE)
    .map(({ id }) => getArticle(language, id));
}
