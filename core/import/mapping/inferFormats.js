import { normalizeCell } from '../cells/cell.js';
import { detectDateOrder } from '../cells/date.js';
import { detectDecimalSeparator } from '../cells/number.js';
import { forEachInChunks } from '../forEachInChunks.js';
import { COLUMN_FIELDS, FORMAT_VALUES } from './columnFields.js';

const FORMAT_DETECTORS = { decimalSeparator: detectDecimalSeparator, dateOrder: detectDateOrder };
const ITALIAN_HEADER_PATTERN = /\b(prezzo|quantita|q\.?ta|totale|importo|costo|peso|descrizione)\b/;

/**
 * Decides each mapped column's number or date format from all its cells, then from the rest of the
 * file, then from `locale`. A format that the user chose is kept. A column that cannot decide its
 * own format gets `ambiguousCell`, the first cell whose value depends on the choice.
 */
export async function inferFormats(sheet, mapping, { locale, onProgress }) {
  const tallies = await tallyFormats(sheet, mapping, onProgress);
  const columns = mapping.columns.map((column) => {
    const tally = tallies.find(({ index }) => index === column.index);
    if (!tally || column.isFormatChosen) {
      return column;
    }
    const { formatName, ambiguousCell } = tally;
    const ownFormat = findMajority(formatName, [tally]);
    return {
      ...column,
      [formatName]: ownFormat ?? inferFileFormat(formatName, { tallies, mapping, locale }),
      ambiguousCell: ownFormat ? null : ambiguousCell,
    };
  });
  return { ...mapping, columns };
}

async function tallyFormats(sheet, { headerRowIndex, columns }, onProgress) {
  const tallies = columns
    .filter(({ field }) => COLUMN_FIELDS[field]?.formatName)
    .map(({ index, field }) => ({
      ...COLUMN_FIELDS[field],
      index,
      counts: {},
      ambiguousCell: null,
    }));
  function tallyRow(cells) {
    for (const tally of tallies) {
      const format = tally.detectFormat(cells[tally.index]);
      if (format === 'ambiguous') {
        tally.ambiguousCell ??= cells[tally.index];
      } else if (format) {
        tally.counts[format] = (tally.counts[format] ?? 0) + 1;
      }
    }
  }
  await forEachInChunks(sheet.rows.slice(headerRowIndex + 1), tallyRow, onProgress);
  return tallies;
}

function findMajority(formatName, tallies) {
  const [first, second] = FORMAT_VALUES[formatName];
  const margin = tallies.reduce(
    (sum, { counts }) => sum + (counts[first] ?? 0) - (counts[second] ?? 0),
    0,
  );
  if (margin === 0) {
    return null;
  }
  return margin > 0 ? first : second;
}

/** The evidence, strongest first: other mapped columns, Italian headers, any other cell, the locale. */
function inferFileFormat(formatName, { tallies, mapping: { columns }, locale }) {
  const hasItalianHeaders = columns.some(({ header }) =>
    ITALIAN_HEADER_PATTERN.test(normalizeCell(header)),
  );
  const sampleTallies = columns
    .filter(({ field }) => field === null || field === 'purity')
    .flatMap(({ samples }) => samples)
    .map((cell) => ({ counts: { [FORMAT_DETECTORS[formatName](cell)]: 1 } }));
  return (
    findMajority(formatName, tallies) ??
    (hasItalianHeaders ? getLocaleFormats('it')[formatName] : null) ??
    findMajority(formatName, sampleTallies) ??
    getLocaleFormats(locale)[formatName]
  );
}

function getLocaleFormats(locale) {
  const dateText = new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format(
    Date.UTC(2000, 10, 25),
  );
  return {
    decimalSeparator: new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
    dateOrder: dateText.startsWith('11') ? 'monthFirst' : 'dayFirst',
  };
}
