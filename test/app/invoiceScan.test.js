import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectItems } from '../../src/store/portfolioSelectors.js';
import { INVOICE_PHOTO, buildInvoice, buildInvoiceLine } from '../fakes/sampleInvoice.js';
import { USER } from '../support/builders.js';
import { pickDate, pressButton } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

function openScanner(readInvoice = { result: buildInvoice() }, scenario = {}) {
  return renderApp({
    plan: 'premium',
    route: { name: 'InvoiceScan' },
    preferences: { invoiceConsentUserId: USER.userId },
    functions: { readInvoice },
    ...scenario,
  });
}

async function scanInvoice(readInvoice) {
  const services = await openScanner(readInvoice);
  await pressButton('Take photo');
  return services;
}

async function addAllLines({ store }) {
  await pressButton('Add all');
  await screen.findByText(/items? added/);
  return selectItems(store.getState());
}

test("another account's consent does not open the camera", async () => {
  await openScanner(undefined, { preferences: { invoiceConsentUserId: 'user-2' } });

  expect(screen.getByRole('button', { name: 'Agree and continue' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('a photo from the gallery is read when the camera is denied', async () => {
  await openScanner(undefined, { isCameraDenied: true, pickedImage: INVOICE_PHOTO });
  await screen.findByText('Camera access is off');

  await pressButton('Choose from gallery');

  expect(await screen.findByText('Banco Esempio S.r.l.')).toBeOnTheScreen();
});

test('"Add all" saves every line, without the photo', async () => {
  const items = await addAllLines(await scanInvoice());

  expect(items).toMatchObject([
    { typeId: 'sovereign', quantity: 2, documentId: null },
    { typeId: 'bar_10g', quantity: 1, documentId: null },
  ]);
});

test('a kept photo becomes the document of every line', async () => {
  const services = await scanInvoice();

  fireEvent(await screen.findByLabelText('Keep the photo'), 'valueChange', true);
  const [first, second] = await addAllLines(services);

  expect(first.documentId).toEqual(expect.any(String));
  expect(second.documentId).toBe(first.documentId);
});

test('an edited line is saved as edited', async () => {
  const services = await scanInvoice();

  await pressButton(/2 × Sterlina/);
  await pickDate('Date', '2026-09-01');
  await pressButton('Save');

  expect((await addAllLines(services))[0].purchaseDate).toBe('2026-09-01');
});

test('a removed line is not saved', async () => {
  const services = await scanInvoice();

  await pressButton('Remove Lingotto oro 10 g');

  expect(await addAllLines(services)).toMatchObject([{ typeId: 'sovereign' }]);
});

test('lines that do not add up to the total show a warning', async () => {
  await scanInvoice({ result: buildInvoice({ total: 3000 }) });

  expect(
    await screen.findByText('They come to €2,765.00, but the invoice total is €3,000.00.'),
  ).toBeOnTheScreen();
});

test('an invalid line disables "Add all"', async () => {
  await scanInvoice({ result: buildInvoice({ lines: [buildInvoiceLine({ isGold: false })] }) });

  expect(await screen.findByRole('button', { name: 'Add all' })).toBeDisabled();
});

test('a response that arrives after Cancel is ignored', async () => {
  let sendResponse;
  await scanInvoice(() => new Promise((resolve) => (sendResponse = resolve)));

  await pressButton('Cancel');
  await act(async () => sendResponse(buildInvoice()));

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('after a timeout, "Enter manually" opens the item editor', async () => {
  await scanInvoice({ errorCode: 'networkUnavailable' });

  await pressButton('Enter manually');

  expect(getCurrentRoute().name).toBe('ItemEditor');
});
