import { hasKnownCost } from '../../../core/valuation/itemValue.js';
import { getGainColor } from '../../theme/tones.js';
import { buildSummaryBlock, buildTextBlock } from '../printing/blocks.js';
import { buildDocumentHtml } from '../printing/printDocument.js';
import { buildChartsBlock } from './reportCharts.js';
import { buildItemTable } from './reportTable.js';

/**
 * `report` is the result of calculateReport plus
 * `{ showsCosts, showsLocations, isSelection, isSimulated, email }`.
 * `localization` is `{ t, formatters }`.
 */
export function buildReportHtml(report, localization) {
  const { t } = localization;
  return buildDocumentHtml(
    {
      title: t('report.documentTitle'),
      date: report.today,
      email: report.email,
      footnote: t('report.disclaimer'),
      sections: [
        buildSummary(report, localization),
        buildChartsBlock(report, localization),
        buildItemTable(report, localization),
        buildTextBlock(t('report.notes.title'), listNotes(report, localization)),
      ],
    },
    localization,
  );
}

function buildSummary(
  { totals, totalQuantity, price, isSimulated, showsCosts },
  { t, formatters },
) {
  const { formatMoney, formatGain, formatGrams, formatInstant, formatPrice, formatPricePerGram } =
    formatters;
  const costFigures = [
    { label: t('report.cost'), text: formatMoney(totals.costCents) },
    { label: t('report.gain'), text: formatGain(totals), color: getGainColor(totals.gainCents) },
  ];
  return buildSummaryBlock({
    headline: { label: t('report.marketValue'), text: formatMoney(totals.marketValueCents) },
    aside: {
      label: t(isSimulated ? 'report.simulatedPrice' : 'report.goldPrice'),
      text: `${formatPricePerGram(price.eurPerGram)} · ${formatPrice(price.usdPerOz, 'USD')}/oz`,
      detail: `${formatInstant(price.quotedAt, 'long')}, ${formatInstant(price.quotedAt, 'time')}`,
    },
    figures: [
      { label: t('report.pieces'), text: formatters.formatNumber(totalQuantity) },
      { label: t('report.fineGold'), text: formatGrams(totals.fineGoldGrams) },
      { label: t('report.saleValue'), text: formatMoney(totals.saleValueCents) },
      ...(showsCosts ? costFigures : []),
    ],
  });
}

function listNotes(report, { t, formatters }) {
  const { items, totals, price, trendPoints, sellSpreadPcts, showsCosts } = report;
  const { formatMoney, formatNumber, formatPercent, formatDate, displayCurrency } = formatters;
  const unknownCostCount = items.filter((item) => !hasKnownCost(item)).length;
  const notes = [
    t('report.notes.values', {
      spreads: sellSpreadPcts
        .map((spreadPct) => formatPercent(spreadPct, { fractionDigits: 2 }))
        .join(' / '),
    }),
    showsCosts && t('report.notes.gain'),
    showsCosts &&
      unknownCostCount > 0 &&
      t('report.notes.unknownCost', {
        count: unknownCostCount,
        amount: formatMoney(totals.unknownCostGainCents),
      }),
    report.isHistoryIncomplete &&
      t('report.notes.lateHistory', { date: formatDate(trendPoints[0].date, 'long') }),
    displayCurrency === 'USD' && t('report.notes.dollars', { rate: formatNumber(price.eurUsd, 4) }),
  ];
  return notes.filter(Boolean).map((text) => ({ text }));
}
