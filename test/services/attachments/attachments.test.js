import {
  deleteDocument,
  loadAttachmentFile,
} from '../../../src/services/attachments/attachmentFiles.js';
import { loadPendingUploads } from '../../../src/services/attachments/pendingUploads.js';
import { saveAttachment } from '../../../src/services/attachments/saveAttachment.js';
import { addItem, deleteItem } from '../../../src/services/portfolio/portfolioActions.js';
import { endSession } from '../../../src/services/session/session.js';
import {
  selectDocuments,
  selectPendingUploadCount,
  selectUploadsById,
} from '../../../src/store/attachmentsSlice.js';
import { selectPendingMutations } from '../../../src/store/mutationsSlice.js';
import { selectItems } from '../../../src/store/portfolioSelectors.js';
import { HEIC_FILE, JPEG_FILE, PDF_FILE, PNG_FILE } from '../../support/attachments.js';
import { USER, buildItemFields } from '../../support/builders.js';
import {
  addItemWithInvoice,
  listFileUris,
  startUploadDevice,
  waitForUpload,
} from './uploadDevice.js';

let device;

async function restartOnline() {
  device.stop();
  device.network.setOnline(true);
  device = await startUploadDevice(device.platform);
}

function listUploadedKeys() {
  return [...device.backend.files.uploadedFiles.keys()];
}

beforeEach(async () => {
  device = await startUploadDevice();
});

afterEach(() => device.stop());

describe('saving', () => {
  test.each([JPEG_FILE, PNG_FILE, HEIC_FILE])(
    'uploads only the re-encoded form of $mimeType',
    async (file) => {
      const encodedBytes = Uint8Array.of(1, 2, 3);
      device.images.encodeJpeg = async () => encodedBytes;

      await waitForUpload(device, await addItemWithInvoice(device, file));

      expect([...device.backend.files.uploadedFiles.values()]).toEqual([
        encodedBytes,
        encodedBytes,
      ]);
    },
  );

  test('leaves no copy of the picked image on the device', async () => {
    await saveAttachment(device, { kind: 'photo', ...JPEG_FILE });

    expect(listFileUris(device, '/temporary/')).toEqual([]);
  });

  test('rejects an image that cannot be decoded', async () => {
    device.images.encodeJpeg = () => Promise.reject(new Error('corrupt image'));

    await expect(addItemWithInvoice(device, JPEG_FILE)).rejects.toMatchObject({
      code: 'attachmentContentMismatch',
    });
  });

  test('rejects an unsupported type', async () => {
    const saving = addItemWithInvoice(device, { ...PDF_FILE, mimeType: 'text/html' });

    await expect(saving).rejects.toMatchObject({ code: 'attachmentTypeUnsupported' });
  });

  test('reports a full disk', async () => {
    jest.spyOn(device.fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('no space left'));

    await expect(addItemWithInvoice(device)).rejects.toMatchObject({ code: 'storageFailed' });
  });

  test('encrypts the content and the name of the file', async () => {
    await saveAttachment(device, { kind: 'invoice', ...PDF_FILE });

    const entries = [
      ...device.fileSystem.entries.values(),
      ...device.keyValueStorage.entries.values(),
    ];
    expect(listFileUris(device, '/uploads/')).toHaveLength(1);
    expect(entries.map((entry) => Buffer.from(entry)).join()).not.toMatch(/Banco Aureo|fattura/);
  });
});

describe('a file added offline', () => {
  let attachmentId;

  beforeEach(async () => {
    device.network.setOnline(false);
    attachmentId = await addItemWithInvoice(device);
  });

  test('counts as pending', () => {
    expect(device.select(selectPendingUploadCount)).toBe(1);
  });

  test('is uploaded when the network returns', async () => {
    device.network.setOnline(true);
    await waitForUpload(device, attachmentId);

    expect(listUploadedKeys()).toEqual([`${attachmentId}.original`]);
  });

  test('is uploaded after a restart', async () => {
    await restartOnline();
    await waitForUpload(device, attachmentId);

    expect(listUploadedKeys()).toEqual([`${attachmentId}.original`]);
  });

  test('survives a forced sign-out', async () => {
    await endSession(device, 'sessionRevoked');

    await restartOnline();
    await waitForUpload(device, attachmentId);

    expect(listUploadedKeys()).toEqual([`${attachmentId}.original`]);
  });

  test('stays in Documents when its item is deleted', async () => {
    await deleteItem(device, device.select(selectItems)[0].id);

    expect(device.select(selectDocuments)).toMatchObject([{ id: attachmentId, items: [] }]);
  });

  test('is uploaded after a restart although the mutation of its item was rejected', async () => {
    const [mutation] = device.select(selectPendingMutations);
    await device.mutationQueue.markAsRejected(mutation, 'itemLimitReached');

    await restartOnline();
    await waitForUpload(device, attachmentId);

    expect(listUploadedKeys()).toEqual([`${attachmentId}.original`]);
  });

  test('can be deleted without the network', async () => {
    await deleteDocument(device, device.select(selectDocuments)[0]);

    expect(listFileUris(device, '/uploads/')).toEqual([]);
    expect(device.select(selectItems)[0].documentId).toBeNull();
  });

  test('is deleted by a voluntary sign-out', async () => {
    await endSession(device);

    expect(listFileUris(device, '/uploads/')).toEqual([]);
    expect(await loadPendingUploads(device, USER.userId)).toEqual([]);
  });
});

describe('a draft', () => {
  let draftId;

  beforeEach(async () => {
    draftId = await saveAttachment(device, { kind: 'invoice', ...PDF_FILE });
  });

  test('is not uploaded', async () => {
    const attachmentId = await addItemWithInvoice(device);
    await waitForUpload(device, attachmentId);

    expect(listUploadedKeys()).toEqual([`${attachmentId}.original`]);
  });

  test('is deleted at the next launch', async () => {
    await restartOnline();
    await waitForUpload(device, await addItemWithInvoice(device));

    expect(listFileUris(device, `/${draftId}/`)).toEqual([]);
  });

  test('is uploaded at the next launch if the app stopped just after saving its item', async () => {
    device.stopUploads();
    device.network.setOnline(false);
    await addItem(device, buildItemFields({ documentId: draftId }));

    await restartOnline();
    await waitForUpload(device, draftId);

    expect(listUploadedKeys()).toEqual([`${draftId}.original`]);
  });
});

describe('uploading', () => {
  test('deletes from the server an image that was deleted during its upload', async () => {
    const { files } = device.backend;
    const { uploadFile } = files;
    jest.spyOn(files, 'uploadFile').mockImplementationOnce(async (...parameters) => {
      await deleteDocument(device, device.select(selectDocuments)[0]);
      return uploadFile(...parameters);
    });

    await addItemWithInvoice(device, JPEG_FILE);
    const nextId = await addItemWithInvoice(device);
    await waitForUpload(device, nextId);

    expect(device.select(selectDocuments).map(({ id }) => id)).toEqual([nextId]);
  });

  test('retries after a temporary failure', async () => {
    jest
      .spyOn(device.backend.files, 'uploadFile')
      .mockRejectedValueOnce({ code: 'serviceUnavailable' });

    await waitForUpload(device, await addItemWithInvoice(device));

    expect(device.backend.files.uploadFile).toHaveBeenCalledTimes(2);
  });

  test.each(['fileTooLarge', 'quotaExceeded'])(
    'keeps a file rejected with %s and goes on to the next',
    async (code) => {
      jest.spyOn(device.backend.files, 'uploadFile').mockRejectedValueOnce({ code });

      const rejectedId = await addItemWithInvoice(device);
      await waitForUpload(device, await addItemWithInvoice(device));

      expect(device.select(selectUploadsById)[rejectedId].uploadError.code).toBe(code);
    },
  );

  test('keeps an uploaded file readable offline', async () => {
    const attachmentId = await addItemWithInvoice(device);
    await waitForUpload(device, attachmentId);
    device.network.setOnline(false);

    const bytes = await loadAttachmentFile(device, { attachmentId, variant: 'original' });

    expect([...bytes]).toEqual([...PDF_FILE.bytes]);
  });

  test('evicts the cached file when another device deletes the attachment', async () => {
    const attachmentId = await addItemWithInvoice(device);
    await waitForUpload(device, attachmentId);

    await device.backend.files.deleteAttachment(attachmentId);

    expect(listFileUris(device, `/attachments/${attachmentId}`)).toEqual([]);
  });
});
