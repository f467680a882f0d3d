import { unzipSync, zipSync } from 'fflate';
import { SSF, read } from 'xlsx';
import { AppError } from '../../errors/appError.js';
import { BYTES_PER_MEGABYTE } from '../../units/fileSize.js';
import { findCurrency } from '../cells/currency.js';
import { convertSerialToDate } from '../cells/date.js';
import { findWeightUnit } from '../cells/weight.js';
import { MAX_UNPACKED_SIZE_BYTES } from './fileLimits.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// XLS files and password-protected XLSX files are compound files.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const DAYS_FROM_1900_TO_1904 = 1462;
const READ_OPTIONS = {
  type: 'array',
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

function hasSignature(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isWorkbook(bytes) {
  return hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE);
}

export function readWorkbookSheets(bytes) {
  const workbook = parseWorkbook(bytes);
  const convertCell = createCellConverter(workbook);
  return workbook.SheetNames.map((name) => {
    if (!workbook.Sheets[name]) {
      throw new AppError('spreadsheetDamaged', 'a worksheet of the workbook failed to parse');
    }
    return { name, delimiter: null, rows: readRows(workbook.Sheets[name], convertCell) };
  });
}

function parseWorkbook(bytes) {
  try {
    return read(hasSignature(bytes, ZIP_SIGNATURE) ? inflateArchive(bytes) : bytes, READ_OPTIONS);
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    const isEncrypted = /password|encrypt/i.test(error.message);
    throw new AppError(
      isEncrypted ? 'spreadsheetProtected' : 'spreadsheetDamaged',
      `the workbook failed to parse: ${error.message}`,
    );
  }
}

/** Returns the archive without compression. Unlike xlsx, fflate stops at the declared sizes. */
function inflateArchive(bytes) {
  let unpackedSizeBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedSizeBytes += originalSize;
      return false;
    },
  });
  if (unpackedSizeBytes > MAX_UNPACKED_SIZE_BYTES) {
    throw new AppError(
      'spreadsheetUnpacksTooLarge',
      `the file unpacks to ${unpackedSizeBytes} bytes`,
      {
        maxMegabytes: MAX_UNPACKED_SIZE_BYTES / BYTES_PER_MEGABYTE,
      },
    );
  }
  const entries = unzipSync(bytes, { filter: ({ name }) => !name.startsWith('xl/media/') });
  return zipSync(entries, { level: 0 });
}

function readRows(worksheet, convertCell) {
  const rows = Array.from(worksheet['!data'] ?? [], (row = []) => Array.from(row, convertCell));
  // A date or a name merged across rows applies to each. Repeating a merged amount would multiply it.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const cell = rows[start.r]?.[start.c];
    if (typeof cell === 'string') {
      for (const row of rows.slice(start.r + 1, end.r + 1)) {
        row[start.c] = cell;
      }
    }
  }
  return rows;
}

function createCellConverter(workbook) {
  const serialOffset = workbook.Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  const formatsByCode = new Map();

  function convertNumber(value, formatCode = 'General') {
    if (!formatsByCode.has(formatCode)) {
      formatsByCode.set(formatCode, parseNumberFormat(formatCode));
    }
    const { isDate, unit } = formatsByCode.get(formatCode);
    if (isDate) {
      return convertSerialToDate(value + serialOffset) ?? value;
    }
    return unit ? { value, unit } : value;
  }

  return function convertCell(cell) {
    if (cell?.t === 'n') {
      return convertNumber(cell.v, cell.z);
    }
    return cell?.t === 'e' ? '#ERROR' : String(cell?.v ?? '').trim();
  };
}

/** A number format can be the only place where a cell states its currency or weight unit. */
function parseNumberFormat(formatCode) {
  // "[$€-410]" is a currency symbol with a locale id; its "$" is syntax.
  const literalText = formatCode.replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ').replace(/["\\]/g, '');
  return {
    isDate: SSF.is_date(formatCode),
    unit: findCurrency(literalText) ?? findWeightUnit(literalText),
  };
}
