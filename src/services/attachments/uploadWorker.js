import { AppError } from '../../../core/errors/appError.js';
import {
  selectAttachmentsById,
  selectUploadsById,
  uploadStatusChanged,
} from '../../store/attachmentsSlice.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { observeStore } from '../../store/observeStore.js';
import { replicaUpdated } from '../../store/replicaSlice.js';
import { createRetryTimer } from '../async/retryTimer.js';
import { cacheAttachmentFile } from './attachmentFiles.js';
import { getUploadDirectory, readLocalFile } from './localFiles.js';
import { deletePendingUpload } from './pendingUploads.js';

// These wait for the user or the next launch. Any other failure is retried with backoff.
const REJECTION_CODES = [
  'attachmentContentMismatch',
  'attachmentTypeUnsupported',
  'attachmentUnreadable',
  'fileTooLarge',
  'invalidArgument',
  'quotaExceeded',
];

function selectNextUploadId(state) {
  const upload = Object.values(selectUploadsById(state)).find(({ uploadStatus }) =>
    ['queued', 'uploading'].includes(uploadStatus),
  );
  return upload && selectIsOnline(state) ? upload.id : null;
}

/** Uploads the pending attachments one at a time while online. Returns the stop function. */
export function startUploadWorker(services, userId) {
  const { store, backend } = services;
  const retryTimer = createRetryTimer(processQueue);
  let isRunning = false;
  let isStopped = false;

  async function sendUpload(upload) {
    let attachment;
    for (const [variant, bytes] of Object.entries(await readUploadFiles(services, upload))) {
      const target = { attachmentId: upload.id, variant };
      if (isStopped) {
        return;
      }
      attachment = await backend.files.uploadFile(target, { ...upload, bytes });
      await cacheAttachmentFile(services, { userId, ...target }, bytes);
    }
    if (!isStopped) {
      await completeUpload(services, upload, attachment);
    }
  }

  async function processQueue() {
    const id = selectNextUploadId(store.getState());
    if (!id || isRunning || isStopped) {
      return;
    }
    isRunning = true;
    store.dispatch(uploadStatusChanged({ id, uploadStatus: 'uploading' }));
    try {
      await sendUpload(selectUploadsById(store.getState())[id]);
      retryTimer.reset();
    } catch (error) {
      if (!REJECTION_CODES.includes(error.code)) {
        scheduleRetry(id);
        return;
      }
      const uploadError = { code: error.code, details: error.details };
      store.dispatch(uploadStatusChanged({ id, uploadStatus: 'rejected', uploadError }));
    } finally {
      isRunning = false;
    }
    processQueue();
  }

  function scheduleRetry(id) {
    if (!isStopped) {
      store.dispatch(uploadStatusChanged({ id, uploadStatus: 'queued' }));
      retryTimer.schedule();
    }
  }

  const unsubscribe = observeStore(store, selectNextUploadId, processQueue);
  return () => {
    isStopped = true;
    retryTimer.reset();
    unsubscribe();
  };
}

async function readUploadFiles(services, upload) {
  const original = await readUploadFile(services, upload, 'original');
  return upload.hasThumbnail
    ? { original, thumbnail: await readUploadFile(services, upload, 'thumbnail') }
    : { original };
}

async function readUploadFile(services, { userId, id }, variant) {
  const directory = getUploadDirectory(userId, id);
  const bytes = await readLocalFile(services, directory, variant).catch(() => null);
  if (!bytes) {
    throw new AppError('attachmentUnreadable', `the ${variant} file of upload ${id} is unreadable`);
  }
  return bytes;
}

async function completeUpload(services, upload, attachment) {
  const { store, backend } = services;
  const wasDeletedDuringUpload = !selectUploadsById(store.getState())[upload.id];
  if (wasDeletedDuringUpload) {
    await backend.files.deleteAttachment(upload.id);
    return;
  }
  // The listener may deliver the record later than the response, and the file must stay listed.
  const attachments = { ...selectAttachmentsById(store.getState()), [upload.id]: attachment };
  store.dispatch(replicaUpdated({ replacements: { attachments } }));
  await deletePendingUpload(services, upload);
}
