import { getStorage } from 'firebase-admin/storage';
import { createCloudFileStore } from './cloudFileStore.js';

/** Without ATTACHMENT_BUCKET, files go to the Firebase project's default bucket. */
export function createAttachmentAdapters(settings) {
  const getBucket = () => getStorage().bucket(settings.ATTACHMENT_BUCKET || undefined);
  return { fileStore: createCloudFileStore(getBucket) };
}
