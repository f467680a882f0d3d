import { getCustomFields, getPresetFields } from '../../itemTypes/itemTypes.js';
import { findNamedPresets, listSeriesPresets } from './findNamedPresets.js';

// Users round a coin's weight (8 g for a sovereign), but a 30 g bar is not a 1 oz bar.
const COIN_WEIGHT_TOLERANCE = 0.045;
const BAR_WEIGHT_TOLERANCE = 0.005;
const COIN_PURITY_TOLERANCE = 0.03;
const MIN_PRESET_BAR_PURITY = 0.999;
const UNKNOWN_TYPE_FIELDS = {
  typeId: null,
  grossWeightGrams: null,
  purity: null,
  fineGoldGrams: null,
};

/**
 * Decides the type of an item from its name (a result of parseItemName) and the per-piece
 * `{ grossWeightGrams, fineGoldGrams, purity, quantity }` that its row states, each optional.
 * Returns `{ fields, errorCode }`. With an `errorCode`, `fields` is what the editor starts from.
 */
export function matchItemType(name, stated) {
  const measures = {
    grossWeightGrams: stated.grossWeightGrams ?? name.weightGrams,
    fineGoldGrams: stated.fineGoldGrams ?? null,
    purity: stated.purity ?? name.purity,
  };
  const named = findNamedPresets(name);
  if (named.presets.length === 0 || name.words.has('jewel')) {
    return matchCustomType(measures);
  }
  const columnGrams = stated.grossWeightGrams ?? stated.fineGoldGrams ?? null;
  const { presets, errorCode } = selectSize(name, named, {
    columnGrams,
    quantity: stated.quantity,
  });
  if (named.presets.every(isBar)) {
    return matchBar(presets, {
      ...measures,
      nameGrams: name.weightGrams,
      defaultPurity: named.presets[0].purity,
      quantity: stated.quantity,
    });
  }
  if (errorCode) {
    return { fields: UNKNOWN_TYPE_FIELDS, errorCode };
  }
  const preset = presets.find(
    ({ purity }) => (measures.purity ?? 1) >= purity - COIN_PURITY_TOLERANCE,
  );
  return preset
    ? matchPreset(preset)
    : { fields: UNKNOWN_TYPE_FIELDS, errorCode: 'purityMismatch' };
}

export function matchPreset(preset) {
  const { name, ...fields } = getPresetFields(preset, 'en');
  return { fields, errorCode: null };
}

/** Any two of the three measures give the third. A fine weight alone counts as pure gold. */
export function matchCustomType({ grossWeightGrams = null, fineGoldGrams = null, purity = null }) {
  if (fineGoldGrams !== null && (grossWeightGrams === null || purity === null)) {
    const grossGrams = grossWeightGrams ?? fineGoldGrams / (purity ?? 1);
    return matchCustomType({
      grossWeightGrams: grossGrams,
      purity: purity ?? fineGoldGrams / grossGrams,
    });
  }
  if (grossWeightGrams === null && purity === null) {
    return { fields: UNKNOWN_TYPE_FIELDS, errorCode: 'unknownType' };
  }
  return { fields: getCustomFields({ grossWeightGrams, purity }), errorCode: null };
}

function isBar(preset) {
  return preset.group === 'bar';
}

function isClose(value, expected, tolerance) {
  return Math.abs(value / expected - 1) <= tolerance;
}

/** A stated weight may be the gross or the fine one. The closest preset comes first. */
function filterByWeight(presets, grams) {
  const getDeviation = (preset) =>
    Math.min(
      Math.abs(grams / preset.grossWeightGrams - 1),
      Math.abs(grams / preset.fineGoldGrams - 1),
    );
  return presets
    .filter(
      (preset) =>
        getDeviation(preset) <= (isBar(preset) ? BAR_WEIGHT_TOLERANCE : COIN_WEIGHT_TOLERANCE),
    )
    .sort((left, right) => getDeviation(left) - getDeviation(right));
}

function findSizeInSeries(presets, grams) {
  const namedSizes = filterByWeight(presets, grams);
  return namedSizes.length > 0 ? namedSizes : filterByWeight(listSeriesPresets(presets[0]), grams);
}

function haveSameWeight(presets) {
  return presets.every(({ fineGoldGrams }) => fineGoldGrams === presets[0].fineGoldGrams);
}

/** Narrows the named presets by the size in the name, then by the weight column. */
function selectSize(name, named, { columnGrams, quantity }) {
  const nameGrams =
    name.weightGrams ?? (name.sizeRatio && name.sizeRatio * named.presets[0].fineGoldGrams);
  const presets = nameGrams ? findSizeInSeries(named.presets, nameGrams) : named.presets;
  const isDecided = name.weightGrams !== null || (named.isCertain && haveSameWeight(named.presets));
  if (presets.length === 0) {
    return { presets, errorCode: 'weightMismatch' };
  }
  if (columnGrams === null) {
    return isDecided ? { presets } : { presets: [], errorCode: 'ambiguousType' };
  }
  // The column may hold the weight of the whole row.
  if (isDecided && filterByWeight(presets, columnGrams / quantity).length > 0) {
    return { presets };
  }
  const sizes = nameGrams
    ? filterByWeight(presets, columnGrams)
    : findSizeInSeries(presets, columnGrams);
  return { presets: sizes, errorCode: sizes.length === 0 ? 'weightMismatch' : null };
}

/** A bar of a size or a purity that has no preset is a custom item. */
function matchBar([preset], { nameGrams, defaultPurity, quantity, ...measures }) {
  const purity = measures.purity ?? defaultPurity;
  if (preset) {
    return purity >= MIN_PRESET_BAR_PURITY
      ? matchPreset(preset)
      : matchCustomType({ grossWeightGrams: preset.grossWeightGrams, purity });
  }
  const grams = measures.grossWeightGrams ?? measures.fineGoldGrams;
  if (grams === null) {
    return { fields: UNKNOWN_TYPE_FIELDS, errorCode: 'barSizeMissing' };
  }
  if (nameGrams === null) {
    return matchCustomType({ ...measures, purity });
  }
  const isConsistent = [grams, grams / quantity].some((value) =>
    isClose(value, nameGrams, BAR_WEIGHT_TOLERANCE),
  );
  return isConsistent
    ? matchCustomType({ grossWeightGrams: nameGrams, purity })
    : { fields: UNKNOWN_TYPE_FIELDS, errorCode: 'weightMismatch' };
}
