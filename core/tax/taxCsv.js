import { buildCsv } from '../csv/buildCsv.js';
import { TAX_RATE_PCT } from './taxSummary.js';
import { describeProofOfCost, getResultLabel, listAssumptions } from './taxTexts.js';

const COLUMN_NAMES = [
  'operation',
  'date',
  'item',
  'quantity',
  'proceedsEur',
  'costEur',
  'gainEur',
  'acquiredOn',
  'origin',
  'proof',
  'seller',
  'buyer',
];

/** Builds the spreadsheet of a tax summary: a row per sale and purchase, then totals and assumptions. */
export function buildTaxCsv(summary, { t, language }) {
  const getItemCells = ({ date, quantity, item, costCents }) => ({
    date,
    quantity,
    item: item.name,
    costEur: costCents / 100,
    acquiredOn: item.purchaseDate,
    origin: t(`common.origins.${item.origin}`),
    proof: describeProofOfCost(item, t),
    seller: item.seller,
  });
  const records = [
    ...summary.saleRows.map((row) => ({
      ...getItemCells(row),
      operation: t('tax.sale'),
      proceedsEur: row.proceedsCents / 100,
      gainEur: row.gainCents / 100,
      buyer: row.sale.buyer,
    })),
    ...summary.purchaseRows.map((row) => ({
      ...getItemCells(row),
      operation: t('common.origins.purchase'),
    })),
  ];
  return buildCsv(
    [
      COLUMN_NAMES.map((name) => t(`tax.columns.${name}`)),
      ...records.map((record) => COLUMN_NAMES.map((name) => record[name])),
      [],
      ...listTotalRows(summary, t),
      [],
      ...listAssumptions(t).map(({ title, text }) => [title, text]),
      [t('tax.legalSource')],
      [t('tax.disclaimer')],
    ],
    language,
  );
}

function listTotalRows(summary, t) {
  const rows = [
    [t('tax.documentTitle', { year: summary.year }), 'EUR'],
    [t('tax.purchases'), summary.purchasesCents / 100],
    [t('tax.sales'), summary.proceedsCents / 100],
    [t('tax.costBasis'), summary.costBasisCents / 100],
    [getResultLabel(summary.gainCents, t), summary.gainCents / 100],
    [t('tax.estimate', { rate: TAX_RATE_PCT }), summary.taxCents / 100],
    summary.saleCountWithoutProof > 0 && [
      t('tax.withoutProof.estimate'),
      summary.taxWithoutProofCents / 100,
    ],
  ];
  return rows.filter(Boolean);
}
