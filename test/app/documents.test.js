import { toBase64 } from '@exodus/bytes/base64.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native';
import { selectDocuments } from '../../src/store/attachmentsSlice.js';
import { selectItem } from '../../src/store/portfolioSelectors.js';
import { createFakePlatform } from '../fakes/platform/createFakePlatform.js';
import {
  JPEG_FILE,
  PDF_FILE,
  buildAttachment,
  buildPhotoAttachment,
} from '../support/attachments.js';
import { buildItem } from '../support/builders.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

const PORTFOLIO = {
  items: [
    buildItem({
      id: 'sovereign',
      documentId: 'invoice-1',
      invoiceNumber: '214/2024',
      seller: 'Banco Aureo',
    }),
    buildItem({ id: 'bar', name: 'Bar', photoId: 'photo-1', purchaseDate: '2021-05-03' }),
    buildItem({ id: 'marengo', name: 'Marengo' }),
  ],
  attachments: [buildAttachment(), buildPhotoAttachment()],
  attachmentFiles: { 'invoice-1': toBase64(PDF_FILE.bytes), 'photo-1': toBase64(JPEG_FILE.bytes) },
  pickedFile: PDF_FILE,
  pickedImage: JPEG_FILE,
};

function renderRoute(name, params, overrides, platform) {
  return renderApp({ ...PORTFOLIO, route: { name, params }, ...overrides }, platform);
}

function listTileSubjects() {
  return screen
    .queryAllByLabelText(/, (Invoice|Photo)/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('attaching', () => {
  test('a file picked in the editor is uploaded once the item is saved', async () => {
    const { store } = await renderRoute('ItemEditor', { itemId: 'marengo' }, { attachments: [] });
    await pressButton('Add invoice');
    await pressButton(/Choose a file/);
    await screen.findByText('PDF · 1 KB');

    await pressButton('Save item');

    await waitFor(() =>
      expect(Object.keys(store.getState().replica.attachments)).toEqual([
        selectItem(store.getState(), 'marengo').documentId,
      ]),
    );
  });

  test('a discarded form leaves no document', async () => {
    const { store } = await renderRoute('ItemEditor', { itemId: 'marengo' }, { attachments: [] });
    await pressButton('Add photo');
    await pressButton('Choose from the gallery');
    await screen.findByText('JPG · 1 KB');

    await pressButton('Close');
    await pressButton('Discard');

    expect(selectDocuments(store.getState())).toEqual([]);
  });

  test('a file added offline shows as waiting until it is uploaded', async () => {
    const { network } = await renderRoute('ItemDetail', { itemId: 'marengo' }, { isOnline: false });
    await pressButton(/Add photo/);
    await pressButton('Take a photo');
    await screen.findByText('Waiting to upload');

    await act(async () => network.setOnline(true));

    expect(await screen.findByText('JPG · 1 KB')).toBeOnTheScreen();
  });

  test('a denied camera offers the gallery', async () => {
    await renderRoute('ItemDetail', { itemId: 'marengo' }, { isCameraDenied: true });

    await pressButton(/Add photo/);
    await pressButton('Take a photo');

    expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose from the gallery' })).toBeEnabled();
  });

  test.each([
    ['The file is larger than 15 MB.', 15 * 2 ** 20 + 1],
    ['This file is damaged, or it is not the type that its name says.', 100],
  ])('a rejected file shows the cause: %s', async (expectedMessage, sizeBytes) => {
    const pickedFile = { ...PDF_FILE, bytes: new Uint8Array(sizeBytes) };
    await renderRoute('ItemDetail', { itemId: 'marengo' }, { pickedFile });

    await pressButton(/Add invoice/);
    await pressButton(/Choose a file/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("an item can use another item's invoice", async () => {
    const { store } = await renderRoute('ItemDetail', { itemId: 'marengo' });

    await pressButton(/Add invoice/);
    await pressButton(/Invoice 214\/2024/);

    await waitFor(() =>
      expect(selectItem(store.getState(), 'marengo').documentId).toBe('invoice-1'),
    );
  });
});

describe('the gallery', () => {
  test('searches by seller', async () => {
    await renderRoute('Documents');

    await fillField('Item, seller or invoice number', 'aureo');

    expect(listTileSubjects()).toEqual(['Sovereign']);
  });

  test('filters by type', async () => {
    await renderRoute('Documents');

    await pressButton('Photos');

    expect(listTileSubjects()).toEqual(['Bar']);
  });

  test('filters by year', async () => {
    await renderRoute('Documents');

    await pressButton('Year');
    await pressByRole('radio', '2021');

    expect(listTileSubjects()).toEqual(['Bar']);
  });

  test('a long press selects a document', async () => {
    await renderRoute('Documents');

    await act(async () => fireEvent(screen.getByLabelText(/^Bar, Photo/), 'longPress'));

    expect(screen.getByRole('checkbox', { name: /^Bar, Photo/ })).toBeChecked();
  });

  test('shares the selection as a ZIP', async () => {
    const { sharing } = await renderRoute('Documents', { isAllSelected: true });

    await pressButton('Share as ZIP');

    await waitFor(() =>
      expect(sharing.sharedFiles).toMatchObject([
        { fileName: 'zecchino-documents-2027-01-08.zip' },
      ]),
    );
  });

  test('shows the progress of the ZIP', async () => {
    const attachmentFiles = { ...PORTFOLIO.attachmentFiles, 'photo-1': null };
    await renderRoute('Documents', { isAllSelected: true }, { attachmentFiles });

    await pressButton('Share as ZIP');

    expect(
      await screen.findByRole('progressbar', { name: 'Preparing the ZIP: 1 of 2' }),
    ).toBeOnTheScreen();
  });

  test('cancelling the ZIP does not wait for the current download', async () => {
    const attachmentFiles = { ...PORTFOLIO.attachmentFiles, 'photo-1': null };
    await renderRoute('Documents', { isAllSelected: true }, { attachmentFiles });
    await pressButton('Share as ZIP');
    await screen.findByText('Preparing the ZIP: 1 of 2');

    await pressButton('Cancel');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Share as ZIP' })).toBeEnabled());
  });
});

describe('the viewer', () => {
  test('zooms into an image', async () => {
    await renderRoute('DocumentViewer', { attachmentId: 'photo-1' });

    await pressButton('Zoom in');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });

  test('keeps a decrypted image out of the image cache', async () => {
    await renderRoute('DocumentViewer', { attachmentId: 'photo-1' });
    await screen.findByRole('img', { name: 'Photo, Bar' });

    expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('none');
  });

  test('loads an image by itself when the network returns', async () => {
    const { network } = await renderRoute(
      'DocumentViewer',
      { attachmentId: 'photo-1' },
      { isOnline: false },
    );
    await screen.findByText('Couldn’t open the file');

    await act(async () => network.setOnline(true));

    expect(await screen.findByRole('img', { name: 'Photo, Bar' })).toBeOnTheScreen();
  });

  test('hands a PDF to another app where the platform cannot show it', async () => {
    const { pdfViewer } = await renderRoute('DocumentViewer', { attachmentId: 'invoice-1' });

    await pressButton('Open PDF');

    await waitFor(() => expect([...pdfViewer.openedFiles[0].bytes]).toEqual([...PDF_FILE.bytes]));
  });

  test('shows a PDF inside the app where the platform can', async () => {
    const pdfViewer = { InlineView: ({ uri }) => <Text>{uri}</Text> };

    await renderRoute(
      'DocumentViewer',
      { attachmentId: 'invoice-1' },
      {},
      { ...createFakePlatform(), pdfViewer },
    );

    expect(await screen.findByText(/^file:.+Invoice 214_2024.+\.pdf$/)).toBeOnTheScreen();
  });

  test('links a file to further items', async () => {
    await renderRoute('DocumentViewer', { attachmentId: 'invoice-1' });
    await pressButton('More actions');
    await pressButton(/Items using this file/);

    await pressByRole('checkbox', /Marengo/);
    await pressButton('Save');

    expect(await screen.findByText('Sovereign +1')).toBeOnTheScreen();
  });

  test('searches the items to link', async () => {
    await renderRoute('DocumentItems', { attachmentId: 'invoice-1' });

    await fillField('Item, seller or invoice number', 'maren');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Marengo/);
  });

  test('deleting a file removes it from its item', async () => {
    const { store } = await renderRoute('DocumentViewer', { attachmentId: 'invoice-1' });
    await pressButton('More actions');
    await pressButton('Delete file');

    await pressButton('Delete file');

    await waitFor(() => expect(selectItem(store.getState(), 'sovereign').documentId).toBeNull());
  });

  test('a deletion that fails offline keeps the file on its item', async () => {
    const { store } = await renderRoute(
      'DocumentViewer',
      { attachmentId: 'invoice-1' },
      { isOnline: false },
    );
    await pressButton('More actions');
    await pressButton('Delete file');

    await pressButton('Delete file');

    await screen.findByText(/Couldn’t reach Zecchino/);
    expect(selectItem(store.getState(), 'sovereign').documentId).toBe('invoice-1');
  });
});
