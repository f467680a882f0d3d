import { screen } from '@testing-library/react-native';
import { buildItem, buildSale } from '../support/builders.js';
import { pressButton } from '../support/interactions.js';
import { launchApp } from '../support/launchApp.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

test('sales with a total gain of €1,000 in 2026 give an estimate of €260', async () => {
  const item = buildItem({ quantity: 5, quantityRemaining: 2, unitPrice: 500 });
  const sales = [
    buildSale({ itemId: item.id, quantity: 2, proceeds: 1826, date: '2026-01-01' }),
    buildSale({ itemId: item.id, quantity: 1, proceeds: 674, date: '2026-12-31' }),
  ];
  const user = await server.seedUser({ plan: 'premium', items: [item], sales });
  await launchApp(server, { user, route: { name: 'Main', params: { tab: 'tools' } } });

  await pressButton(/^Tax/);
  await pressButton('2026');

  expect(screen.getByText('On a gain of €1,000.00 from 2 sales in 2026')).toBeOnTheScreen();
  expect(screen.getByText('€260.00')).toBeOnTheScreen();
});
