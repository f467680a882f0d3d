import { getSellSpreadPct } from '../../../core/settings/settings.js';
import { compareAscending } from '../../../core/sorting/compare.js';
import {
  calculateGainPct,
  calculateItemValue,
  hasKnownCost,
} from '../../../core/valuation/itemValue.js';
import { getGainColor } from '../../theme/tones.js';

const AMOUNT_COLUMN_WIDTH = 104;

/** The item table, oldest purchase first. */
export function buildItemTable(report, { t, formatters }) {
  const { items, totals, price, settings, showsCosts } = report;
  const { formatMoney, formatNumber, formatGain } = formatters;
  const formatGrams = (grams) => formatNumber(grams, 2, 2);

  function buildAmountColumn(labelKey, getCell) {
    const total = getCell(totals);
    return { label: t(labelKey), width: AMOUNT_COLUMN_WIDTH, isNumeric: true, getCell, total };
  }

  const columns = [
    {
      label: t('report.item'),
      getCell: ({ item }) => ({
        text: item.name,
        detail: describeItem(item, report, { t, formatters }),
      }),
      total: { text: t('report.total') },
    },
    {
      label: t('report.quantity'),
      width: 48,
      isNumeric: true,
      getCell: ({ item }) => ({ text: formatNumber(item.quantityRemaining) }),
      total: { text: formatNumber(items.reduce((sum, item) => sum + item.quantityRemaining, 0)) },
    },
    {
      label: t('report.fineGrams'),
      width: 76,
      isNumeric: true,
      getCell: ({ item }) => ({ text: formatGrams(item.fineGoldGrams * item.quantityRemaining) }),
      total: { text: formatGrams(totals.fineGoldGrams) },
    },
    showsCosts
      ? buildAmountColumn('report.cost', ({ item, costCents }) =>
          item && !hasKnownCost(item)
            ? { text: t('report.unknownCost'), color: 'warning' }
            : { text: formatMoney(costCents) },
        )
      : buildAmountColumn('report.marketValue', (row) => ({
          text: formatMoney(row.marketValueCents),
        })),
    buildAmountColumn('report.saleValue', (row) => ({ text: formatMoney(row.saleValueCents) })),
    showsCosts &&
      buildAmountColumn('report.gain', ({ gainCents, gainPct }) => ({
        text: formatGain({ gainCents }),
        detail: formatGain({ gainPct }),
        color: getGainColor(gainCents),
      })),
  ];

  const rows = items
    .map((item) => {
      const sellSpreadPct = getSellSpreadPct(settings, item.typeId);
      const value = calculateItemValue(item, { eurPerGram: price.eurPerGram, sellSpreadPct });
      return { item, ...value, gainPct: calculateGainPct(value) };
    })
    .sort((left, right) => compareAscending(left.item.purchaseDate, right.item.purchaseDate));

  return {
    title: t('report.itemCount', { count: items.length, total: formatNumber(items.length) }),
    columns: columns.filter(Boolean),
    rows,
  };
}

function describeItem(item, { showsLocations }, { t, formatters }) {
  const parts = [
    formatters.formatDate(item.purchaseDate),
    item.origin !== 'purchase' && t(`common.origins.${item.origin}`),
    item.seller,
    item.invoiceNumber && t('report.invoiceNumber', { number: item.invoiceNumber }),
    showsLocations &&
      item.storageLocation &&
      t('report.location', { location: item.storageLocation }),
  ];
  return parts.filter(Boolean).join(' · ');
}
