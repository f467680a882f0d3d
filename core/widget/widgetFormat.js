// Mirrored by WidgetFormat.kt and WidgetFormat.swift. None uses its platform's locale data, which
// differs between system versions, so all three produce the same text.
import { DAY_MS } from '../dates/calendarDate.js';
import { isStaleQuote } from '../prices/quotes.js';

const MINUS_SIGN = '\u2212';

// Past this age a weekday could be mistaken for the current one.
const MAX_WEEKDAY_AGE_MS = 6 * DAY_MS;

export function fillTemplate(template, text) {
  return template.split('%s').join(text);
}

function roundMagnitude(number, fractionDigits) {
  return Math.floor(Math.abs(number) * 10 ** fractionDigits + 0.5);
}

/** Returns 1, -1 or 0: the sign of `number` once it is rounded to `fractionDigits`. */
export function getRoundedSign(number, fractionDigits) {
  return roundMagnitude(number, fractionDigits) === 0 ? 0 : Math.sign(number);
}

export function formatSign(sign) {
  if (sign === 0) {
    return '';
  }
  return sign > 0 ? '+' : MINUS_SIGN;
}

/** Formats the absolute value of `number`. */
export function formatMagnitude(number, fractionDigits, { decimalSeparator, groupSeparator }) {
  const digits = String(roundMagnitude(number, fractionDigits)).padStart(fractionDigits + 1, '0');
  const integerLength = digits.length - fractionDigits;
  const integerText = digits.slice(0, integerLength).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return fractionDigits === 0
    ? integerText
    : `${integerText}${decimalSeparator}${digits.slice(integerLength)}`;
}

/** Returns "09:41" for a live quote, then "Fri 09:41", then "8 Jan", in the device's time zone. */
export function formatQuoteTime(quotedAt, nowMs, { weekdays, months }) {
  const date = new Date(quotedAt);
  if (nowMs - quotedAt > MAX_WEEKDAY_AGE_MS) {
    return `${date.getDate()} ${months[date.getMonth()]}`;
  }
  const clockText = [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return isStaleQuote(quotedAt, nowMs) ? `${weekdays[date.getDay()]} ${clockText}` : clockText;
}
