import { ITEM_FIELD_DEFAULTS } from '../../items/item.js';
import { validateItem } from '../../items/validateItem.js';
import { CUSTOM_TYPE_ID, findPresetType } from '../../itemTypes/itemTypes.js';
import { findExchangeRate } from '../../prices/priceHistory.js';
import { mentionsOtherMetal } from '../cells/keywords.js';
import { memoize } from '../memoize.js';
import { matchCustomType, matchItemType, matchPreset } from '../types/matchItemType.js';
import { parseItemName } from '../types/parseItemName.js';
import { findMisreadPrice, resolvePrice } from './resolvePrice.js';

const TYPE_FIELDS = ['typeId', 'name', 'grossWeightGrams', 'purity', 'fineGoldGrams'];
const COST_FIELDS = ['unitPrice', 'currencyUnitsPerEur'];

/** The fields whose errors are only a consequence of a problem with the key's field. */
const DEPENDENT_FIELDS = {
  metal: TYPE_FIELDS,
  typeId: TYPE_FIELDS,
  grossWeightGrams: TYPE_FIELDS,
  totalGrossWeightGrams: TYPE_FIELDS,
  fineGoldGrams: TYPE_FIELDS,
  totalFineGoldGrams: TYPE_FIELDS,
  purity: TYPE_FIELDS,
  quantity: COST_FIELDS,
  totalPrice: COST_FIELDS,
  origin: COST_FIELDS,
  purchaseDate: ['currencyUnitsPerEur'],
};

/** A problem with one of these fields already explains an implausible price. */
const LOW_PRICE_CAUSES = ['row', 'metal', 'currency'];

// "2 sterline" and "5 sterline" are also the face values of larger coins.
const SOVEREIGN_FACE_VALUES = [2, 5];

/**
 * Returns `buildItem(values, cellProblems)`, which turns the parsed values of a spreadsheet row or
 * an invoice line, keyed as COLUMN_FIELDS, into `{ fields, problems }`. A problem is
 * `{ field, code, text? }`, and `fields` is a valid item when there is none.
 */
export function createItemBuilder({ defaults, today, dailyRows }) {
  const findUsdRate = createUsdRateFinder(dailyRows);
  const describeName = memoize((text) => {
    const name = parseItemName(text);
    const key = [name.weightGrams, name.sizeRatio, name.purity, name.year, ...name.words].join();
    return Object.assign(name, { key, isOtherMetal: mentionsOtherMetal(text) });
  });
  const matchType = memoize((cacheKey, { name, measures }) => matchItemType(name, measures));

  function resolveType(values, description, quantity) {
    const measures = getMeasures(values, quantity);
    if (values.typeId === CUSTOM_TYPE_ID) {
      return matchCustomType(measures);
    }
    if (findPresetType(values.typeId)) {
      return matchPreset(findPresetType(values.typeId));
    }
    const name = describeName(description);
    if (name.isOtherMetal) {
      return { fields: {}, errorCode: 'otherMetal' };
    }
    const { grossWeightGrams, fineGoldGrams, purity } = measures;
    const weightKey =
      (grossWeightGrams ?? fineGoldGrams) && `${grossWeightGrams} ${fineGoldGrams} ${quantity}`;
    return matchType(`${name.key} ${purity} ${weightKey}`, { name, measures });
  }

  return function buildItem(values, cellProblems = []) {
    const description = [values.name, values.type, values.metal].filter(Boolean).join(' ; ');
    // A row named "Sterline" is not one piece, though a row in that category can be.
    const { isPlural } = describeName(values.name ?? description);
    const count = resolveQuantity(
      values,
      values.typeId ? {} : describeName(description),
      isPlural ? null : defaults.quantity,
    );
    const type = resolveType(values, description, count.quantity);
    const fields = {
      ...ITEM_FIELD_DEFAULTS,
      name: values.name ?? values.type ?? null,
      quantity: count.quantity,
      purchaseDate: values.purchaseDate ?? defaults.purchaseDate,
      origin: values.origin ?? defaults.origin,
      seller: values.seller ?? null,
      invoiceNumber: values.invoiceNumber ?? null,
      storageLocation: values.storageLocation ?? null,
      notes: values.notes ?? null,
    };
    Object.assign(fields, type.fields);
    const price = resolvePrice(values, fields, { defaults, findUsdRate });
    Object.assign(fields, price.fields);

    const problems = [...cellProblems];
    addProblem(problems, type.errorCode && { field: 'typeId', code: type.errorCode });
    addProblem(problems, count.problem);
    addProblem(problems, price.problem);
    const errors = validateItem(fields, { today });
    for (const field in errors) {
      addProblem(problems, { field, code: errors[field] });
    }
    if (!problems.some(({ field }) => LOW_PRICE_CAUSES.includes(field))) {
      addProblem(problems, findMisreadPrice(values, fields));
    }
    return { fields, problems };
  };
}

function addProblem(problems, problem) {
  const isCausedBy = ({ field }) =>
    field === problem.field || DEPENDENT_FIELDS[field]?.includes(problem.field);
  if (problem && !problems.some(isCausedBy)) {
    problems.push(problem);
  }
}

/** findExchangeRate scans its rows, so it gets only those of the date's month and the one before. */
function createUsdRateFinder(dailyRows) {
  const getMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const rowsByMonth = [];
  for (const row of dailyRows) {
    (rowsByMonth[getMonthIndex(row.date)] ??= []).push(row);
  }
  return memoize((date) => {
    const monthIndex = getMonthIndex(date);
    return findExchangeRate(rowsByMonth.slice(monthIndex - 1, monthIndex + 1).flat(), date);
  });
}

function getMeasures(values, quantity) {
  const divideByQuantity = (totalGrams) =>
    totalGrams && quantity > 0 ? totalGrams / quantity : null;
  return {
    grossWeightGrams: values.grossWeightGrams ?? divideByQuantity(values.totalGrossWeightGrams),
    fineGoldGrams: values.fineGoldGrams ?? divideByQuantity(values.totalFineGoldGrams),
    purity: values.purity ?? null,
    quantity,
  };
}

/** A count in the name ("3 sterline") replaces a missing quantity, and must not contradict one. */
function resolveQuantity(values, { pieceCount, words }, defaultQuantity) {
  const quantity = values.quantity ?? pieceCount ?? defaultQuantity;
  if (!pieceCount || values.quantity === pieceCount) {
    return { quantity, problem: null };
  }
  const canBeFaceValue =
    words.has('sovereign') && !words.has('x') && SOVEREIGN_FACE_VALUES.includes(pieceCount);
  const isUnclear = quantity !== pieceCount || canBeFaceValue;
  return { quantity, problem: isUnclear ? { field: 'quantity', code: 'countInName' } : null };
}
