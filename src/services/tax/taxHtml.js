import { TAX_RATE_PCT } from '../../../core/tax/taxSummary.js';
import {
  describeConversion,
  describeProofOfCost,
  listAssumptions,
} from '../../../core/tax/taxTexts.js';
import { calculateUnitCostEur, hasKnownCost } from '../../../core/valuation/itemValue.js';
import { getGainColor } from '../../theme/tones.js';
import { buildNoticeBlock, buildSummaryBlock, buildTextBlock } from '../printing/blocks.js';
import { buildDocumentHtml } from '../printing/printDocument.js';

const AMOUNT_COLUMN = { width: 104, isNumeric: true };

/** `localization` is `{ t, formatters }`, with formatters in EUR. */
export function buildTaxHtml({ summary, today }, localization) {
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
      subtitle: formatters.formatDate(today, 'long'),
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
      { label: t('tax.gain'), text: formatGain(summary), color: getGainColor(summary.gainCents) },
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

function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

function buildSaleTable(summary, { t, formatters }) {
  const { formatMoney, formatAmount, formatGain, formatDate } = formatters;
  const getGainCell = ({ gainCents }) => ({
    text: formatGain({ gainCents }),
    color: getGainColor(gainCents),
  });
  const columns = [
    buildDateColumn({ t, formatters }),
    {
      label: t('tax.columns.item'),
      getCell: ({ sale, item, hasProofOfCost }) => ({
        text: `${sale.quantity} × ${item.name}`,
        color: hasProofOfCost ? null : 'warning',
        detail: joinDetails([
          `${t(`common.origins.${item.origin}`)} ${formatDate(item.purchaseDate)}`,
          describeProofOfCost(item, t),
          sale.buyer && `${t('tax.columns.buyer')}: ${sale.buyer}`,
        ]),
      }),
    },
    {
      ...AMOUNT_COLUMN,
      label: t('tax.proceeds'),
      getCell: ({ sale, proceedsCents }) => ({
        text: formatMoney(proceedsCents),
        detail: describeConversion(sale.proceeds, sale, formatters),
      }),
      total: { text: formatMoney(summary.proceedsCents) },
    },
    {
      ...AMOUNT_COLUMN,
      label: t('report.cost'),
      getCell: ({ sale, item, costCents }) => ({
        text: formatMoney(costCents),
        detail: hasKnownCost(item)
          ? `${sale.quantity} × ${formatAmount(calculateUnitCostEur(item), 'EUR')}`
          : t('report.unknownCost'),
      }),
      total: { text: formatMoney(summary.costBasisCents) },
    },
    { ...AMOUNT_COLUMN, label: t('tax.gain'), getCell: getGainCell, total: getGainCell(summary) },
  ];
  return { title: t('tax.sales'), columns, rows: summary.saleRows };
}

function buildPurchaseTable(summary, { t, formatters }) {
  const columns = [
    buildDateColumn({ t, formatters }),
    {
      label: t('tax.columns.item'),
      getCell: ({ item }) => ({
        text: `${item.quantity} × ${item.name}`,
        detail: joinDetails([item.seller, describeProofOfCost(item, t)]),
      }),
    },
    {
      ...AMOUNT_COLUMN,
      label: t('report.cost'),
      getCell: ({ item, costCents }) => ({
        text: formatters.formatMoney(costCents),
        detail: describeConversion(
          item.unitPrice * item.quantity + item.totalFees,
          item,
          formatters,
        ),
      }),
      total: { text: formatters.formatMoney(summary.purchasesCents) },
    },
  ];
  return { title: t('tax.purchases'), columns, rows: summary.purchaseRows };
}
