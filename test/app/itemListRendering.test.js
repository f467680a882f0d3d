import '@shopify/flash-list/jestSetup.js';
import { screen } from '@testing-library/react-native';
import { useItemValue } from '../../src/hooks/useItemValue.js';
import { generatePortfolio } from '../support/portfolios.js';
import { moveGoldPrice } from '../support/priceTick.js';

// jestSetup.js gives the real FlashList a 900-point viewport and 100-point rows. It also replaces
// FlashList with an export that the package does not have, so the app loads after dontMock.
jest.dontMock('@shopify/flash-list');
const { renderApp } = require('../support/renderApp.js');

// A row calls useItemValue once per render.
jest.mock('../../src/hooks/useItemValue.js', () => {
  const hooks = jest.requireActual('../../src/hooks/useItemValue.js');
  return { ...hooks, useItemValue: jest.fn(hooks.useItemValue) };
});

test('a price tick re-renders only the visible rows of 1,000', async () => {
  const services = await renderApp({
    ...generatePortfolio({ itemCount: 1000 }),
    route: { name: 'Main', params: { tab: 'items' } },
  });
  await screen.findAllByText(/^(Coin|Bar) ·/);
  useItemValue.mockClear();

  await moveGoldPrice(services, 101);

  const renderedIds = new Set(useItemValue.mock.calls.map(([item]) => item.id));
  expect(renderedIds.size).toBeGreaterThanOrEqual(9);
  expect(renderedIds.size).toBeLessThan(20);
});
