import { stemmer as stemEnglishWord } from '@orama/stemmers/english';
import { stemmer as stemItalianWord } from '@orama/stemmers/italian';
import { stopwords as ENGLISH_STOP_WORDS } from '@orama/stopwords/english';
import { stopwords as ITALIAN_STOP_WORDS } from '@orama/stopwords/italian';
import { splitWords } from '../text/splitWords.js';

function createWordSet(...texts) {
  return new Set(texts.flatMap(splitWords));
}

// The kind of coin or bar says nothing about the topic, so all of them count as one word.
const ITEM_WORDS = createWordSet(
  'coin coins bar bars ingot ingots sovereign sovereigns krugerrand krugerrands marengo marenghi',
  'moneta monete lingotto lingotti lingottino lingottini sterlina sterline',
);

// A modifier is too common to match alone, so it counts only in a pair: "where sell", "not arrive".
const LANGUAGE_RULES = {
  en: {
    stemWord: stemEnglishWord,
    stopWords: createWordSet(...ENGLISH_STOP_WORDS, 'a gold app zecchino want need please just'),
    modifiers: createWordSet(
      'where who why should not cannot only up down more much many one two',
      'get got keep make put take go see show say know use done like way thing something every',
    ),
  },
  it: {
    stemWord: stemItalianWord,
    stopWords: createWordSet(
      ...ITALIAN_STOP_WORDS,
      'oro app zecchino posso può voglio vorrei cosa',
    ),
    modifiers: createWordSet(
      'dove chi perché non quanto quante devo più solo due tre dopo già ogni stesso',
      'fare fammi avere vedere tenere tengo usare dire dato via modo serve',
    ),
  },
};

/** Returns the stem of each significant word of `text`, and each pair of adjacent ones. */
export function listSearchTerms(language, text) {
  const { stemWord, stopWords, modifiers } = LANGUAGE_RULES[language];
  const words = splitWords(text).filter((word) => modifiers.has(word) || !stopWords.has(word));
  const stems = words.map((word) => (ITEM_WORDS.has(word) ? 'coin' : stemWord(word)));
  const unigrams = stems.filter((stem, index) => !modifiers.has(words[index]));
  const bigrams = stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`);
  return [...unigrams, ...bigrams];
}
