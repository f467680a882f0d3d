import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { selectItems } from '../../src/store/portfolioSelectors.js';
import { buildItem, buildSale } from '../support/builders.js';
import { fillField, pickDate, pressButton, pressByRole } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

const RATE_HISTORY = {
  'daily-2020': { kind: 'daily', updatedAt: 1, points: { '2020-05-04': { eurUsd: 1.25 } } },
};

async function openNewItem(typeName, scenario) {
  const services = await renderApp({ route: { name: 'ItemEditor' }, ...scenario });
  await pressButton(typeName);
  return services;
}

function openExistingItem(item, scenario) {
  return renderApp({
    items: [item],
    route: { name: 'ItemEditor', params: { itemId: item.id } },
    ...scenario,
  });
}

async function saveItem({ store }) {
  await pressButton('Save item');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
  return selectItems(store.getState()).at(-1);
}

async function selectCurrency(name) {
  await pressButton(/^Currency/);
  await pressByRole('radio', name);
}

test('the type picker finds a coin by its nickname', async () => {
  await renderApp({ route: { name: 'ItemEditor' } });

  await fillField('Search coins and bars', 'vreneli');

  expect(screen.getByText('Switzerland 20 francs')).toBeOnTheScreen();
});

test('previews the gain while the price is typed', async () => {
  await openNewItem('Sovereign');

  await fillField('Price for one', '500');

  expect(screen.getByText('+€210.04')).toBeOnTheScreen();
});

test('saves a custom item from its gross weight and karats', async () => {
  const services = await openNewItem('Custom');
  await fillField('Name', 'Bracelet');
  await fillField('Gross weight', '20');
  await fillField('Purity', '18');
  await fillField('Price for one', '900');

  expect(await saveItem(services)).toMatchObject({ name: 'Bracelet', fineGoldGrams: 15 });
});

test('the return key moves from the gross weight to the next field', async () => {
  await openNewItem('Custom');

  fireEvent(screen.getByLabelText('Gross weight'), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test('the number pad of the price has a Done button', async () => {
  await openNewItem('Sovereign');

  expect(screen.getByLabelText('Price for one')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Done',
  );
});

test('gives each invalid field its own message and keeps the typed text', async () => {
  await openNewItem('Sovereign');
  await fillField('Quantity', '0');
  await fillField('Price for one', '5x');

  await pressButton('Save item');

  expect(screen.getByText('Enter a number above zero.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price for one')).toHaveDisplayValue('5x');
});

test('keeps the form open when the mutation cannot be stored', async () => {
  const { keyValueStorage } = await openNewItem('Sovereign');
  await fillField('Price for one', '500');
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Save item');

  expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price for one')).toHaveDisplayValue('500');
});

test('warns when an inherited item has no value', async () => {
  await openNewItem('Sovereign');

  await pressByRole('radio', 'Inheritance');

  expect(screen.getByText(/the cost counts as 0/)).toBeOnTheScreen();
});

test('prefills the USD rate of the purchase date', async () => {
  await openNewItem('Sovereign', { historyBuckets: RATE_HISTORY });

  await selectCurrency('US dollar');
  await pickDate('Date', '2020-05-04');

  expect(screen.getByLabelText('Exchange rate on that date')).toHaveDisplayValue('1.25');
});

test('asks for the USD rate when history lacks it', async () => {
  await openNewItem('Sovereign', { historyBuckets: RATE_HISTORY });
  await selectCurrency('US dollar');
  await pickDate('Date', '1996-05-04');

  await pressButton('Save item');

  expect(
    screen.getByText('Enter how many dollars one euro bought on that date.'),
  ).toBeOnTheScreen();
});

test('saves a purchase in lire as typed', async () => {
  const services = await openNewItem('Sovereign');
  await pickDate('Date', '1995-06-01');
  await selectCurrency('Italian lira');
  await fillField('Price for one', '150.000');

  expect(await saveItem(services)).toMatchObject({
    unitPrice: 150_000,
    currency: 'ITL',
    currencyUnitsPerEur: 1936.27,
  });
});

test('saving an untouched item changes nothing', async () => {
  const item = buildItem({ typeId: 'krugerrand_tenth', quantity: 3, unitPrice: 1000 / 3 });

  expect(await saveItem(await openExistingItem(item))).toEqual(item);
});

test('rejects a quantity below the quantity sold', async () => {
  const item = buildItem({ quantity: 5, quantityRemaining: 2 });
  await openExistingItem(item, { sales: [buildSale({ itemId: item.id, quantity: 3 })] });
  await fillField('Quantity', '2');

  await pressButton('Save item');

  expect(screen.getByText('You have already sold more than this.')).toBeOnTheScreen();
});

test('asks before closing with unsaved changes', async () => {
  await openExistingItem(buildItem());
  await fillField('Seller', 'Banco');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Seller')).toHaveDisplayValue('Banco');
});
