import { createFormatters } from '../../core/format/formatters.js';
import { isActiveItem } from '../../core/items/item.js';
import { listHistoryRows, listPricePoints } from '../../core/prices/priceHistory.js';
import { getMetalPrice } from '../../core/prices/quotes.js';
import { calculateReport } from '../../core/report/report.js';
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { calculateDetailedTaxSummary } from '../../core/tax/taxSummary.js';
import { createI18n } from '../../src/i18n/createI18n.js';
import { buildReportHtml } from '../../src/services/report/reportHtml.js';
import { buildTaxHtml } from '../../src/services/tax/taxHtml.js';
import { buildSimulatedHistory } from '../fakes/simulatedPrices.js';
import { NOW_MS, TODAY, USER, buildQuotes } from './builders.js';

function createLocalization(language) {
  return { t: createI18n(language).t, formatters: createFormatters({ language }) };
}

export function listSimulatedGoldPrices() {
  const dailyBuckets = Object.values(buildSimulatedHistory(NOW_MS)).filter(
    ({ kind }) => kind === 'daily',
  );
  return listPricePoints(listHistoryRows(dailyBuckets), 'gold');
}

/** Gold is at the last of `pricePoints`, or without any at €100/g. */
export function renderReportHtml({
  items,
  sales = [],
  pricePoints = [],
  language = 'en',
  ...options
}) {
  const report = calculateReport({
    items: items.filter(isActiveItem),
    sales,
    settings: DEFAULT_SETTINGS,
    price: getMetalPrice(buildQuotes({ goldEurPerGram: pricePoints.at(-1)?.eurPerGram }), 'gold'),
    pricePoints,
    today: TODAY,
  });
  return buildReportHtml(
    { ...report, showsCosts: true, email: USER.email, ...options },
    createLocalization(language),
  );
}

export function renderTaxHtml({ items, sales, year = 2026, language = 'en' }) {
  const summary = calculateDetailedTaxSummary({ items, sales, year });
  return buildTaxHtml({ summary, today: TODAY, email: USER.email }, createLocalization(language));
}
