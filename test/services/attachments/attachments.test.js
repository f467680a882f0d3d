import JSZip from 'jszip';
import {
  deleteDocument,
  loadAttachmentFile,
} from '../../../src/services/attachments/attachmentFiles.js';
import {
  deletePendingUploads,
  loadPendingUploads,
} from '../../../src/services/attachments/pendingUploads.js';
import { saveAttachment } from '../../../src/services/attachments/saveAttachment.js';
import { shareDocumentZip } from '../../../src/services/attachments/shareDocuments.js';
import { addItem } from '../../../src/services/portfolio/portfolioActions.js';
import { endSession } from '../../../src/services/session/session.js';
import { startApp } from '../../../src/services/startApp.js';
import {
  selectDocuments,
  selectPendingUploadCount,
  selectUploadsById,
} from '../../../src/store/attachmentsSlice.js';
import { selectPendingMutations } from '../../../src/store/mutationsSlice.js';
import { selectItems } from '../../../src/store/portfolioSelectors.js';
import { selectIsPortfolioLoaded } from '../../../src/store/replicaSlice.js';
import { createFakePlatform } from '../../fakes/platform/createFakePlatform.js';
import { HEIC_FILE, JPEG_FILE, PDF_FILE, PNG_FILE } from '../../support/attachments.js';
import { USER, buildItemFields } from '../../support/builders.js';
import { createScenarioServices } from '../../support/scenario.js';
import { waitForState } from '../../support/waitForState.js';

let platform;
let services;
let stopTasks;

async function launchDevice() {
  stopTasks?.();
  services = await createScenarioServices({}, platform);
  stopTasks = await startApp(services);
  await waitForState(services.store, selectIsPortfolioLoaded);
}

async function addItemWithInvoice(file = PDF_FILE, itemOverrides = {}) {
  const documentId = await saveAttachment(services, { kind: 'invoice', ...file });
  await addItem(services, buildItemFields({ documentId, ...itemOverrides }));
  return documentId;
}

function waitForUpload(attachmentId) {
  return waitForState(services.store, (state) =>
    selectDocuments(state).some(({ id, uploadStatus }) => id === attachmentId && !uploadStatus),
  );
}

const listDocuments = () => selectDocuments(services.store.getState());
const listUploadedKeys = () => [...services.backend.files.uploadedFiles.keys()];
const listFileUris = (directory) =>
  [...platform.fileSystem.entries.keys()].filter((uri) => uri.includes(directory));

beforeEach(() => {
  platform = createFakePlatform();
  return launchDevice();
});

afterEach(() => {
  stopTasks();
  stopTasks = null;
});

describe('saving', () => {
  test.each([JPEG_FILE, PNG_FILE, HEIC_FILE])(
    'uploads only the re-encoded form of $mimeType',
    async (file) => {
      const encodedBytes = Uint8Array.of(1, 2, 3);
      platform.images.encodeJpeg = async () => encodedBytes;

      await waitForUpload(await addItemWithInvoice(file));

      expect([...services.backend.files.uploadedFiles.values()]).toEqual([
        encodedBytes,
        encodedBytes,
      ]);
    },
  );

  test('leaves no copy of the picked image on the device', async () => {
    await saveAttachment(services, { kind: 'photo', ...JPEG_FILE });

    expect(listFileUris('/temporary/')).toEqual([]);
  });

  test('rejects an image that cannot be decoded', async () => {
    platform.images.encodeJpeg = () => Promise.reject(new Error('corrupt image'));

    await expect(addItemWithInvoice(JPEG_FILE)).rejects.toMatchObject({
      code: 'attachmentContentMismatch',
    });
  });

  test('rejects an unsupported type', async () => {
    const saving = addItemWithInvoice({ ...PDF_FILE, mimeType: 'text/html' });

    await expect(saving).rejects.toMatchObject({ code: 'attachmentTypeUnsupported' });
  });

  test('reports a full disk', async () => {
    platform.fileSystem.writeBytes = () => Promise.reject(new Error('no space left'));
    stopTasks();

    await expect(addItemWithInvoice()).rejects.toMatchObject({ code: 'storageFailed' });
  });

  test('encrypts the content and the name of the file', async () => {
    await saveAttachment(services, { kind: 'invoice', ...PDF_FILE });

    const entries = [
      ...platform.fileSystem.entries.values(),
      ...platform.keyValueStorage.entries.values(),
    ];
    expect(listFileUris('/uploads/')).toHaveLength(1);
    expect(entries.map((entry) => Buffer.from(entry)).join()).not.toMatch(/Banco Aureo|fattura/);
  });
});

describe('a file added offline', () => {
  let attachmentId;

  beforeEach(async () => {
    platform.network.setOnline(false);
    attachmentId = await addItemWithInvoice();
  });

  test('counts as pending', () => {
    expect(selectPendingUploadCount(services.store.getState())).toBe(1);
  });

  test('is uploaded when the network returns', async () => {
    platform.network.setOnline(true);
    await waitForUpload(attachmentId);

    expect(listUploadedKeys()).toEqual([`${attachmentId}.original`]);
  });

  test('is uploaded after a restart', async () => {
    stopTasks();
    platform.network.setOnline(true);

    await launchDevice();
    await waitForUpload(attachmentId);

    expect(listUploadedKeys()).toEqual([`${attachmentId}.original`]);
  });

  test('survives a forced sign-out', async () => {
    await endSession(services, 'sessionRevoked');
    platform.network.setOnline(true);

    await launchDevice();
    await waitForUpload(attachmentId);

    expect(listUploadedKeys()).toEqual([`${attachmentId}.original`]);
  });

  test('survives a restart while its item is a rejected mutation', async () => {
    const [mutation] = selectPendingMutations(services.store.getState());
    await services.mutationQueue.settleMutation(mutation, { rejectionCode: 'itemLimitReached' });
    const draftId = await saveAttachment(services, { kind: 'invoice', ...PDF_FILE });
    platform.network.setOnline(true);

    await launchDevice();
    await waitForState(
      services.store,
      ({ attachments }) => attachments[attachmentId] && !attachments[draftId],
    );

    expect(Object.keys(selectUploadsById(services.store.getState()))).toEqual([attachmentId]);
  });

  test('can be deleted without the network', async () => {
    await deleteDocument(services, listDocuments()[0]);

    expect(listFileUris('/uploads/')).toEqual([]);
    expect(selectItems(services.store.getState())[0].documentId).toBeNull();
  });

  test('is removed by deletePendingUploads', async () => {
    await deletePendingUploads(services, USER.userId);

    expect(listFileUris('/uploads/')).toEqual([]);
    expect(await loadPendingUploads(services, USER.userId)).toEqual([]);
  });
});

describe('uploading', () => {
  test('skips a file that no item refers to', async () => {
    await saveAttachment(services, { kind: 'invoice', ...PDF_FILE });

    const attachmentId = await addItemWithInvoice();
    await waitForUpload(attachmentId);

    expect(listUploadedKeys()).toEqual([`${attachmentId}.original`]);
  });

  test('retries after a temporary failure', async () => {
    jest
      .spyOn(services.backend.files, 'uploadFile')
      .mockRejectedValueOnce({ code: 'serviceUnavailable' });

    await waitForUpload(await addItemWithInvoice());

    expect(services.backend.files.uploadFile).toHaveBeenCalledTimes(2);
  });

  test('keeps a rejected file with its cause and goes on to the next', async () => {
    jest
      .spyOn(services.backend.files, 'uploadFile')
      .mockRejectedValueOnce({ code: 'fileTooLarge' });

    const rejectedId = await addItemWithInvoice();
    await waitForUpload(await addItemWithInvoice());

    expect(selectUploadsById(services.store.getState())[rejectedId].uploadError.code).toBe(
      'fileTooLarge',
    );
  });

  test('keeps an uploaded file readable offline', async () => {
    const attachmentId = await addItemWithInvoice();
    await waitForUpload(attachmentId);
    platform.network.setOnline(false);

    const bytes = await loadAttachmentFile(services, { attachmentId, variant: 'original' });

    expect([...bytes]).toEqual([...PDF_FILE.bytes]);
  });

  test('evicts the cached file when another device deletes the attachment', async () => {
    const attachmentId = await addItemWithInvoice();
    await waitForUpload(attachmentId);

    await services.backend.files.deleteAttachment(attachmentId);

    expect(listFileUris(`/attachments/${attachmentId}`)).toEqual([]);
  });
});

describe('the ZIP', () => {
  const ITEM_NAMES = ['<b>', '=1+1', '../x', 'Città'];

  function shareZip({ documents = listDocuments(), onProgress = () => {}, signal = {} } = {}) {
    return shareDocumentZip(services, documents, { onProgress, signal });
  }

  beforeEach(async () => {
    platform.network.setOnline(false);
    for (const name of ITEM_NAMES) {
      await addItemWithInvoice({ ...PDF_FILE, bytes: Buffer.from(`%PDF ${name}`) }, { name });
    }
  });

  test('holds each file under a name that stays text', async () => {
    await shareZip();

    const { files } = await JSZip.loadAsync(platform.sharing.sharedFiles[0].bytes, {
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

  test('grows on disk with each step of its progress', async () => {
    const sizesBytes = new Set([0]);
    const onProgress = () =>
      sizesBytes.add(platform.fileSystem.entries.get(listFileUris('.zip')[0]).length);

    await shareZip({ onProgress });

    expect(sizesBytes.size).toBe(ITEM_NAMES.length + 1);
  });

  test('is deleted and not shared when it is cancelled', async () => {
    const controller = new AbortController();

    await shareZip({ signal: controller.signal, onProgress: () => controller.abort() });

    expect([...listFileUris('.zip'), ...platform.sharing.sharedFiles]).toEqual([]);
  });

  test('fails rather than leave out a file that cannot be loaded', async () => {
    const documents = [...listDocuments(), { ...listDocuments()[0], id: 'only-on-server' }];

    await expect(shareZip({ documents })).rejects.toMatchObject({ code: 'networkUnavailable' });
  });

  test('rejects a selection over 4 GB at once', async () => {
    const documents = Array(300).fill({ ...listDocuments()[0], sizeBytes: 15_000_000 });

    await expect(shareZip({ documents })).rejects.toMatchObject({ code: 'zipTooLarge' });
  });
});
