import { combineStopFunctions } from '../../../src/services/async/combineStopFunctions.js';
import { startAttachmentUploads } from '../../../src/services/attachments/attachmentUploads.js';
import { saveAttachment } from '../../../src/services/attachments/saveAttachment.js';
import { addItem } from '../../../src/services/portfolio/portfolioActions.js';
import { selectDocuments } from '../../../src/store/attachmentsSlice.js';
import { createFakeBasePlatform } from '../../fakes/platform/basePlatform.js';
import { PDF_FILE } from '../../support/attachments.js';
import { USER, buildItemFields } from '../../support/builders.js';
import { createScenarioServices } from '../../support/scenario.js';
import { startSyncDevice, waitForLocalData } from '../../support/syncDevice.js';
import { waitForState } from '../../support/waitForState.js';

/** Resolves to a device that syncs and uploads to an in-memory backend. */
export async function startUploadDevice(platform = createFakeBasePlatform()) {
  const { backend } = await createScenarioServices({}, platform);
  const device = startSyncDevice({ platform, backend, user: USER });
  const stopUploads = startAttachmentUploads(device, USER.userId);
  const stop = combineStopFunctions([stopUploads, device.stop]);
  await waitForLocalData(device);
  return { ...device, platform, stopUploads, stop };
}

/** Resolves to the attachment id. */
export async function addItemWithInvoice(device, file = PDF_FILE, itemOverrides = {}) {
  const documentId = await saveAttachment(device, { kind: 'invoice', ...file });
  await addItem(device, buildItemFields({ documentId, ...itemOverrides }));
  return documentId;
}

export function waitForUpload(device, attachmentId) {
  return waitForState(device.store, (state) =>
    selectDocuments(state).some(({ id, uploadStatus }) => id === attachmentId && !uploadStatus),
  );
}

export function listFileUris(device, substring) {
  return [...device.fileSystem.entries.keys()].filter((uri) => uri.includes(substring));
}
