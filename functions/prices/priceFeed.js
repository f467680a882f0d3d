import { isValidQuote } from '../../core/prices/acceptQuotes.js';
import { SERIES_NAMES } from '../../core/prices/quotes.js';
import { callService, createServiceError, fetchJson } from '../http/httpClient.js';
import { parseJsonSetting } from '../settings.js';

// Six sequential requests that all time out still leave half of the job's minute.
const DEFAULT_TIMEOUT_MS = 5000;

// As seconds this is the year 5138, and as milliseconds 1973.
const MAX_EPOCH_SECONDS = 1e11;

/**
 * The production PriceFeed. `sources` is an object, or its JSON, of the form
 * `{ [seriesName]: { url, headers?, valuePath, timePath, isInverted? } }`.
 */
export function createPriceFeed({ sources, clock, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  async function fetchQuote(seriesName, source, responsesByUrl) {
    requireValidSource(seriesName, source);
    if (!responsesByUrl.has(source.url)) {
      responsesByUrl.set(source.url, fetchJson(source.url, { headers: source.headers, timeoutMs }));
    }
    return readQuote(await responsesByUrl.get(source.url), source, clock.now());
  }

  /** Resolves to `{ quotes, errors }`, with one error for each series that failed. */
  async function fetchQuotes() {
    const result = { quotes: {}, errors: [] };
    const responsesByUrl = new Map();
    for (const [seriesName, source] of Object.entries(parseSources(sources))) {
      try {
        result.quotes[seriesName] = await callService(`price series ${seriesName}`, () =>
          fetchQuote(seriesName, source, responsesByUrl),
        );
      } catch (error) {
        result.errors.push(error);
      }
    }
    return result;
  }

  return { fetchQuotes };
}

function parseSources(sources) {
  if (!sources) {
    throw new Error('PRICE_FEED is not set');
  }
  return typeof sources === 'string' ? parseJsonSetting('PRICE_FEED', sources) : sources;
}

function requireValidSource(seriesName, source) {
  if (!SERIES_NAMES.includes(seriesName)) {
    throw createServiceError(`the name must be one of ${SERIES_NAMES.join(', ')}`);
  }
  const invalidKey = ['url', 'valuePath', 'timePath'].find(
    (key) => typeof source?.[key] !== 'string',
  );
  if (invalidKey) {
    throw createServiceError(`${invalidKey} must be a string`);
  }
}

function readQuote(body, { valuePath, timePath, isInverted }, nowMs) {
  if (body?.success === false) {
    throw createServiceError('the response has success: false');
  }
  const value = parseNumber(readPath(body, valuePath));
  const quote = {
    value: isInverted ? 1 / value : value,
    quotedAt: parseTime(readPath(body, timePath)),
  };
  if (!isValidQuote(quote, nowMs)) {
    throw createServiceError(
      `${valuePath} must be a positive number and ${timePath} a past time; ` +
        `read ${value} and ${quote.quotedAt}`,
    );
  }
  return quote;
}

/** `path` is dot-separated keys and array indexes, such as "rates.XAU" or "items.0.price". */
function readPath(body, path) {
  return path.split('.').reduce((value, key) => value?.[key], body);
}

function parseNumber(value) {
  return ['number', 'string'].includes(typeof value) ? Number(value) : NaN;
}

/** Converts epoch seconds, epoch milliseconds or an ISO 8601 string to epoch milliseconds. */
function parseTime(value) {
  const epochTime = parseNumber(value);
  if (Number.isNaN(epochTime)) {
    return Date.parse(value);
  }
  return Math.round(epochTime < MAX_EPOCH_SECONDS ? epochTime * 1000 : epochTime);
}
