import { PRESET_TYPES } from '../../itemTypes/itemTypes.js';
import { GRAMS_PER_UNIT } from '../cells/weight.js';
import { isFaceValue, parseItemName } from './parseItemName.js';
import { COUNTRIES } from './vocabulary.js';

/** Looser names than a preset's own, which rank below them. */
const EXTRA_ALIASES = {
  sovereign: ['sovereign 1 pound'],
  marengo_fr: ['20 franchi', 'marengo 20 franchi'],
  lire_100_1931: ['100 lire'],
  maple_1oz: ['maple 50 dollari'],
  eagle_1oz: ['eagle 50 dollari'],
  buffalo_1oz: ['buffalo 50 dollari'],
  philharmonic_1oz: ['filarmonica 100 euro'],
  kangaroo_1oz: ['canguro 100 dollari'],
  mx_50_pesos: ['50 pesos'],
  us_20_dollars: ['20 dollari', 'gaudens'],
};

/** The years of the coins whose name was also used for another weight or alloy. */
const MINTING_YEARS = {
  lire_50: [1800, 1927],
  lire_100: [1800, 1927],
  lire_100_1931: [1931, 1936],
  eagle_1oz: [1986, Infinity],
  britannia_22k: [1987, 2012],
  britannia_1oz: [2013, Infinity],
  panda_1oz: [1982, 2015],
  panda_30g: [2016, Infinity],
  us_20_dollars: [1800, 1933],
  us_10_dollars: [1800, 1933],
  us_5_dollars: [1800, 1933],
  ru_5_roubles: [1897, 1911],
  ru_10_roubles: [1898, 1982],
};

/** The series whose names other countries gave to coins of other weights. */
const COUNTRIES_BY_SERIES = {
  sovereign: 'uk',
  mx: 'mexico',
  at: 'austria',
  us: 'usa',
  de: 'germany',
  nl: 'netherlands',
};

const ALIASES_BY_FIRST_WORD = new Map();
for (const preset of PRESET_TYPES) {
  indexAliases([...Object.values(preset.names), ...preset.aliases], { preset, rank: 0 });
  indexAliases(EXTRA_ALIASES[preset.id] ?? [], { preset, rank: 1 });
}

/** Fractional sizes are left out: they are reached from the full size through listSeriesPresets. */
function indexAliases(names, { preset, rank }) {
  const wordLists = names
    .filter((name) => !name.includes('1/'))
    .map(parseItemName)
    .filter(({ sizeRatio }) => sizeRatio === null)
    .map(({ words }) => [...words].filter((word) => !(word in GRAMS_PER_UNIT)));
  for (const words of new Map(wordLists.map((list) => [list.join(), list])).values()) {
    const aliases = ALIASES_BY_FIRST_WORD.get(words[0]) ?? [];
    ALIASES_BY_FIRST_WORD.set(words[0], [...aliases, { preset, rank, words }]);
  }
}

function getSeries({ id, group }) {
  return group === 'other_coin' ? id.split('_')[0] : group;
}

/** Returns every size of the coin or bar `preset`. */
export function listSeriesPresets(preset) {
  const series = getSeries(preset);
  return PRESET_TYPES.filter((candidate) => getSeries(candidate) === series);
}

/**
 * Returns `{ presets, isCertain }` for a result of parseItemName, with the most specific match
 * first. `isCertain` is false when the name could also mean a coin of another weight.
 */
export function findNamedPresets({ words, year }) {
  const aliases = [...words]
    .flatMap((word) => ALIASES_BY_FIRST_WORD.get(word) ?? [])
    .filter((alias) => alias.words.every((word) => words.has(word)))
    // Bars are sold under coins' names: "Lingotto Britannia 10 g".
    .filter((alias) => !words.has('bar') || words.has('coin') || alias.preset.group === 'bar')
    .sort(compareAliases);
  const bestAliases = aliases.filter(
    (alias) => !aliases.some((other) => isMoreSpecific(other, alias)),
  );
  const presets = [...new Set(bestAliases.map(({ preset }) => preset))];
  const presetsOfYear = presets.filter((preset) => wasMintedIn(preset, year));
  if (presetsOfYear.length === 0) {
    return { presets, isCertain: false };
  }
  const hasUnknownFaceValue = [...words].some(
    (word) => isFaceValue(word) && !aliases.some((alias) => alias.words.includes(word)),
  );
  // The 1930s coin of this name is far lighter and has no preset.
  const needsYear = words.has('50 lire') && year === null;
  const isUncertain =
    hasUnknownFaceValue ||
    needsYear ||
    words.has('set') ||
    namesOtherCountry(words, presetsOfYear[0]);
  return { presets: presetsOfYear, isCertain: !isUncertain };
}

function compareAliases(left, right) {
  return (
    left.rank - right.rank ||
    right.words.length - left.words.length ||
    right.preset.purity - left.preset.purity
  );
}

/** "Marengo svizzero" is more specific than "marengo", and "40 franchi" than "napoleone". */
function isMoreSpecific(alias, other) {
  const hasFaceValue = alias.words.some(isFaceValue);
  if (
    hasFaceValue !== other.words.some(isFaceValue) &&
    getSeries(alias.preset) === getSeries(other.preset)
  ) {
    return hasFaceValue && alias.preset.fineGoldGrams !== other.preset.fineGoldGrams;
  }
  return (
    alias.words.length > other.words.length &&
    other.words.every((word) => alias.words.includes(word))
  );
}

function namesOtherCountry(words, preset) {
  const ownCountry = COUNTRIES_BY_SERIES[getSeries(preset)];
  return (
    Boolean(ownCountry) && COUNTRIES.some((country) => country !== ownCountry && words.has(country))
  );
}

function wasMintedIn(preset, year) {
  const years = MINTING_YEARS[preset.id];
  return !years || year === null || (year >= years[0] && year <= years[1]);
}
