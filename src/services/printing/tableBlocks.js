import { markup } from './markup.js';
import {
  BODY_FONT,
  CELL_PADDING,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  DETAIL_FONT,
  HEADING_HEIGHT,
  estimateTextHeight,
} from './pageMetrics.js';

const ROW_BORDER_HEIGHT = 1;

/**
 * Splits a table into one block per page, each with its own header, because iOS does not repeat
 * `<thead>`. The first block fits `availableHeight` if at least one row does.
 *
 * Each of `columns` is `{ label, getCell, detailLabel?, width?, isNumeric?, total? }`, and the one
 * without a `width` takes the rest. `getCell(row)` and `total` are `{ text, detail?, color? }`.
 */
export function buildTableBlocks({ title, columns, rows }, availableHeight) {
  const sizedColumns = fillColumnWidths(columns);
  const header = buildRow(
    sizedColumns,
    (column) => ({ text: column.label, detail: column.detailLabel }),
    { cellTag: 'th' },
  );
  const bodyRows = rows.map((row) => buildRow(sizedColumns, (column) => column.getCell(row)));
  const totalRow = buildRow(sizedColumns, (column) => column.total ?? {}, { className: 'total' });
  const lastRow = bodyRows.pop();
  // The total stays with the last row, so that it is never alone on a page.
  bodyRows.push({
    height: lastRow.height + totalRow.height,
    content: [lastRow.content, totalRow.content],
  });

  const groups = groupRows(bodyRows, HEADING_HEIGHT + header.height, availableHeight);
  return groups.map(({ height, contents }) => ({
    height,
    content: markup`
      <h2>${title}</h2>
      <table>
        <colgroup>${sizedColumns.map(({ width }) => markup`<col width="${width}">`)}</colgroup>
        <thead>${header.content}</thead>
        <tbody>${contents}</tbody>
      </table>`,
  }));
}

export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

function fillColumnWidths(columns) {
  const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  return columns.map((column) => ({ width: CONTENT_WIDTH - fixedWidth, ...column }));
}

function groupRows(rows, headerHeight, availableHeight) {
  const groups = [{ height: headerHeight, contents: [] }];
  for (const row of rows) {
    const maxHeight = groups.length === 1 ? availableHeight : CONTENT_HEIGHT;
    if (groups.at(-1).height + row.height > maxHeight) {
      groups.push({ height: headerHeight, contents: [] });
    }
    groups.at(-1).height += row.height;
    groups.at(-1).contents.push(row.content);
  }
  return groups.filter(({ contents }) => contents.length > 0);
}

function buildRow(columns, getCell, { cellTag = 'td', className } = {}) {
  let textHeight = 0;
  const cells = columns.map((column) => {
    const { text = '', detail, color } = getCell(column);
    const textWidth = column.width - 2 * CELL_PADDING.horizontal;
    const detailHeight = detail ? estimateTextHeight(detail, textWidth, DETAIL_FONT) : 0;
    textHeight = Math.max(
      textHeight,
      estimateTextHeight(text, textWidth, BODY_FONT) + detailHeight,
    );
    const classNames = `${column.isNumeric ? 'numeric' : ''} ${color ?? ''}`;
    const content = detail ? markup`${text}<small>${detail}</small>` : text;
    return markup`<${cellTag} class="${classNames}">${content}</${cellTag}>`;
  });
  return {
    height: textHeight + 2 * CELL_PADDING.vertical + ROW_BORDER_HEIGHT,
    content: markup`<tr class="${className}">${cells}</tr>`,
  };
}
