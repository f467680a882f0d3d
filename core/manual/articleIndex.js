import MiniSearch from 'minisearch';
import { createTokenizer, isBigram, isSynonymGroup } from './searchTerms.js';

// These values were chosen by cross-validation on the indexed questions. The high `k` lets a term
// that recurs in an article's questions outweigh one that occurs there once.
const BM25_PARAMETERS = { k: 3, b: 0.7, d: 0 };
const SYNONYM_GROUP_WEIGHT = 1.5;
const BIGRAM_WEIGHT = 0.4;

function getTermWeight(term) {
  if (isBigram(term)) {
    return BIGRAM_WEIGHT;
  }
  return isSynonymGroup(term) ? SYNONYM_GROUP_WEIGHT : 1;
}

/** Bigrams do not span lines. The title and the keywords are repeated to double their weight. */
function buildDocument({ id, title, body, keywords, questions }) {
  const keyLines = [title, ...keywords.split(' ')];
  return { id, text: [...keyLines, ...keyLines, body, ...questions].join('\n') };
}

/** Returns a MiniSearch index of `articles`, each `{ id, title, body, keywords, questions }`. */
export function buildArticleIndex(language, articles) {
  const documents = articles.map(buildDocument);
  const tokenizeSentence = createTokenizer(language, documents.map(({ text }) => text).join('\n'));
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split('\n').flatMap(tokenizeSentence),
    searchOptions: { bm25: BM25_PARAMETERS, boostTerm: getTermWeight },
  });
  index.addAll(documents);
  return index;
}
