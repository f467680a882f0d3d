// A city row is `[name, region, latitude, longitude, searchNames]`; `region` is an Italian province
// or another country's code. Arrays halve the size of the bundled list, which has Italy's
// cities first, by descending population.
import { splitWords } from '../text/splitWords.js';

const MAX_RESULT_COUNT = 20;
const SEARCH_NAMES_INDEX = 4;

/** Each word starts with a space, so that `includes` finds the start of a word. */
function getSearchName(name) {
  return ` ${splitWords(name).join(' ')}`;
}

export function encodeCityRow({ name, alternateName, region, latitude, longitude }) {
  // L'Aquila is also typed as "laquila" and as "aquila".
  const spellings = [name, name.replace(/['’]/g, ''), name.replace(/^L['’]/, '')];
  const names = [...spellings, alternateName].filter(Boolean);
  return [name, region, latitude, longitude, [...new Set(names.map(getSearchName))]];
}

export function decodeCityRow([name, region, latitude, longitude]) {
  return { name, region, latitude, longitude };
}

/**
 * Returns the cities in whose name every word of `query` starts a word: exact names first, then
 * names that start with `query`, then the rest, each in the order of `cityRows`.
 */
export function searchCities(cityRows, query) {
  const wordPrefixes = splitWords(query).map((word) => ` ${word}`);
  if (wordPrefixes.length === 0) {
    return [];
  }
  const queryName = getSearchName(query);
  const filterRows = (rows, isMatch) => rows.filter((row) => row[SEARCH_NAMES_INDEX].some(isMatch));

  const wordMatches = filterRows(cityRows, (name) =>
    wordPrefixes.every((prefix) => name.includes(prefix)),
  );
  const prefixMatches = filterRows(wordMatches, (name) => name.startsWith(queryName));
  const exactMatches = filterRows(prefixMatches, (name) => name === queryName);
  const rankedRows = new Set([...exactMatches, ...prefixMatches, ...wordMatches]);
  return [...rankedRows].slice(0, MAX_RESULT_COUNT).map(decodeCityRow);
}
