import { normalizeCell } from '../cells/cell.js';
import { KARAT_SOURCE, parsePurityCell } from '../cells/purity.js';
import { GRAMS_PER_UNIT } from '../cells/weight.js';
import { COUNTABLE_WORDS, DENOMINATIONS, tokenizeName } from './vocabulary.js';

const KARAT_PATTERN = new RegExp(`^(${KARAT_SOURCE})$`);
const FINENESS_PATTERN =
  /^(0?[.,])?(333|375|585|750|900|916[67]?|917|986|995|9999?)([.,]\d\d?)?(\/1000)?$/;
const YEAR_PATTERN = /^(1[789]|20)\d\d(\/\d+)?$/;
const PLURAL_PATTERN =
  /\b(sterline|marenghi|lingotti|lingottini|sovereigns|krugerrands|eagles|bars)\b/;
const FACE_VALUE_PATTERN = /^(\d\d?|100)$/;
const ROUND_THOUSANDS_PATTERN = /^1[.,]000$/;

/**
 * Splits an item's name into what identifies its type. Each number is null if the name lacks it.
 *
 *   words         canonical words; a face value is one word, such as '20 franc'
 *   isPlural      "Sterline"
 *   weightGrams   "10 g", "gr. 10", "1/2 oz"
 *   sizeRatio     "mezza", "1/4", "double"
 *   purity        "18 kt", "750"
 *   year          the year of minting
 *   pieceCount    "3 sterline", "Krugerrand x 2"
 */
export function parseItemName(name) {
  const text = normalizeCell(name);
  const tokens = tokenizeName(text);
  const facts = { weightGrams: null, sizeRatio: null, purity: null, year: null, pieceCount: null };
  const words = new Set();
  tokens.forEach((token, index) => {
    if (!isNumberToken(token)) {
      words.add(token);
    } else if (DENOMINATIONS.has(tokens[index + 1]) && !YEAR_PATTERN.test(token)) {
      words.add(`${token} ${tokens[index + 1]}`);
    } else if (followsDenomination(tokens, index)) {
      words.add(`${token} ${tokens[index - 1]}`);
    } else {
      const [key, value] = interpretNumber(tokens, index);
      if (key) {
        facts[key] ??= value;
      }
    }
  });
  if (facts.weightGrams === null) {
    // "Lingotto oncia" has a unit and no number.
    const bareUnit = ['oz', 'kg'].find((unit) => words.has(unit));
    facts.weightGrams = GRAMS_PER_UNIT[bareUnit] ?? null;
  }
  return { words, isPlural: PLURAL_PATTERN.test(text), ...facts };
}

export function isFaceValue(word) {
  return word.includes(' ');
}

function isNumberToken(token = '') {
  return token !== '' && token < 'a';
}

/** Tests for the 20 of "Lire 20", as opposed to the 6 of "20 lire 6 g". */
function followsDenomination(tokens, index) {
  return (
    DENOMINATIONS.has(tokens[index - 1]) &&
    FACE_VALUE_PATTERN.test(tokens[index]) &&
    !FACE_VALUE_PATTERN.test(tokens[index - 2]) &&
    interpretNumber(tokens, index).length === 0
  );
}

function parseNumberToken(token) {
  const [numerator, denominator = 1] = token.replace(',', '.').split('/');
  return numerator / denominator;
}

/** Returns `[key, value]` for the number at `index`, from its form and its adjacent words. */
function interpretNumber(tokens, index) {
  const token = tokens[index];
  const previous = tokens[index - 1];
  const next = tokens[index + 1] ?? '';
  const value = parseNumberToken(token);
  const unit = findAdjacentUnit(tokens, index);
  if (unit) {
    const isKilogram = unit === 'g' && ROUND_THOUSANDS_PATTERN.test(token);
    return ['weightGrams', isKilogram ? GRAMS_PER_UNIT.kg : value * GRAMS_PER_UNIT[unit]];
  }
  if (KARAT_PATTERN.test(next) || (FINENESS_PATTERN.test(token) && previous !== 'n')) {
    return ['purity', parsePurityCell(token)];
  }
  if (YEAR_PATTERN.test(token)) {
    return ['year', parseInt(token, 10)];
  }
  if (/^1\/|\/1$/.test(token) || (value > 0 && value < 1)) {
    return ['sizeRatio', value];
  }
  const isCount = previous === 'x' || next === 'x' || COUNTABLE_WORDS.has(next);
  return isCount && value > 1 ? ['pieceCount', value] : [];
}

/** A unit between two numbers ("oro 750 gr. 12", "10 g 999") goes to the one that can be a weight. */
function findAdjacentUnit(tokens, index) {
  const getUnit = (token) => (Object.hasOwn(GRAMS_PER_UNIT, token) ? token : null);
  const canBeWeight = (token) =>
    isNumberToken(token) && !FINENESS_PATTERN.test(token) && !YEAR_PATTERN.test(token);
  const nextUnit = getUnit(tokens[index + 1]);
  if (nextUnit && (canBeWeight(tokens[index]) || !isNumberToken(tokens[index + 2]))) {
    return nextUnit;
  }
  return canBeWeight(tokens[index]) && !canBeWeight(tokens[index - 2])
    ? getUnit(tokens[index - 1])
    : null;
}
