import { screen } from '@testing-library/react-native';
import { buildQuotes } from '../support/builders.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

const mockLoadCityRows = jest.fn(() => []);
jest.mock('../../src/assets/data/cities.generated.json', () => mockLoadCityRows());

const TOOLS = { name: 'Main', params: { tab: 'tools' } };
const GOLD = { name: 'MetalDetail', params: { metal: 'gold' } };
const RATIO = { name: 'GoldSilverRatio' };
const PURITY = { name: 'PurityCalculator' };

// The previous close is €80/g with a ratio of 50. The latest quote is €100/g with a ratio of 81.
const historyBuckets = {
  'daily-2027': {
    kind: 'daily',
    updatedAt: 1,
    points: { '2027-01-07': { gold: 3110.35, silver: 62.207, eurUsd: 1.25 } },
  },
};

describe('the Tools tab', () => {
  test("shows gold in €/g and $/oz with the day's change", async () => {
    await renderApp({ route: TOOLS, historyBuckets });

    expect(
      await screen.findByRole('button', { name: /^Gold \+25\.00% €100\.00\/g \$3,887\.94\/oz/ }),
    ).toBeVisible();
  });

  test('opens the metal that is pressed', async () => {
    await renderApp({ route: TOOLS });

    await pressButton(/^Palladium/);

    expect(screen.getByRole('heading', { name: 'Palladium' })).toBeVisible();
  });

  test('marks the tax summary and the report as Premium on the free plan', async () => {
    await renderApp({ route: TOOLS });

    const lockedTiles = screen.getAllByRole('button', { name: /, Premium$/ });

    expect(lockedTiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
      'Tax, Year summary, Premium',
      'Report, Export a PDF, Premium',
    ]);
  });

  test.each([
    ['free', 'Paywall'],
    ['premium', 'TaxSummary'],
  ])('on the %s plan the Tax tile opens %s', async (plan, expectedRouteName) => {
    await renderApp({ route: TOOLS, plan });

    await pressButton(/^Tax,/);

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });

  test('loads the city list only when the dealer finder opens', async () => {
    await renderApp({ route: TOOLS });
    expect(mockLoadCityRows).not.toHaveBeenCalled();

    await pressButton(/^Dealers/);

    expect(mockLoadCityRows).toHaveBeenCalledTimes(1);
  });

  test('counts the active alerts', async () => {
    const priceAlerts = [
      { id: 'a', state: 'armed' },
      { id: 'b', state: 'disabled' },
    ];
    await renderApp({ route: TOOLS, plan: 'premium', priceAlerts });

    expect(screen.getByRole('button', { name: 'Alerts, 1 active' })).toBeVisible();
  });
});

describe('a metal', () => {
  test('has a chart with a spoken summary', async () => {
    await renderApp({ route: GOLD, historyBuckets });

    expect(
      await screen.findByRole('img', { name: /Past month: from €80\.00 to €100\.00/ }),
    ).toBeVisible();
  });

  test('charts dollars per ounce on request', async () => {
    await renderApp({ route: GOLD, historyBuckets });

    await pressByRole('radio', '$/oz');

    expect(screen.getByRole('img', { name: /from \$3,110\.35 to \$3,887\.94/ })).toBeVisible();
  });

  test('says so when there is no history', async () => {
    await renderApp({ route: GOLD });

    expect(screen.getByText(/The chart appears once there are prices/)).toBeVisible();
  });

  test('"Create alert" opens the editor for that metal', async () => {
    await renderApp({ route: { ...GOLD, params: { metal: 'silver' } }, plan: 'premium' });

    await pressButton('Create alert');

    expect(getCurrentRoute()).toMatchObject({ name: 'AlertEditor', params: { metal: 'silver' } });
  });
});

test('the gold/silver ratio opens its history', async () => {
  await renderApp({ route: TOOLS, historyBuckets });

  await pressButton('Gold/silver ratio 81.0');

  expect(await screen.findByRole('img', { name: /Past year: from 50\.0 to 81\.0/ })).toBeVisible();
});

describe('the purity calculator', () => {
  test.each([
    ['22K', '€91.67'],
    ['18K', '€75.00'],
  ])('at €100/g a gram of %s is %s', async (karatLabel, expectedPrice) => {
    await renderApp({ route: PURITY });

    await pressButton(karatLabel);

    expect(screen.getByText(expectedPrice)).toBeVisible();
    expect(screen.getByText(`${expectedPrice}/g`)).toBeVisible();
  });

  test("values a typed weight and fineness with the user's sell spread", async () => {
    await renderApp({ route: PURITY, settings: { defaultSellSpreadPct: 10 } });

    await fillField('Purity', '585');
    await fillField('Weight', '12,5');

    expect(screen.getByText('€731.25')).toBeVisible();
    expect(screen.getByText('€658.13')).toBeVisible();
  });

  test('converts a weight in troy ounces', async () => {
    await renderApp({ route: PURITY });
    await fillField('Weight', '2');

    await pressButton('Weight unit: g');
    await pressByRole('radio', 'Troy ounces');

    expect(screen.getByText('62.21 g, of which 46.66 g is fine gold')).toBeVisible();
  });

  test('explains an impossible fineness', async () => {
    await renderApp({ route: PURITY });

    await fillField('Purity', '1200');

    expect(screen.getByRole('alert')).toHaveTextContent('Purity can’t be above pure gold.');
  });
});

describe.each([TOOLS, GOLD, RATIO, PURITY])('the price states of $name', (route) => {
  test('shows a skeleton before the first quote', async () => {
    await renderApp({ route, isSyncPending: true });

    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  test('loads the prices on Retry after a failure', async () => {
    const { backend } = await renderApp({ route, prices: 'none' });
    backend.prices.latestPrices = { quotes: buildQuotes() };

    await pressButton('Retry');

    expect(await screen.findByText('Gold · live 09:41')).toBeVisible();
  });

  test('dates the prices while offline', async () => {
    await renderApp({ route, isOnline: false });

    expect(screen.getByText('Offline · prices as of 09:41')).toBeVisible();
  });
});
