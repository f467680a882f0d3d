import { stemmer as stemEnglishWord } from '@orama/stemmers/english';
import { stemmer as stemItalianWord } from '@orama/stemmers/italian';
import SearchableMap from 'minisearch/SearchableMap';
import { splitWords } from '../text/splitWords.js';
import synonymGroups from './searchData/synonyms.json' with { type: 'json' };

const STEMMERS_BY_LANGUAGE = { en: stemEnglishWord, it: stemItalianWord };
const SYNONYM_GROUP_PREFIX = '#';
const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

export function isSynonymGroup(term) {
  return term.startsWith(SYNONYM_GROUP_PREFIX) && !isBigram(term);
}

export function isBigram(term) {
  return term.includes(' ');
}

/** The percent sign counts as a word, whose stem is the same in both languages. */
function listWords(text) {
  return splitWords(text.replace(/%/g, ' percent '));
}

function getMaxEditDistance(word) {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) {
    return 0;
  }
  return word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/**
 * Returns a function from a sentence to its search terms: stems, synonym groups and bigrams.
 * "my coins" gives "my", "coin", "#item" and "my #item". A word whose stem is in neither
 * `corpusText` nor a synonym group is replaced with the closest word that is, if any is close.
 */
export function createTokenizer(language, corpusText) {
  const stemWord = STEMMERS_BY_LANGUAGE[language];
  const groupsByWord = new Map(
    Object.entries(synonymGroups).flatMap(([name, wordsByLanguage]) =>
      listWords(wordsByLanguage[language]).map((word) => [word, SYNONYM_GROUP_PREFIX + name]),
    ),
  );
  const knownWords = new Set([...groupsByWord.keys(), ...listWords(corpusText)]);
  const stemsByWord = new Map([...knownWords].map((word) => [word, stemWord(word)]));
  const knownStems = new Set(stemsByWord.values());
  const dictionary = SearchableMap.from(stemsByWord);
  const getStem = (word) => stemsByWord.get(word) ?? stemWord(word);
  const groupsByStem = new Map([...groupsByWord].map(([word, group]) => [getStem(word), group]));

  function correctSpelling(word) {
    if (knownStems.has(getStem(word))) {
      return word;
    }
    const [closestMatch] = [...dictionary.fuzzyGet(word, getMaxEditDistance(word))]
      .map(([knownWord, [, editDistance]]) => ({ knownWord, editDistance }))
      .sort((left, right) => left.editDistance - right.editDistance);
    return closestMatch?.knownWord ?? word;
  }

  /** The exact word takes precedence, because "account" and "accountant" share a stem. */
  function findGroup(word) {
    return groupsByWord.get(word) ?? groupsByStem.get(getStem(word));
  }

  return function tokenizeSentence(sentence) {
    const words = listWords(sentence).map(correctSpelling);
    const tokens = words.map((word) => findGroup(word) ?? getStem(word));
    const bigrams = tokens.slice(1).map((token, index) => `${tokens[index]} ${token}`);
    return [...new Set([...words.map(getStem), ...tokens, ...bigrams])];
  };
}
