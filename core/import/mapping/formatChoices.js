import { COLUMN_FIELDS, FORMAT_VALUES } from './columnFields.js';

/**
 * Returns the formats that affect how a mapped column is read, as
 * `[{ name, sample, isAssumed, options: [{ value, reading }] }]`. `reading` is `sample` parsed with
 * that value. `isAssumed` marks a format that the column's own cells could not decide.
 */
export function listFormatChoices(column) {
  const { parse, formatName, isWeight } = COLUMN_FIELDS[column.field];
  const names = [formatName, isWeight && 'weightUnit'].filter(Boolean);
  const cells = column.ambiguousCell ? [column.ambiguousCell, ...column.samples] : column.samples;
  return names.flatMap((name) => {
    const listOptions = (cell) =>
      FORMAT_VALUES[name].map((value) => ({
        value,
        reading: parse(cell, { ...column, [name]: value }),
      }));
    const sample = cells.find((cell) => hasDifferentReadings(listOptions(cell)));
    const isAssumed =
      name === formatName && Boolean(column.ambiguousCell) && !column.isFormatChosen;
    return sample === undefined ? [] : [{ name, sample, isAssumed, options: listOptions(sample) }];
  });
}

function hasDifferentReadings(options) {
  return new Set(options.map(({ reading }) => JSON.stringify(reading))).size > 1;
}
