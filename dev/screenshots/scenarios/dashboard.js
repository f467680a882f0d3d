import { DAY_MS, HOUR_MS } from '../../../core/dates/calendarDate.js';
import { NOW_MS, TODAY, buildItem, buildSale } from '../../../test/support/builders.js';
import { buildSamplePortfolio, generatePortfolio } from '../../../test/support/portfolios.js';

const portfolio = buildSamplePortfolio();
const largePortfolio = { ...generatePortfolio({ itemCount: 140 }), plan: 'premium' };
const snapshot = {
  id: '2027-01-06',
  date: '2027-01-06',
  marketValueCents: 2_571_240,
  saleValueCents: 2_494_103,
  costCents: 1_392_400,
};

async function scrubTrend({ page }) {
  await page.getByRole('img').first().hover();
  await page.mouse.down();
  await page.mouse.move(250, 280, { steps: 6 });
}

export const SCREENSHOTS = [
  { name: 'value', scenario: portfolio },
  {
    name: 'scrolled',
    scenario: portfolio,
    interact: ({ page, t }) => page.getByText(t('priceScenario.subtitle')).scrollIntoViewIfNeeded(),
  },
  { name: 'day', scenario: { ...portfolio, preferences: { chartRange: '1D' } } },
  { name: 'empty', scenario: {} },
  {
    name: 'add-sheet',
    scenario: {},
    interact: ({ page, t }) => page.getByLabel(t('common.add'), { exact: true }).click(),
  },
  { name: 'first-item', scenario: { items: [buildItem({ purchaseDate: TODAY, unitPrice: 890 })] } },
  {
    name: 'first-item-weekend',
    scenario: {
      items: [buildItem({ purchaseDate: '2027-01-09', unitPrice: 850 })],
      nowMs: NOW_MS + DAY_MS,
      quoteAgeMs: 11 * HOUR_MS,
    },
  },
  { name: 'no-history', scenario: { ...portfolio, prices: 'fixed' }, height: 1500 },
  {
    name: 'all-sold',
    scenario: {
      items: [buildItem({ id: 'sovereign', quantityRemaining: 0 })],
      sales: [buildSale({ itemId: 'sovereign' })],
    },
  },
  { name: 'hidden-amounts', scenario: { ...portfolio, preferences: { areAmountsHidden: true } } },
  { name: 'offline', scenario: { ...portfolio, isOnline: false } },
  { name: 'stale', scenario: { ...portfolio, quoteAgeMs: 2 * HOUR_MS } },
  {
    name: 'market-closed',
    scenario: { ...portfolio, nowMs: NOW_MS + DAY_MS, quoteAgeMs: 11 * HOUR_MS },
  },
  { name: 'no-price', scenario: { ...portfolio, prices: 'none' } },
  { name: 'loading', scenario: { isSyncPending: true } },
  { name: 'snapshot', scenario: { isSyncPending: true, snapshots: [snapshot] } },
  { name: 'since-1995', scenario: largePortfolio },
  {
    name: 'large-total',
    scenario: {
      items: [
        buildItem({
          typeId: 'bar_1kg',
          quantity: 106,
          unitPrice: 9800,
          purchaseDate: '2002-05-06',
        }),
      ],
    },
  },
  { name: 'dollars', scenario: { ...portfolio, settings: { currency: 'USD' } } },
  {
    name: 'maths',
    scenario: { ...largePortfolio, route: { name: 'GainBreakdown' } },
    height: 1250,
  },
  {
    name: 'what-if',
    scenario: { ...portfolio, route: { name: 'PriceScenario' } },
    interact: ({ pressButton }) => pressButton('+20%'),
  },
  {
    name: 'what-if-invalid',
    scenario: { ...largePortfolio, route: { name: 'PriceScenario' } },
    interact: ({ fillField, t }) => fillField(t('priceScenario.price'), ''),
  },
  { name: 'scrubbing', scenario: portfolio, interact: scrubTrend },
];
