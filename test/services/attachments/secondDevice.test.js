import { loadAttachmentFile } from '../../../src/services/attachments/attachmentFiles.js';
import { startAttachmentUploads } from '../../../src/services/attachments/attachmentUploads.js';
import { JPEG_FILE } from '../../support/attachments.js';
import { syncDevice } from '../../support/syncDevice.js';
import { setUpEmulatorDevices } from '../sync/emulatorDevices.js';
import { addItemWithInvoice, waitForUpload } from './uploadDevice.js';

const { server, startDevice } = setUpEmulatorDevices();

test('an image added offline reaches a second device through the real function', async () => {
  const user = await server.seedUser();
  const [firstDevice, secondDevice] = await Promise.all([startDevice(user), startDevice(user)]);
  const stopUploads = startAttachmentUploads(firstDevice, user.userId);
  firstDevice.network.setOnline(false);
  const attachmentId = await addItemWithInvoice(firstDevice, JPEG_FILE);

  await syncDevice(firstDevice);
  await Promise.all(
    [firstDevice, secondDevice].map((device) => waitForUpload(device, attachmentId)),
  );
  stopUploads();

  const bytes = await loadAttachmentFile(secondDevice, { attachmentId, variant: 'thumbnail' });
  expect([...bytes]).toEqual([...JPEG_FILE.bytes]);
});
