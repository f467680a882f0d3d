// searchData/ holds, for each article, the keywords and the example questions with which users
// describe that need. They are model-written, and are searched but never shown. When a question
// finds the wrong article, add it there; add a word with many equivalents to synonyms.json.
import { stopwords as englishStopWords } from '@orama/stopwords/english';
import { stopwords as italianStopWords } from '@orama/stopwords/italian';
import { splitWords } from '../text/splitWords.js';
import { buildArticleIndex } from './articleIndex.js';
import { getArticle, listArticles } from './manual.js';
import englishPhrases from './searchData/englishPhrases.json' with { type: 'json' };
import italianPhrases from './searchData/italianPhrases.json' with { type: 'json' };
import { isSynonymGroup } from './searchTerms.js';

const PHRASES_BY_LANGUAGE = { en: englishPhrases, it: italianPhrases };
const STOP_WORDS_BY_LANGUAGE = {
  // The English list lacks "a", which would otherwise count as Italian.
  en: new Set(['a', ...englishStopWords.flatMap(splitWords)]),
  it: new Set(italianStopWords.flatMap(splitWords)),
};
const MIN_SCORE_PER_TERM = 5.5;
const MIN_RELATIVE_SCORE = 0.2;

const indexesByLanguage = {};

function getIndex(language) {
  const phrasesByArticleId = PHRASES_BY_LANGUAGE[language];
  indexesByLanguage[language] ??= buildArticleIndex(
    language,
    listArticles(language).map((article) => ({ ...article, ...phrasesByArticleId[article.id] })),
  );
  return indexesByLanguage[language];
}

/** Orders the languages by their stop words in `question`. `appLanguage` wins a tie. */
function rankLanguages(appLanguage, question) {
  const words = splitWords(question);
  const countStopWords = (language) =>
    words.filter((word) => STOP_WORDS_BY_LANGUAGE[language].has(word)).length;
  const languages = [...new Set([appLanguage, ...Object.keys(PHRASES_BY_LANGUAGE)])];
  return languages.sort((left, right) => countStopWords(right) - countStopWords(left));
}

/** An unrelated question matches only common words, which score low and are in no synonym group. */
function isRelevant({ score, queryTerms }) {
  return queryTerms.some(isSynonymGroup) || score / queryTerms.length >= MIN_SCORE_PER_TERM;
}

/**
 * Returns the article that best matches `question`, then those with a comparable score.
 * The articles are in `appLanguage`; `question` may be in either language.
 */
export function searchManual(appLanguage, question) {
  for (const language of rankLanguages(appLanguage, question)) {
    const results = getIndex(language).search(question);
    if (results.length > 0 && isRelevant(results[0])) {
      return results
        .filter(({ score }) => score >= results[0].score * MIN_RELATIVE_SCORE)
        .map(({ id }) => getArticle(appLanguage, id));
    }
  }
  return [];
}
