import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { NOW_MS, buildItem, buildSale } from '../support/builders.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { moveGoldPrice } from '../support/priceTick.js';
import { renderApp } from '../support/renderApp.js';

const items = [buildItem()];

describe('totals', () => {
  test('shows market value, sale value and gain', async () => {
    await renderApp({ items });

    expect(screen.getByText('€732.00')).toBeOnTheScreen();
    expect(screen.getByText('€710.04')).toBeOnTheScreen();
    expect(screen.getByText('+€210.04 · +42.0%')).toBeOnTheScreen();
  });

  test('the gain follows the price', async () => {
    const services = await renderApp({ items });

    await moveGoldPrice(services, 50);

    expect(screen.getByText('−€144.98 · −29.0%')).toBeOnTheScreen();
  });

  test('shows realized gain apart from unrealized gain', async () => {
    const item = buildItem({ quantity: 2, quantityRemaining: 1 });

    await renderApp({ items: [item], sales: [buildSale({ itemId: item.id })] });

    expect(screen.getByText('+€200.00')).toBeOnTheScreen();
    expect(screen.getByText('+€210.04 · +42.0%')).toBeOnTheScreen();
  });

  test('says how much of the gain has no known cost', async () => {
    await renderApp({ items: [...items, buildItem({ origin: 'gift', unitPrice: null })] });

    expect(
      screen.getByText(/€710.04 of the gain is from gold with no known cost/),
    ).toBeOnTheScreen();
  });

  test('one press hides every amount and weight', async () => {
    await renderApp({ items });

    await pressButton('Hide amounts');

    expect(screen.queryByText(/732|710|210|500|7\.3/)).toBeNull();
  });

  test.each([
    ['there is no price', { items, prices: 'none' }],
    ['the first sync is running', { isSyncPending: true }],
  ])('shows no zero while %s', async (description, scenario) => {
    await renderApp(scenario);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/€0/)).toBeNull();
  });
});

test.each([
  ['live', { quoteAgeMs: 15 * MINUTE_MS }, /Gold · live 09:26/],
  ['stale', { quoteAgeMs: 16 * MINUTE_MS }, /Gold · stale, 09:25/],
  [
    'from before the weekend',
    { nowMs: NOW_MS + DAY_MS, quoteAgeMs: 11 * HOUR_MS },
    /Market closed, 8 Jan, 22:41/,
  ],
  ['offline', { isOnline: false, quoteAgeMs: MINUTE_MS }, /prices as of 09:40/],
])('labels a quote that is %s with its own time', async (description, scenario, expectedText) => {
  await renderApp({ items, ...scenario });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('charts', () => {
  test('a range chip changes the period of the trend', async () => {
    await renderApp({ items, prices: 'simulated' });

    await pressByRole('radio', 'Past week', { index: 0 });

    expect(
      screen.getByLabelText(/Portfolio value, Past week. Low €8\d\d, high €8\d\d/),
    ).toBeOnTheScreen();
  });

  test('says when prices start after the first purchase', async () => {
    await renderApp({ items: [buildItem({ purchaseDate: '1995-06-01' })], prices: 'simulated' });

    expect(screen.getByText(/Prices start on 4 Jan 1999/)).toBeOnTheScreen();
  });

  test('a type in the breakdown opens the list filtered to it', async () => {
    await renderApp({ items: [...items, buildItem({ typeId: 'bar_10g' })] });

    await pressButton(/^Bars/);

    expect(screen.getByText('Bar 10 g')).toBeOnTheScreen();
    expect(screen.queryByText('Sovereign')).toBeNull();
  });

  test('a type in the breakdown clears an earlier search', async () => {
    await renderApp({ items: [...items, buildItem({ typeId: 'bar_10g' })] });
    await pressByRole('tab', 'Items');
    await fillField('Name, seller or invoice number', 'sovereign');
    await pressByRole('tab', 'Dashboard');

    await pressButton(/^Bars/);

    expect(screen.getByText('Bar 10 g')).toBeOnTheScreen();
  });
});

test('the gain breakdown shows the spread as its own line', async () => {
  await renderApp({ items });

  await pressButton('See the maths');

  expect(screen.getByText('Sell spread 3% of €732.00')).toBeOnTheScreen();
  expect(screen.getByText('−€21.96')).toBeOnTheScreen();
});

test('the gain breakdown shows the proceeds and the cost of the sales', async () => {
  const item = buildItem({ quantity: 3, quantityRemaining: 2 });

  await renderApp({
    items: [item],
    sales: [buildSale({ itemId: item.id })],
    route: { name: 'GainBreakdown' },
  });

  expect(screen.getByText('€700.00')).toBeOnTheScreen();
  expect(screen.getByText('−€500.00')).toBeOnTheScreen();
});

test('the realized gain opens the list of the items that have sales', async () => {
  const item = buildItem({ typeId: 'bar_10g', quantity: 2, quantityRemaining: 1 });
  await renderApp({ items: [...items, item], sales: [buildSale({ itemId: item.id })] });

  await pressButton(/^Gain already realized/);

  expect(screen.getByText('Bar 10 g')).toBeOnTheScreen();
  expect(screen.queryByText('Sovereign')).toBeNull();
});

test('the price scenario shows the gain at a typed price', async () => {
  await renderApp({ items, route: { name: 'PriceScenario' } });

  await fillField('Gold price per gram', '200');

  expect(screen.getByText('+€920.08 · +184.0%')).toBeOnTheScreen();
});
