import { utf8toString } from '@exodus/bytes/utf8.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PDF_FILE } from '../support/attachments.js';
import { USER, buildItem, buildSale } from '../support/builders.js';
import { fillField, pickDate, pressButton } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

const PORTFOLIO = {
  plan: 'premium',
  items: [
    buildItem({
      id: 'sovereign',
      quantity: 5,
      quantityRemaining: 3,
      storageLocation: 'Cellar safe',
    }),
    buildItem({ id: 'marengo', name: 'Marengo' }),
  ],
  sales: [buildSale({ itemId: 'sovereign', quantity: 2, proceeds: 1400 })],
};

function renderRoute(name, { params, ...overrides } = {}) {
  return renderApp({ ...PORTFOLIO, route: { name, params }, ...overrides });
}

function expirePlan({ backend }) {
  return act(async () =>
    backend.records.writeRecords({ account: { premiumEndsAt: 1, isAutoRenewing: false } }),
  );
}

describe('the tax summary', () => {
  test('opens on the year of the latest sale', async () => {
    await renderRoute('TaxSummary');

    expect(screen.getByText('On a gain of €400.00 from 1 sale in 2026')).toBeOnTheScreen();
  });

  test('shows the purchases of a picked year', async () => {
    await renderRoute('TaxSummary');

    await pressButton('2024');

    expect(screen.getByText('€3,000.00')).toBeOnTheScreen();
  });

  test('stays in euros when the display currency is dollars', async () => {
    await renderRoute('TaxSummary', { settings: { currency: 'USD' } });

    expect(screen.getByText('€104.00')).toBeOnTheScreen();
  });

  test('shows the calculation of a sale', async () => {
    await renderRoute('TaxSummary');

    await pressButton(/^2 × Sovereign/);

    expect(screen.getByText('Cost: 2 × €500.00')).toBeOnTheScreen();
  });

  test('shows the conversion of a cost paid in lire', async () => {
    const lire = { unitPrice: 193_627, currency: 'ITL', currencyUnitsPerEur: 1936.27 };
    await renderRoute('TaxSummary', { items: [{ ...PORTFOLIO.items[0], ...lire }] });

    await pressButton(/^2 × Sovereign/);

    expect(screen.getByText('Cost: 2 × €100.00 L. 387,254 ÷ 1,936.27')).toBeOnTheScreen();
  });

  test('labels a negative result as a loss', async () => {
    await renderRoute('TaxSummary', { sales: [{ ...PORTFOLIO.sales[0], proceeds: 900 }] });

    expect(screen.getByText('Loss')).toBeOnTheScreen();
  });

  test('hides the quantity sold along with the amounts', async () => {
    await renderRoute('TaxSummary', { preferences: { areAmountsHidden: true } });

    expect(screen.getByText('•• × Sovereign')).toBeOnTheScreen();
  });

  test('names the account in the PDF', async () => {
    const { printer } = await renderRoute('TaxSummary');

    await pressButton('Export for your accountant');
    await pressButton(/^PDF/);

    expect(printer.printedHtml[0]).toContain(`Holder: ${USER.email}`);
  });

  test('adding the document removes the estimate without proof of cost', async () => {
    await renderRoute('TaxSummary', { pickedFile: PDF_FILE, isOnline: false });
    await screen.findByText(/the estimate is €364.00/);

    await pressButton(/Add the document/);
    await pressButton(/Choose a file/);

    await screen.findByLabelText(/Document attached/);
    expect(screen.queryByText(/the estimate is €364.00/)).toBeNull();
  });

  test('exports a PDF with its amounts while the app hides them', async () => {
    const { printer, sharing } = await renderRoute('TaxSummary', {
      preferences: { areAmountsHidden: true },
    });

    await pressButton('Export for your accountant');
    await pressButton(/^PDF/);

    expect(sharing.sharedFiles).toMatchObject([{ fileName: 'zecchino-tax-2026.pdf' }]);
    expect(printer.printedHtml[0]).toContain('€104.00');
  });

  test('exports an Italian spreadsheet', async () => {
    const { sharing } = await renderRoute('TaxSummary', { language: 'it' });

    await pressButton('Esporta per il commercialista');
    await pressButton(/Foglio di calcolo/);

    expect(utf8toString(sharing.sharedFiles[0].bytes)).toContain(
      'Imposta sostitutiva stimata (26%);104',
    );
  });

  test('the export opens the Paywall once the plan has ended', async () => {
    await expirePlan(await renderRoute('TaxSummary'));

    await pressButton('Export for your accountant');

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'taxSummary' } });
  });
});

describe('Record sale', () => {
  const params = { itemId: 'sovereign' };

  test.each([
    ['2026-12-01', '600', 'Adds €26.00 of estimated tax'],
    ['2026-12-01', '450', 'Lowers the estimated tax by €13.00'],
    ['2027-01-01', '450', 'Adds no estimated tax'],
  ])('a sale on %s for €%s shows: %s', async (date, proceeds, expectedText) => {
    await renderRoute('RecordSale', { params });

    await fillField('Total received', proceeds);
    await pickDate('Date', date);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows no tax on the free plan', async () => {
    await renderRoute('RecordSale', { params, plan: 'free' });

    await fillField('Total received', '600');

    expect(screen.queryByText(/estimated tax/)).toBeNull();
  });
});

describe('the report', () => {
  async function exportReport({ printer }) {
    await pressButton('Export PDF');
    return printer.printedHtml[0];
  }

  test('is shared as a dated PDF', async () => {
    const services = await renderRoute('Report');

    await exportReport(services);

    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'zecchino-report-2027-01-08.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test('lists only the selected items', async () => {
    const html = await exportReport(
      await renderRoute('Report', { params: { itemIds: ['marengo'] } }),
    );

    expect(html.match(/>(Marengo|Sovereign)<small>/g)).toEqual(['>Marengo<small>']);
  });

  test('says that it covers a selection', async () => {
    const services = await renderRoute('Report', { params: { itemIds: ['marengo'] } });

    expect(await exportReport(services)).toContain('1 selected item');
  });

  test('names the account by default', async () => {
    expect(await exportReport(await renderRoute('Report'))).toContain(`Holder: ${USER.email}`);
  });

  test('omits the account on request', async () => {
    const services = await renderRoute('Report');

    fireEvent(screen.getByLabelText('Your e-mail address'), 'valueChange', false);

    expect(await exportReport(services)).not.toContain(USER.email);
  });

  test('its preview shows the total weight', async () => {
    await renderRoute('Report');

    expect(screen.getByText('29.28 g')).toBeOnTheScreen();
  });

  test('its preview hides the total weight along with the amounts', async () => {
    await renderRoute('Report', { preferences: { areAmountsHidden: true } });

    expect(screen.queryByText('29.28 g')).toBeNull();
  });

  test('omits where the gold is kept by default', async () => {
    expect(await exportReport(await renderRoute('Report'))).not.toContain('Cellar safe');
  });

  test('includes where the gold is kept on request', async () => {
    const services = await renderRoute('Report');

    fireEvent(screen.getByLabelText('Where items are kept'), 'valueChange', true);

    expect(await exportReport(services)).toContain('Kept: Cellar safe');
  });

  test('cannot be exported without a gold price', async () => {
    await renderRoute('Report', { prices: 'none' });

    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  test('the export opens the Paywall once the plan has ended', async () => {
    await expirePlan(await renderRoute('Report'));

    await pressButton('Export PDF');

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'pdfExport' } });
  });
});
