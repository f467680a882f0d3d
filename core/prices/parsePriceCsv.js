import Papa from 'papaparse';
import { AppError } from '../errors/appError.js';
import { validateDate } from '../items/fieldValidators.js';

const MONTH_PATTERN = /^\d{4}-\d{2}$/;

/**
 * Parses a `date,value` file into `[{ date, value }]`, or throws for its first invalid line.
 * A `YYYY-MM` row is a monthly average, so it is dated the 15th.
 */
export function parsePriceCsv(text, today) {
  const [header = [], ...lines] = Papa.parse(text, {
    delimiter: ',',
    transform: (cell) => cell.trim(),
  }).data;
  if (header.join(',').toLowerCase() !== 'date,value') {
    throw createLineError(1, 'the header must be "date,value"', header);
  }

  const rowsByDate = new Map();
  lines.forEach((cells, index) => {
    if (cells.join('') === '') {
      return;
    }
    const date = MONTH_PATTERN.test(cells[0]) ? `${cells[0]}-15` : cells[0];
    const row = { date, value: Number(cells[1]) };
    const problem = rowsByDate.has(date) ? 'date must be unique' : findProblem(row, cells, today);
    if (problem) {
      throw createLineError(index + 2, problem, cells);
    }
    rowsByDate.set(date, row);
  });
  return [...rowsByDate.values()];
}

function findProblem({ date, value }, cells, today) {
  if (cells.length !== 2) {
    return 'a row must have two cells';
  }
  if (validateDate(date, today)) {
    return 'date must be YYYY-MM-DD or YYYY-MM, and not in the future';
  }
  return Number.isFinite(value) && value > 0 ? null : 'value must be a positive number';
}

function createLineError(lineNumber, problem, cells) {
  const received = cells.join(',').slice(0, 80);
  return new AppError('invalidArgument', `line ${lineNumber}: ${problem}; received "${received}"`);
}
