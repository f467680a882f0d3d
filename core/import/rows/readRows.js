import { getCellText, isBlankCell, isBlankRow, listFilledCells } from '../cells/cell.js';
import {
  hasSoldRemark,
  mentionsGold,
  mentionsOtherMetal,
  mentionsSale,
  parseOriginCell,
} from '../cells/keywords.js';
import { forEachInChunks } from '../forEachInChunks.js';
import { hasField } from '../mapping/editMapping.js';
import { classifyRow } from './classifyRow.js';
import { createCellReader } from './createCellReader.js';
import { createItemBuilder } from './createItemBuilder.js';
import { createItemRow } from './itemRow.js';

const INITIAL_SECTION = { otherMetalTitle: null, isSales: false, hasOtherColumns: false };

/**
 * Reads every row of `sheet` except its header and its blank rows. Resolves to item rows (see
 * itemRow.js) and skipped rows, `{ rowNumber, status: 'skipped', reason, label }`, in file order.
 * `dailyRows` is the price history that supplies USD rates.
 */
export async function readRows(sheet, mapping, { today, dailyRows = [], onProgress }) {
  const { headerRowIndex, columns } = mapping;
  const headerCells = sheet.rows[headerRowIndex] ?? [];
  const lastItemRowIndex = findLastItemRowIndex(sheet, columns);
  const readCells = createCellReader(columns);
  const defaults = { ...mapping.defaults, quantity: hasField(mapping, 'quantity') ? null : 1 };
  const buildItem = createItemBuilder({ defaults, today, dailyRows });
  const rows = [];
  let section = applyTitle(INITIAL_SECTION, sheet.name);

  function getRowKind(cells, values, rowIndex) {
    if (rowIndex < headerRowIndex) {
      return 'title';
    }
    if (values.isSold && values.quantity === 0) {
      return 'soldOut';
    }
    return classifyRow(cells, values, {
      headerCells,
      isBelowLastItem: rowIndex > lastItemRowIndex,
    });
  }

  function readRow(cells, rowIndex) {
    if (rowIndex === headerRowIndex || isBlankRow(cells)) {
      return;
    }
    const rowNumber = rowIndex + 1;
    const { values, problems } = readCells(cells);
    const kind = getRowKind(cells, values, rowIndex);
    if (kind !== 'item') {
      const label = listFilledCells(cells)
        .map((cell) => getCellText(cell))
        .join(' · ');
      section = updateSection(section, kind, label);
      rows.push({ rowNumber, status: 'skipped', reason: kind, label });
      return;
    }
    // An unquoted decimal comma splits a price in two and shifts the cells after it.
    const hasExtraCells =
      sheet.delimiter === ',' &&
      headerRowIndex >= 0 &&
      !isBlankRow(cells.slice(headerCells.length));
    const rowProblem = hasExtraCells
      ? { field: 'row', code: 'extraCells' }
      : findRowProblem(values, section);
    const itemValues = values.origin === 'sale' ? { ...values, origin: null } : values;
    rows.push(
      createItemRow(
        rowNumber,
        buildItem(itemValues, rowProblem ? [rowProblem, ...problems] : problems),
      ),
    );
  }

  await forEachInChunks(sheet.rows, readRow, onProgress);
  return rows;
}

function findLastItemRowIndex({ rows }, columns) {
  const keyColumns = columns.filter(({ field }) =>
    ['name', 'type', 'purchaseDate'].includes(field),
  );
  return keyColumns.length === 0
    ? rows.length
    : rows.findLastIndex((cells) => keyColumns.some(({ index }) => !isBlankCell(cells[index])));
}

function updateSection(section, kind, label) {
  if (kind === 'header' || kind === 'otherHeader') {
    return { ...section, hasOtherColumns: kind === 'otherHeader' };
  }
  return kind === 'title' ? applyTitle(section, label) : section;
}

/** A title such as "Argento" or "Vendite" applies until one names gold or purchases. */
function applyTitle(section, title) {
  // "Argento · 0,95" above the table is a quote, not a title.
  if (/ · .*\d/.test(title)) {
    return section;
  }
  const otherMetalTitle = mentionsOtherMetal(title) ? title : section.otherMetalTitle;
  return {
    ...section,
    otherMetalTitle: mentionsGold(title) ? null : otherMetalTitle,
    isSales: !parseOriginCell(title) && (mentionsSale(title) || section.isSales),
  };
}

function findRowProblem(values, { hasOtherColumns, isSales, otherMetalTitle }) {
  if (hasOtherColumns) {
    return { field: 'row', code: 'otherTable' };
  }
  if (values.origin === 'sale' || (isSales && !values.origin) || isMarkedSold(values)) {
    return { field: 'row', code: 'soldRow' };
  }
  if (otherMetalTitle && !values.metal && !mentionsGold(values.name ?? values.type)) {
    return { field: 'metal', code: 'otherMetalSection', text: otherMetalTitle };
  }
  return null;
}

/** In the app's own export, which has `typeId`, the quantity already excludes the pieces sold. */
function isMarkedSold({ typeId, isSold, name, type, notes }) {
  return !typeId && (isSold || [name, type, notes].some((text) => text && hasSoldRemark(text)));
}
