import { TAX_RATE_PCT } from '../../../core/tax/taxSummary.js';
import {
  describeCostConversion,
  describeProceedsConversion,
  describeProofOfCost,
  formatUnitCost,
  getResultLabel,
  listAssumptions,
} from '../../../core/tax/taxTexts.js';
import { hasKnownCost } from '../../../core/valuation/itemValue.js';
import { getGainColor } from '../../theme/tones.js';
import { buildNoticeBlock, buildSummaryBlock, buildTextBlock } from '../printing/blocks.js';
import { buildDocumentHtml } from '../printing/printDocument.js';
import { joinDetails } from '../printing/tableBlocks.js';

const AMOUNT_COLUMN = { width: 104, isNumeric: true };

/** `localization` is `{ t, formatters }`, with formatters in EUR. */
export function buildTaxHtml({ summary, today, email }, localization) {
  const { t, formatters } = localization;
  const assumptions = [...listAssumptions(t), { text: t('tax.legalSource') }];
  const count = summary.saleCountWithoutProof;
  const amount = formatters.formatMoney(summary.taxWithoutProofCents);
  const sections = [
    buildSummary(summary, localization),
    count > 0 &&
      buildNoticeBlock(
        t('tax.withoutProof.title', { count }),
        t('tax.withoutProof.message', { count, amount }),
      ),
    summary.saleRows.length > 0 && buildSaleTable(summary, localization),
    summary.purchaseRows.length > 0 && buildPurchaseTable(summary, localization),
    buildTextBlock(t('tax.assumptions.title'), assumptions),
  ];
  return buildDocumentHtml(
    {
      title: t('tax.documentTitle', { year: summary.year }),
      date: today,
      email,
      footnote: t('tax.disclaimer'),
      sections: sections.filter(Boolean),
    },
    localization,
  );
}

function buildSummary(summary, { t, formatters: { formatMoney, formatGain } }) {
  return buildSummaryBlock({
    headline: {
      label: t('tax.estimate', { rate: TAX_RATE_PCT }),
      text: formatMoney(summary.taxCents),
    },
    aside: { label: t('tax.taxYear'), text: summary.year },
    figures: [
      { label: t('tax.purchases'), text: formatMoney(summary.purchasesCents) },
      { label: t('tax.sales'), text: formatMoney(summary.proceedsCents) },
      { label: t('tax.costBasis'), text: formatMoney(summary.costBasisCents) },
      {
        label: getResultLabel(summary.gainCents, t),
        text: formatGain(summary),
        color: getGainColor(summary.gainCents),
      },
    ],
  });
}

function buildDateColumn({ t, formatters }) {
  return {
    label: t('tax.columns.date'),
    width: 86,
    getCell: ({ date }) => ({ text: formatters.formatDate(date) }),
    total: { text: t('report.total') },
  };
}

function buildQuantityColumn({ t, formatters }) {
  return {
    label: t('report.quantity'),
    width: 48,
    isNumeric: true,
    getCell: ({ quantity }) => ({ text: formatters.formatNumber(quantity) }),
  };
}

function buildCostColumn(totalCents, { t, formatters }) {
  function describeCost({ item, quantity }) {
    if (!hasKnownCost(item)) {
      return t('report.unknownCost');
    }
    return (
      describeCostConversion(item, quantity, formatters) ??
      `${formatters.formatNumber(quantity)} × ${formatUnitCost(item, quantity, formatters)}`
    );
  }

  return {
    label: t('report.cost'),
    detailLabel: t('tax.feesIncluded'),
    width: 132,
    isNumeric: true,
    getCell: (row) => ({ text: formatters.formatMoney(row.costCents), detail: describeCost(row) }),
    total: { text: formatters.formatMoney(totalCents) },
  };
}

function buildSaleTable(summary, localization) {
  const { t, formatters } = localization;
  const { formatMoney, formatGain, formatDate } = formatters;
  const getGainCell = ({ gainCents }) => ({
    text: formatGain({ gainCents }),
    color: getGainColor(gainCents),
  });
  const columns = [
    buildDateColumn(localization),
    {
      label: t('tax.columns.item'),
      getCell: ({ sale, item, hasProofOfCost }) => ({
        text: item.name,
        color: hasProofOfCost ? null : 'warning',
        detail: joinDetails([
          `${t(`common.origins.${item.origin}`)} ${formatDate(item.purchaseDate)}`,
          describeProofOfCost(item, t),
          sale.buyer && `${t('tax.columns.buyer')}: ${sale.buyer}`,
        ]),
      }),
    },
    buildQuantityColumn(localization),
    {
      ...AMOUNT_COLUMN,
      label: t('tax.proceeds'),
      getCell: ({ sale, proceedsCents }) => ({
        text: formatMoney(proceedsCents),
        detail: describeProceedsConversion(sale, formatters),
      }),
      total: { text: formatMoney(summary.proceedsCents) },
    },
    buildCostColumn(summary.costBasisCents, localization),
    {
      ...AMOUNT_COLUMN,
      label: t('tax.gainOrLoss'),
      getCell: getGainCell,
      total: getGainCell(summary),
    },
  ];
  return { title: t('tax.sales'), columns, rows: summary.saleRows };
}

function buildPurchaseTable(summary, localization) {
  const { t } = localization;
  const columns = [
    buildDateColumn(localization),
    {
      label: t('tax.columns.item'),
      getCell: ({ item }) => ({
        text: item.name,
        detail: joinDetails([item.seller, describeProofOfCost(item, t)]),
      }),
    },
    buildQuantityColumn(localization),
    buildCostColumn(summary.purchasesCents, localization),
  ];
  return { title: t('tax.purchases'), columns, rows: summary.purchaseRows };
}
