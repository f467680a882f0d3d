import { HOUR_MS } from '../../../core/dates/calendarDate.js';
import { buildItem } from '../../../test/support/builders.js';
import { buildSamplePortfolio } from '../../../test/support/portfolios.js';

function buildScenario(overrides) {
  return {
    route: { name: 'WidgetSettings' },
    plan: 'premium',
    ...buildSamplePortfolio(),
    ...overrides,
  };
}

/** A signed-out user cannot open the screen, so this publishes that state directly. */
async function publishSignedOutState({ page, t, waitForText }) {
  await waitForText(t('widget.labels.chartTitle'));
  await page.evaluate(() => {
    const { widget } = window.services;
    return widget.publishValue({ ...widget.getStatus().value, state: 'signedOut' });
  });
}

export const SCREENSHOTS = [
  { name: 'value', scenario: buildScenario(), height: 1200 },
  {
    name: 'android-sale-value',
    scenario: buildScenario({ widgetOsName: 'android', preferences: { widgetValueKind: 'sale' } }),
    height: 1200,
  },
  { name: 'stale', scenario: buildScenario({ quoteAgeMs: 11 * HOUR_MS, isOnline: false }) },
  { name: 'loss', scenario: buildScenario({ items: [buildItem({ unitPrice: 990 })], sales: [] }) },
  {
    name: 'large-value',
    scenario: buildScenario({
      items: [buildItem({ typeId: 'bar_50g', quantity: 2127, unitPrice: 2790 })],
      sales: [],
    }),
  },
  { name: 'hidden', scenario: buildScenario({ preferences: { areWidgetAmountsHidden: true } }) },
  {
    name: 'hidden-everywhere',
    scenario: buildScenario({ preferences: { areAmountsHidden: true } }),
  },
  { name: 'empty', scenario: buildScenario({ items: [], sales: [] }) },
  { name: 'no-price', scenario: buildScenario({ prices: 'none' }) },
  { name: 'locked', scenario: buildScenario({ plan: 'expired' }) },
  { name: 'signed-out', scenario: buildScenario(), interact: publishSignedOutState },
  { name: 'never-opened-write-failed', scenario: buildScenario({ isWidgetStorageFailing: true }) },
  { name: 'loading', scenario: buildScenario({ isSyncPending: true }) },
];
