import { isDraft } from '../../../core/attachments/attachment.js';
import {
  selectAttachmentsById,
  selectItemsByAttachmentId,
  selectReferencedDraft,
  uploadsAdded,
} from '../../store/attachmentsSlice.js';
import { observeStore, runWhileSelected } from '../../store/observeStore.js';
import { selectIsPortfolioLoaded } from '../../store/replicaSlice.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';
import { deleteLocalFiles, getCacheDirectory } from './localFiles.js';
import { deletePendingUpload, enqueueDraft, loadPendingUploads } from './pendingUploads.js';
import { startUploadWorker } from './uploadWorker.js';

/** Synchronizes the user's files between this device and the server. Returns the stop function. */
export function startAttachmentUploads(services, userId) {
  return combineStopFunctions([
    startUploadWorker(services, userId),
    startDraftEnqueuing(services),
    startUploadRecovery(services, userId),
    startCacheEviction(services, userId),
  ]);
}

function startDraftEnqueuing(services) {
  return runWhileSelected(services.store, selectReferencedDraft, (draft) => {
    enqueueDraft(services, draft).catch(services.reportError);
  });
}

/** Restores the uploads of earlier launches, and deletes the drafts of their discarded forms. */
function startUploadRecovery(services, userId) {
  const { store, reportError } = services;
  let stopDraftCleanup = null;
  let isStopped = false;

  function restoreUploads(uploads) {
    if (isStopped || uploads.length === 0) {
      return;
    }
    store.dispatch(uploadsAdded(uploads));
    stopDraftCleanup = runWhileSelected(store, selectIsPortfolioLoaded, () => {
      deleteUnreferencedDrafts(services, uploads).catch(reportError);
    });
  }

  loadPendingUploads(services, userId).then(restoreUploads, reportError);
  return () => {
    isStopped = true;
    stopDraftCleanup?.();
  };
}

async function deleteUnreferencedDrafts(services, uploads) {
  const itemsByAttachmentId = selectItemsByAttachmentId(services.store.getState());
  for (const upload of uploads) {
    if (isDraft(upload) && !itemsByAttachmentId.has(upload.id)) {
      await deletePendingUpload(services, upload);
    }
  }
}

/** Deletes the cached files of an attachment when this or another device deletes it. */
function startCacheEviction(services, userId) {
  return observeStore(services.store, selectAttachmentsById, (attachments, previousAttachments) => {
    for (const id of Object.keys(previousAttachments)) {
      if (!attachments[id]) {
        deleteLocalFiles(services, getCacheDirectory(userId, id)).catch(services.reportError);
      }
    }
  });
}
