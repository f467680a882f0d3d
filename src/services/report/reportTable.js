import { getSellSpreadPct } from '../../../core/settings/settings.js';
import { compareAscending } from '../../../core/sorting/compare.js';
import { describeInvoiceNumber } from '../../../core/tax/taxTexts.js';
import {
  calculateGainPct,
  calculateItemValue,
  hasKnownCost,
} from '../../../core/valuation/itemValue.js';
import { getGainColor } from '../../theme/tones.js';
import { joinDetails } from '../printing/tableBlocks.js';

const AMOUNT_COLUMN_WIDTH = 104;

/** The item table, oldest purchase first. */
export function buildItemTable(report, localization) {
  const { items, totals, isSelection, showsCosts } = report;
  const { t, formatters } = localization;
  const amountColumns = showsCosts ? listGainColumns(localization) : listValueColumns(localization);
  return {
    title: t(isSelection ? 'report.selectedItemCount' : 'report.itemCount', {
      count: items.length,
      total: formatters.formatNumber(items.length),
    }),
    columns: [
      ...listItemColumns(report, localization),
      ...amountColumns.map((column) => ({
        ...column,
        width: AMOUNT_COLUMN_WIDTH,
        isNumeric: true,
        total: column.getCell(totals),
      })),
    ],
    rows: listRows(report),
  };
}

function listRows({ items, settings, price }) {
  return items
    .map((item) => {
      const sellSpreadPct = getSellSpreadPct(settings, item.typeId);
      const value = calculateItemValue(item, { eurPerGram: price.eurPerGram, sellSpreadPct });
      return { item, ...value, gainPct: calculateGainPct(value) };
    })
    .sort((left, right) => compareAscending(left.item.purchaseDate, right.item.purchaseDate));
}

function listItemColumns({ totals, totalQuantity, showsLocations }, { t, formatters }) {
  const { formatNumber, formatDate } = formatters;
  return [
    {
      label: t('report.item'),
      getCell: ({ item }) => ({
        text: item.name,
        detail: joinDetails([
          formatDate(item.purchaseDate),
          item.origin !== 'purchase' && t(`common.origins.${item.origin}`),
          item.seller,
          describeInvoiceNumber(item, t),
          showsLocations &&
            item.storageLocation &&
            t('report.location', { location: item.storageLocation }),
        ]),
      }),
      total: { text: t('report.total') },
    },
    {
      label: t('report.quantity'),
      width: 48,
      isNumeric: true,
      getCell: ({ item }) => ({ text: formatNumber(item.quantityRemaining) }),
      total: { text: formatNumber(totalQuantity) },
    },
    {
      label: t('report.fineGrams'),
      detailLabel: t('report.fineness'),
      width: 82,
      isNumeric: true,
      getCell: ({ item }) => ({
        text: formatNumber(item.fineGoldGrams * item.quantityRemaining, 2, 2),
        detail: `${formatNumber(item.purity * 1000, 1)}‰`,
      }),
      total: { text: formatNumber(totals.fineGoldGrams, 2, 2) },
    },
  ];
}

function listValueColumns({ t, formatters: { formatMoney } }) {
  return [
    {
      label: t('report.marketValue'),
      getCell: ({ marketValueCents }) => ({ text: formatMoney(marketValueCents) }),
    },
    {
      label: t('report.saleValue'),
      getCell: ({ saleValueCents }) => ({ text: formatMoney(saleValueCents) }),
    },
  ];
}

function listGainColumns({ t, formatters: { formatMoney, formatGain } }) {
  return [
    {
      label: t('report.cost'),
      getCell: ({ item, costCents }) =>
        item && !hasKnownCost(item)
          ? { text: t('report.unknownCost'), color: 'warning' }
          : { text: formatMoney(costCents) },
    },
    {
      label: t('report.saleValue'),
      detailLabel: t('report.marketValue'),
      getCell: ({ saleValueCents, marketValueCents }) => ({
        text: formatMoney(saleValueCents),
        detail: formatMoney(marketValueCents),
      }),
    },
    {
      label: t('report.gain'),
      getCell: ({ gainCents, gainPct }) => ({
        text: formatGain({ gainCents }),
        detail: formatGain({ gainPct }),
        color: getGainColor(gainCents),
      }),
    },
  ];
}
