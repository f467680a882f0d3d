import { addDays, buildCalendarDate, isCalendarDate } from '../../dates/calendarDate.js';
import { normalizeCell } from './cell.js';

const SERIAL_EPOCH = '1899-12-30';
// A smaller number is more likely a year than a date before 1927.
const MIN_SERIAL = 10_000;
const MAX_SERIAL = 99_999;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 40;

const MONTH_NAMES = [
  'gennaio january',
  'febbraio february',
  'marzo march',
  'aprile april',
  'maggio may',
  'giugno june',
  'luglio july',
  'agosto august',
  'settembre september',
  'ottobre october',
  'novembre november',
  'dicembre december',
].map((names) => names.split(' '));

const TIME_PATTERN =
  /(?:t|,? +(?:ore |alle |at )?)\d{1,2}[:.]\d\d(?:[:.]\d\d(?:\.\d+)?)? ?(?:[ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
const WEEKDAY_PATTERN =
  /^(?:(?:lune|marte|mercole|giove|vener)di'?|sabato|domenica|[a-z]+day|lun|mer|gio|ven|sab|dom|mon|tue|wed|thu|fri|sat|sun|mar(?= \d+[ /-](?:[a-z]|\d+[/-])))[.,]? /;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/. ](\d\d?)[-/. ](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST_PATTERN = /^(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ] ?'?(\d{4}|\d\d)$/;
const DAY_MONTH_NAME_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th|°|o(?= ))?[-/. ]*([a-z]{3,})[-/., ']*(\d{4}|\d\d)$/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ']+(\d{4}|\d\d)$/;
const SERIAL_PATTERN = /^(\d{5})(?:[.,]\d+)?$/;

/** Converts a spreadsheet's day number without passing through a time zone, or returns null. */
export function convertSerialToDate(serial) {
  return serial >= MIN_SERIAL && serial <= MAX_SERIAL
    ? addDays(SERIAL_EPOCH, Math.floor(serial))
    : null;
}

/** Returns `YYYY-MM-DD` or null. `dateOrder` is 'dayFirst' or 'monthFirst'. */
export function parseDateCell(cell, dateOrder) {
  const text = getDateText(cell);
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return dateOrder === 'dayFirst'
      ? buildDate(year, second, first)
      : buildDate(year, first, second);
  }
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    return buildDate(...yearFirst.slice(1).filter(Boolean));
  }
  const serial = SERIAL_PATTERN.exec(text);
  return serial ? convertSerialToDate(Number(serial[1])) : parseDateWithMonthName(text);
}

/**
 * Returns the date order that the cell proves, 'ambiguous' if the two give different dates
 * ("03/04/2024"), or null if the order makes no difference.
 */
export function detectDateOrder(cell) {
  const match = YEAR_LAST_PATTERN.exec(getDateText(cell));
  const first = Number(match?.[1]);
  const second = Number(match?.[2]);
  if (!match || first === second || (first > 12 && second > 12)) return null;
  if (first > 12) return 'dayFirst';
  return second > 12 ? 'monthFirst' : 'ambiguous';
}

function getDateText(cell) {
  const text = normalizeCell(cell);
  const canHaveAffixes = text.length > 'DD/MM/YYYY'.length;
  return canHaveAffixes ? text.replace(WEEKDAY_PATTERN, '').replace(TIME_PATTERN, '') : text;
}

function parseDateWithMonthName(text) {
  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) {
    return buildDate(dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1]);
  }
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  return monthFirst && buildDate(monthFirst[3], getMonthNumber(monthFirst[1]), monthFirst[2]);
}

function getMonthNumber(prefix) {
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(prefix))) + 1;
}

function buildDate(yearText, month, day) {
  const century = Number(yearText) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? '20' : '19';
  const date = buildCalendarDate(yearText.padStart(4, century), month, day);
  return isCalendarDate(date) ? date : null;
}
