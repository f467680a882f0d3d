import '../support/loadPhoneTextCodecs.js';
import { readFileSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { selectItems } from '../../src/store/portfolioSelectors.js';
import { NOW_MS, buildItem } from '../support/builders.js';
import { pickDate, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildWorkbook, encodeLines } from '../support/spreadsheets.js';

const HEADER = 'Type,Quantity,Date,Price';
const VALID_ROW = 'Sovereign,2,14/03/2024,500';
const INVALID_ROW = 'Marengo,1,31/02/2019,290';

const getItems = ({ store }) => selectItems(store.getState());

async function chooseFile(linesOrBytes, scenario) {
  const services = await renderApp({
    plan: 'premium',
    route: { name: 'SpreadsheetImport' },
    pickedFile: {
      name: 'gold.csv',
      mimeType: 'text/csv',
      bytes: Array.isArray(linesOrBytes) ? encodeLines(linesOrBytes) : linesOrBytes,
    },
    ...scenario,
  });
  await pressButton('Choose a file');
  return services;
}

async function openPreview(linesOrBytes, scenario) {
  const services = await chooseFile(linesOrBytes, scenario);
  await pressButton('Check rows');
  await screen.findByText('Check your rows');
  return services;
}

async function fixDate() {
  await pressButton('Choose a date');
  await pickDate('Date', '2019-02-28');
  await pressButton('Save');
  await screen.findByText('Check your rows');
}

async function confirmImport(label) {
  await pressButton(label);
  await screen.findByText(/items? added/);
}

describe('spreadsheet import', () => {
  test('an unreadable file shows its cause', async () => {
    await chooseFile([]);

    expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
  });

  test('the template opens in the share sheet', async () => {
    const { sharing } = await renderApp({ plan: 'premium', route: { name: 'SpreadsheetImport' } });

    await pressButton(/Get a template/);

    expect(sharing.sharedFiles).toMatchObject([{ fileName: 'zecchino-template.csv' }]);
  });

  test('a Windows-1252 file keeps its accents', async () => {
    const services = await openPreview(
      new Uint8Array(readFileSync('test/fixtures/import/windows-1252.csv')),
    );

    await confirmImport('Import 2 items');

    expect(getItems(services)[0].seller).toBe('Numismatica di Forlì');
  });

  test('the chosen sheet of a workbook is imported', async () => {
    const header = ['Moneta', 'Quantità', 'Data', 'Prezzo'];
    const services = await chooseFile(
      buildWorkbook({
        Casa: [header, ['Sterlina', 2, '14/03/2024', 500]],
        Banca: [header, ['Marengo', 3, '14/03/2024', 400]],
      }),
    );

    await pressButton('Sheet: Casa');
    await pressByRole('radio', 'Banca');
    await screen.findByRole('button', { name: 'Sheet: Banca' });
    await pressButton('Check rows');
    await confirmImport('Import 1 item');

    expect(getItems(services)).toMatchObject([{ typeId: 'marengo_it', quantity: 3 }]);
  });

  test('changing a date format changes the imported date', async () => {
    const services = await chooseFile([HEADER, 'Sovereign,2,03/04/2024,500']);

    await pressButton(/“03\/04\/2024” is 3 April 2024/);
    await pressByRole('radio', /Month, day, year/);
    await pressButton('Check rows');
    await confirmImport('Import 1 item');

    expect(getItems(services)).toMatchObject([{ purchaseDate: '2024-03-04' }]);
  });

  test('mapping the price as a total divides it by the quantity', async () => {
    const services = await chooseFile([HEADER, VALID_ROW]);

    await pressButton('Price: Price per piece');
    await pressByRole('radio', 'Total price');
    await screen.findByRole('button', { name: 'Price: Total price' });
    await pressButton('Check rows');
    await confirmImport('Import 1 item');

    expect(getItems(services)).toMatchObject([{ unitPrice: 250 }]);
  });

  test('the preview totals the rows that are ready', async () => {
    await openPreview([HEADER, VALID_ROW, VALID_ROW, INVALID_ROW]);

    expect(screen.getByText('€2,000.00')).toBeOnTheScreen();
    expect(screen.getByText('29.28 g')).toBeOnTheScreen();
  });

  test('an invalid row shows its number and cause', async () => {
    await openPreview([HEADER, VALID_ROW, INVALID_ROW]);

    expect(screen.getByText('Row 3 · Marengo')).toBeOnTheScreen();
    expect(screen.getByText('“31/02/2019” is not a real date.')).toBeOnTheScreen();
  });

  test('a row fixed in the editor is imported', async () => {
    const services = await openPreview([HEADER, INVALID_ROW]);

    await fixDate();
    await confirmImport('Import 1 item');

    expect(getItems(services)).toMatchObject([
      { typeId: 'marengo_it', purchaseDate: '2019-02-28', unitPrice: 290 },
    ]);
  });

  test('going back from a preview with fixes asks first', async () => {
    const { backButton } = await openPreview([HEADER, INVALID_ROW]);
    await fixDate();

    await act(async () => {
      backButton.press();
    });

    expect(screen.getByText('Discard your fixes?')).toBeOnTheScreen();
  });

  test('a total row is listed as skipped', async () => {
    await openPreview([HEADER, VALID_ROW, 'Total,2,,1000']);

    await pressByRole('radio', 'Skipped 1');

    expect(screen.getByText('Row 3 · Total')).toBeOnTheScreen();
  });

  test('a row that matches an existing item starts unticked', async () => {
    await openPreview([HEADER, VALID_ROW], { items: [buildItem({ quantity: 2 })] });

    expect(screen.getByRole('checkbox', { name: 'Row 2, Sovereign' })).not.toBeChecked();
  });

  test('a likely duplicate is imported once it is ticked', async () => {
    const services = await openPreview([HEADER, VALID_ROW], {
      items: [buildItem({ quantity: 2 })],
    });

    await pressByRole('checkbox', 'Row 2, Sovereign');
    await confirmImport('Import 1 item');

    expect(getItems(services)).toHaveLength(2);
  });

  test('an import confirmed offline shows at once', async () => {
    const services = await openPreview([HEADER, VALID_ROW], { isOnline: false });

    await confirmImport('Import 1 item');

    expect(getItems(services)).toHaveLength(1);
    expect(screen.getByText(/It syncs when you are back online/)).toBeOnTheScreen();
  });
});

describe('import history', () => {
  const route = { name: 'ImportHistory' };

  test('offers the imports when there is none', async () => {
    await renderApp({ route });

    expect(screen.getByText('No imports yet')).toBeOnTheScreen();
  });

  test('undoes an import after the plan expired, keeping items with sales', async () => {
    const batch = {
      id: 'batch-1',
      source: 'spreadsheet',
      fileName: 'gold.csv',
      rowCount: 2,
      createdAt: NOW_MS,
      undone: false,
    };
    const soldItem = buildItem({ importBatchId: batch.id, quantity: 2, quantityRemaining: 1 });
    const services = await renderApp({
      route,
      plan: 'expired',
      importBatches: [batch],
      items: [buildItem({ importBatchId: batch.id }), soldItem],
    });

    await pressButton('Undo import');
    await pressButton('Undo import');

    expect(await screen.findByText(/1 item removed. 1 item with sales was kept/)).toBeOnTheScreen();
    expect(getItems(services)).toMatchObject([{ id: soldItem.id }]);
  });
});
