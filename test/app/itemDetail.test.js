import { act, screen } from '@testing-library/react-native';
import { getItemLink } from '../../core/links/links.js';
import { buildItem, buildSale } from '../support/builders.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

const ITEM_ID = 'sovereign';
const ROUTE = { name: 'ItemDetail', params: { itemId: ITEM_ID } };

function renderDetail(itemOverrides, scenario) {
  return renderApp({
    items: [buildItem({ id: ITEM_ID, ...itemOverrides })],
    route: ROUTE,
    ...scenario,
  });
}

function renderDetailWithSale() {
  return renderDetail(
    { quantity: 2, quantityRemaining: 1 },
    { sales: [buildSale({ itemId: ITEM_ID })] },
  );
}

async function requestDeletion() {
  await pressButton('More actions');
  await pressButton('Delete item');
}

test('shows the calculation of the gain', async () => {
  await renderDetail();

  for (const text of ['1 × 7.32 g × €100.0000/g', '€732.00', '−€21.96', '−€500.00', '+€210.04']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the break-even price', async () => {
  await renderDetail();

  expect(screen.getByText('€70.42/g')).toBeOnTheScreen();
});

test('shows no chart heading without price history', async () => {
  await renderDetail();

  expect(screen.queryByText(/^Since/)).toBeNull();
});

test('hiding the amounts hides the quantity sold', async () => {
  await renderDetail(
    { quantity: 9, quantityRemaining: 2 },
    {
      sales: [buildSale({ itemId: ITEM_ID, quantity: 7 })],
      preferences: { areAmountsHidden: true },
    },
  );

  expect(screen.getByText('Sold •• for ••••••')).toBeOnTheScreen();
});

test('the cost to buy today includes the buy spread', async () => {
  await renderDetail();

  expect(screen.getByText('€769')).toBeOnTheScreen();
});

test('Record sale previews the gain of the sale', async () => {
  await renderDetail();
  await pressButton('Record sale');

  await fillField('Total received', '650');

  expect(screen.getByText('+€150.00')).toBeOnTheScreen();
});

test('deleting a sale restores the quantity', async () => {
  await renderDetailWithSale();

  await pressButton(/Sold 1 for €700.00/);
  await pressButton('Delete sale');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('an item with sales cannot be deleted', async () => {
  await renderDetailWithSale();

  await requestDeletion();

  expect(screen.getByText('Delete this item’s sales first.')).toBeOnTheScreen();
});

test('Undo restores a deleted item before the deletion reaches the server', async () => {
  const { backend } = await renderDetail();
  await requestDeletion();
  await pressButton('Delete');
  await screen.findByText('What is your gold worth?');

  await pressButton('Undo');

  expect(await screen.findByText('€732.00')).toBeOnTheScreen();
  expect(backend.records.getRecords().items[ITEM_ID].deletedAt).toBeNull();
});

test('Buy again copies the seller but not the price', async () => {
  await renderDetail({ seller: 'Banco Aureo' });

  await pressButton('More actions');
  await pressButton('Buy again');

  expect(screen.getByLabelText('Seller')).toHaveDisplayValue('Banco Aureo');
  expect(screen.getByLabelText('Price for one')).toHaveDisplayValue('');
});

describe('a link to an item that has not synced', () => {
  async function openLink(getItem) {
    const { links } = await renderApp({ functions: { getItem } });
    await act(async () => links.receiveUrl(getItemLink(ITEM_ID)));
  }

  test('fetches the item', async () => {
    await openLink({ result: buildItem({ id: ITEM_ID }) });

    expect(await screen.findByText('Sale value today')).toBeOnTheScreen();
  });

  test('says so when the server has no such item', async () => {
    await openLink({ errorCode: 'notFound' });

    expect(await screen.findByText('This item is not here')).toBeOnTheScreen();
  });

  test('opens the item list from the not-found state', async () => {
    await openLink({ errorCode: 'notFound' });

    await pressButton('Show all items');

    expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  });
});
