import { useMemo, useState } from 'react';
import { applyRowEdits, sumRows } from '../../core/import/rows/itemRow.js';
import { useImportSubmission } from './useImportBatches.js';
import { useRowEdits } from './useRowEdits.js';

function groupRowsByStatus(rows) {
  const rowsByStatus = { valid: [], invalid: [], skipped: [] };
  for (const row of rows) {
    rowsByStatus[row.status].push(row);
  }
  return rowsByStatus;
}

/** A preview with the user's fixes and ticks applied. Likely duplicates start unticked. */
export function useSpreadsheetReview({ rows, duplicateRowNumbers }, fileName) {
  const { fieldsByRowNumber, ...rowEdits } = useRowEdits();
  const [excludedRowNumbers, setExcludedRowNumbers] = useState(duplicateRowNumbers);
  const rowsByStatus = useMemo(
    () => groupRowsByStatus(applyRowEdits(rows, fieldsByRowNumber)),
    [rows, fieldsByRowNumber],
  );
  const selectedRows = useMemo(
    () => rowsByStatus.valid.filter(({ rowNumber }) => !excludedRowNumbers.has(rowNumber)),
    [rowsByStatus, excludedRowNumbers],
  );
  const totals = useMemo(() => sumRows(selectedRows), [selectedRows]);
  const submission = useImportSubmission('spreadsheetImport', () => ({
    source: 'spreadsheet',
    fileName,
    rows: selectedRows.map(({ fields }) => fields),
  }));

  function toggleRow(rowNumber) {
    const rowNumbers = new Set(excludedRowNumbers);
    if (!rowNumbers.delete(rowNumber)) {
      rowNumbers.add(rowNumber);
    }
    setExcludedRowNumbers(rowNumbers);
  }

  return {
    ...rowEdits,
    rowsByStatus,
    selectedRowCount: selectedRows.length,
    excludedRowNumbers,
    totals,
    submission,
    toggleRow,
    selectAllRows: () => setExcludedRowNumbers(new Set()),
  };
}
