import { COLUMN_FIELDS } from './columnFields.js';

export function hasField(mapping, field) {
  return mapping.columns.some((column) => column.field === field);
}

/** Maps a column to `field`, which leaves any other column unless it can have several. */
export function assignField(mapping, columnIndex, field) {
  const isExclusive = !COLUMN_FIELDS[field]?.combine;
  const columns = mapping.columns.map((column) => {
    if (column.index === columnIndex) {
      return { ...column, field, isFormatChosen: false, ambiguousCell: null };
    }
    return isExclusive && column.field === field ? { ...column, field: null } : column;
  });
  return { ...mapping, columns };
}

/** Sets the option `name`, a key of FORMAT_VALUES, to the user's choice. */
export function chooseFormat(mapping, columnIndex, name, value) {
  const columns = mapping.columns.map((column) =>
    column.index === columnIndex
      ? { ...column, [name]: value, isFormatChosen: column.isFormatChosen || name !== 'weightUnit' }
      : column,
  );
  return { ...mapping, columns };
}
