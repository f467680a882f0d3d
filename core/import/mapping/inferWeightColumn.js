import { findPresetType } from '../../itemTypes/itemTypes.js';
import { getCellText, listFilledCells } from '../cells/cell.js';
import { findWeightUnit, parseWeightCell } from '../cells/weight.js';
import { matchItemType } from '../types/matchItemType.js';
import { parseItemName } from '../types/parseItemName.js';

const TOTAL_FIELDS = {
  grossWeightGrams: 'totalGrossWeightGrams',
  fineGoldGrams: 'totalFineGoldGrams',
};

/**
 * A header such as "Peso" says neither the unit nor whether the weight is per piece. The rows that
 * name a preset tell both. Returns `column` with its `weightUnit` and `field` set accordingly.
 */
export function inferWeightColumn(column, columns, sampleRows) {
  const samples = sampleRows.map((cells) => describeRow(cells, column, columns));
  const countPresets = (unit) =>
    samples.filter(({ name, readGrams }) => findPreset(name, readGrams(unit))).length;
  const weightUnit =
    findWeightUnit(column.header) ?? (countPresets('oz') > countPresets('g') ? 'oz' : 'g');

  const namedSamples = samples.filter(
    ({ name, readGrams }) => readGrams(weightUnit) && findPreset(name, null),
  );
  const countAgreements = (getDivisor) =>
    namedSamples.filter(
      (sample) =>
        findPreset(sample.name, sample.readGrams(weightUnit) / getDivisor(sample)) ===
        findPreset(sample.name, null),
    ).length;
  const totalField = TOTAL_FIELDS[column.field];
  const isTotal =
    totalField &&
    !columns.some(({ field }) => field === totalField) &&
    countAgreements(({ quantity }) => quantity) > countAgreements(() => 1);
  return { ...column, weightUnit, field: isTotal ? totalField : column.field };
}

function describeRow(cells, column, columns) {
  const getText = (...fields) =>
    listFilledCells(
      columns.filter(({ field }) => fields.includes(field)).map(({ index }) => cells[index]),
    ).join(' ');
  const cell = cells[column.index] ?? '';
  const decimalSeparator = getCellText(cell).includes(',') ? ',' : '.';
  return {
    name: parseItemName(getText('name', 'type')),
    quantity: parseInt(getText('quantity'), 10) || 1,
    readGrams: (weightUnit) => parseWeightCell(cell, { decimalSeparator, weightUnit }),
  };
}

function findPreset(name, grossWeightGrams) {
  return findPresetType(matchItemType(name, { grossWeightGrams }).fields.typeId);
}
