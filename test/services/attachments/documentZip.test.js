import { unzipSync } from 'fflate';
import JSZip from 'jszip';
import { shareDocumentZip } from '../../../src/services/attachments/shareDocuments.js';
import { selectDocuments } from '../../../src/store/attachmentsSlice.js';
import { PDF_FILE } from '../../support/attachments.js';
import { addItemWithInvoice, listFileUris, startUploadDevice } from './uploadDevice.js';

const ITEM_NAMES = ['<b>', '=1+1', '../x', 'Città'];

let device;

function shareZip({
  documents = device.select(selectDocuments),
  onProgress = () => {},
  signal = {},
} = {}) {
  return shareDocumentZip(device, documents, { onProgress, signal });
}

beforeEach(async () => {
  device = await startUploadDevice();
  device.network.setOnline(false);
  for (const name of ITEM_NAMES) {
    await addItemWithInvoice(device, { ...PDF_FILE, bytes: Buffer.from(`%PDF ${name}`) }, { name });
  }
});

afterEach(() => device.stop());

test('the ZIP holds each file under a name that stays text', async () => {
  await shareZip();

  const { files } = await JSZip.loadAsync(device.sharing.sharedFiles[0].bytes, {
    checkCRC32: true,
  });
  const readEntry = async (file) => [file.unsafeOriginalName, await file.async('string')];
  expect(await Promise.all(Object.values(files).map(readEntry))).toEqual([
    ['2024-03-14 Invoice - _b_.pdf', '%PDF <b>'],
    ['2024-03-14 Invoice - =1+1.pdf', '%PDF =1+1'],
    ['2024-03-14 Invoice - .._x.pdf', '%PDF ../x'],
    ['2024-03-14 Invoice - Città.pdf', '%PDF Città'],
  ]);
});

test('the ZIP opens in a library other than the one that wrote it', async () => {
  await shareZip();

  const contents = Object.values(unzipSync(device.sharing.sharedFiles[0].bytes));

  expect(contents.map((bytes) => Buffer.from(bytes).toString())).toEqual(
    ITEM_NAMES.map((name) => `%PDF ${name}`),
  );
});

test('the ZIP grows on disk with each step of its progress', async () => {
  const sizesBytes = new Set([0]);
  const onProgress = () =>
    sizesBytes.add(device.fileSystem.entries.get(listFileUris(device, '.zip')[0]).length);

  await shareZip({ onProgress });

  expect(sizesBytes.size).toBe(ITEM_NAMES.length + 1);
});

test('the ZIP is deleted and not shared when it is cancelled', async () => {
  const controller = new AbortController();

  await shareZip({ signal: controller.signal, onProgress: () => controller.abort() });

  expect([...listFileUris(device, '.zip'), ...device.sharing.sharedFiles]).toEqual([]);
});

test('the ZIP fails rather than leave out a file that cannot be loaded', async () => {
  const documents = [
    ...device.select(selectDocuments),
    { ...device.select(selectDocuments)[0], id: 'only-on-server' },
  ];

  await expect(shareZip({ documents })).rejects.toMatchObject({ code: 'networkUnavailable' });
});

test('the ZIP rejects a selection over 4 GB at once', async () => {
  const documents = Array(300).fill({
    ...device.select(selectDocuments)[0],
    sizeBytes: 15_000_000,
  });

  await expect(shareZip({ documents })).rejects.toMatchObject({ code: 'zipTooLarge' });
});

test('the ZIP names a file that the server no longer has', async () => {
  const documents = [{ ...device.select(selectDocuments)[1], id: 'deleted' }];
  jest.spyOn(device.backend.files, 'downloadFile').mockRejectedValue({ code: 'notFound' });

  await expect(shareZip({ documents })).rejects.toMatchObject({
    code: 'zipFileMissing',
    details: { fileName: '2024-03-14 Invoice - =1+1.pdf' },
  });
});

test('the ZIP reports a full disk', async () => {
  jest.spyOn(device.fileSystem, 'appendBytes').mockRejectedValue(new Error('no space left'));

  await expect(shareZip()).rejects.toMatchObject({ code: 'storageFailed' });
});
