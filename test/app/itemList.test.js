import { utf8toString } from '@exodus/bytes/utf8.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectSales } from '../../src/store/portfolioSelectors.js';
import { buildItem, buildSale } from '../support/builders.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

const SEARCH_LABEL = 'Name, seller or invoice number';

function renderList() {
  return renderApp({
    items: [
      buildItem({
        id: 'a',
        name: 'Item A',
        quantity: 2,
        quantityRemaining: 1,
        seller: 'Città Alta',
        purchaseDate: '2020-01-01',
      }),
      buildItem({ id: 'b', name: 'Item B', typeId: 'bar_50g', invoiceNumber: '214/2020' }),
      buildItem({
        id: 'c',
        name: 'Item C',
        typeId: 'bar_10g',
        origin: 'gift',
        purchaseDate: '2026-01-01',
      }),
      buildItem({ id: 'd', name: 'Item D', quantityRemaining: 0 }),
    ],
    sales: [buildSale({ itemId: 'a' }), buildSale({ itemId: 'd' })],
    route: { name: 'Main', params: { tab: 'items' } },
  });
}

function getListedNames() {
  return screen.queryAllByText(/^Item [A-D]$/).map((element) => element.props.children);
}

async function selectItems(firstName, secondName) {
  await act(async () => fireEvent(screen.getByRole('button', { name: firstName }), 'longPress'));
  await pressByRole('checkbox', secondName);
}

test('lists held items by value', async () => {
  await renderList();

  expect(getListedNames()).toEqual(['Item B', 'Item C', 'Item A']);
});

test('lots of equal value show their date and seller, newest first', async () => {
  await renderApp({
    items: [
      buildItem({ purchaseDate: '2004-05-06', seller: 'Banco Aureo' }),
      buildItem({ purchaseDate: '2019-10-01' }),
    ],
    route: { name: 'Main', params: { tab: 'items' } },
  });

  expect(screen.getAllByText(/2004|2019/).map((element) => element.props.children)).toEqual([
    '1 Oct 2019',
    '6 May 2004 · Banco Aureo',
  ]);
});

test('a sold-out item shows its realized gain', async () => {
  await renderList();

  await pressButton('Held');
  await pressByRole('radio', 'Sold');

  expect(screen.getByRole('button', { name: /Item D/ })).toHaveTextContent(/\+€200/);
});

test('a new item is listed despite an earlier search', async () => {
  await renderList();
  await fillField(SEARCH_LABEL, 'alta');

  await pressButton('Add');
  await pressButton('Add item');
  await pressButton('Half sovereign');
  await fillField('Price for one', '300');
  await pressButton('Save item');
  await screen.findByText('Item added');

  expect(screen.getByText('4 items')).toBeOnTheScreen();
});

test.each([
  ['a seller, ignoring accents and case', 'CITTA', ['Item A']],
  ['an invoice number', '214/', ['Item B']],
  ['a name', 'item b', ['Item B']],
])('search finds %s', async (description, query, expectedNames) => {
  await renderList();

  await fillField(SEARCH_LABEL, query);

  expect(getListedNames()).toEqual(expectedNames);
});

test.each([
  ['Held', 'Sold', ['Item D']],
  ['Type', 'Bars', ['Item B', 'Item C']],
  ['Origin', 'Gift', ['Item C']],
  ['Sort', 'Oldest first', ['Item A', 'Item B', 'Item C']],
])('%s > %s lists %j', async (controlName, optionName, expectedNames) => {
  await renderList();

  await pressButton(controlName);
  await pressByRole('radio', optionName);

  expect(getListedNames()).toEqual(expectedNames);
});

test('the totals cover only the listed items', async () => {
  await renderList();

  await fillField(SEARCH_LABEL, 'alta');

  expect(screen.getByText('1 item')).toBeOnTheScreen();
  expect(screen.getByText('+€210.04')).toBeOnTheScreen();
});

describe('multi-select', () => {
  test('bulk delete keeps the items that have sales and says how many', async () => {
    await renderList();
    await selectItems(/Item A/, /Item B/);

    await pressButton('Delete');
    await pressButton('Delete');

    expect(
      await screen.findByText('1 item deleted. 1 was kept because it has sales.'),
    ).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Item C', 'Item A']);
  });

  test('a bulk sale splits one total by fine weight', async () => {
    const { store } = await renderList();
    await selectItems(/Item B/, /Item C/);

    await pressButton('Sell');
    await fillField('Total received', '6000,01');
    await pressButton('Save sale');
    await screen.findByText('Sale recorded');

    expect(selectSales(store.getState()).slice(2)).toMatchObject([
      { itemId: 'b', proceeds: 5000.01 },
      { itemId: 'c', proceeds: 1000 },
    ]);
  });

  test('a bulk sale identifies each lot by its date and cost', async () => {
    await renderList();
    await selectItems(/Item A/, /Item B/);

    await pressButton('Sell');

    expect(screen.getByText('1 Jan 2020 · €500.00 each')).toBeOnTheScreen();
  });

  test('closing a bulk sale keeps the selection', async () => {
    await renderList();
    await selectItems(/Item B/, /Item C/);
    await pressButton('Sell');

    await pressButton('Close');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('saving a bulk sale ends the selection', async () => {
    await renderList();
    await selectItems(/Item B/, /Item C/);
    await pressButton('Sell');
    await fillField('Total received', '6000');

    await pressButton('Save sale');

    expect(await screen.findByRole('button', { name: /Item A/ })).toBeOnTheScreen();
  });

  test('a bulk sale records nothing if another device has sold one of its items', async () => {
    const { store, backend } = await renderList();
    await selectItems(/Item B/, /Item C/);
    await pressButton('Sell');
    await fillField('Total received', '6000');
    const soldItem = { ...backend.records.getRecords().items.c, quantityRemaining: 0 };
    await act(async () => backend.records.writeRecords({ items: [soldItem] }));

    await pressButton('Save sale');
    await screen.findByText('That is more than you have left.');

    expect(selectSales(store.getState())).toHaveLength(2);
  });

  test('the CSV export holds the selected items', async () => {
    const { sharing } = await renderList();
    await selectItems(/Item B/, /Item C/);

    await pressButton('Export');
    await pressButton('Export as a spreadsheet');

    expect(utf8toString(sharing.sharedFiles[0].bytes).match(/Item [A-D]/g)).toEqual([
      'Item B',
      'Item C',
    ]);
  });

  test('the back button ends a selection that was kept while another tab was open', async () => {
    const { backButton } = await renderList();
    await selectItems(/Item B/, /Item C/);
    await pressByRole('tab', 'Dashboard');
    await pressByRole('tab', 'Items');

    await act(async () => backButton.press());

    expect(screen.getByRole('button', { name: /Item B/ })).toBeOnTheScreen();
  });

  test('the back button ends the selection', async () => {
    const { backButton } = await renderList();
    await selectItems(/Item B/, /Item C/);

    await act(async () => backButton.press());

    expect(screen.getByRole('button', { name: /Item B/ })).toBeOnTheScreen();
  });
});
