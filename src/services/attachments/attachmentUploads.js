import { groupItemsByAttachmentId } from '../../../core/attachments/documents.js';
import { selectAttachmentsById, uploadsAdded } from '../../store/attachmentsSlice.js';
import { selectPendingMutations, selectRejectedMutations } from '../../store/mutationsSlice.js';
import { observeStore, runWhileSelected } from '../../store/observeStore.js';
import { selectItems } from '../../store/portfolioSelectors.js';
import { selectIsPortfolioLoaded } from '../../store/replicaSlice.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';
import { deleteLocalFiles, getCacheDirectory } from './localFiles.js';
import { deletePendingUpload, loadPendingUploads } from './pendingUploads.js';
import { startUploadWorker } from './uploadWorker.js';

/** Keeps the user's files on this device and on the server in step. Returns the stop function. */
export function startAttachmentUploads(services, userId) {
  return combineStopFunctions([
    startUploadWorker(services, userId),
    startUploadRecovery(services, userId),
    startCacheEviction(services, userId),
  ]);
}

/** Queues the uploads of earlier launches, and deletes the drafts of their discarded forms. */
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
      deleteDrafts(services, uploads).catch(reportError);
    });
  }

  loadPendingUploads(services, userId).then(restoreUploads, reportError);
  return () => {
    isStopped = true;
    stopDraftCleanup?.();
  };
}

/** A file that only a rejected mutation refers to is kept, because the user can retry that mutation. */
async function deleteDrafts(services, uploads) {
  const state = services.store.getState();
  const unsyncedFields = [
    ...selectPendingMutations(state),
    ...selectRejectedMutations(state),
  ].flatMap(({ payload }) => payload?.rows ?? payload?.fields ?? []);
  const referencesById = groupItemsByAttachmentId([...selectItems(state), ...unsyncedFields]);
  for (const draft of uploads.filter(({ id }) => !referencesById.has(id))) {
    await deletePendingUpload(services, draft);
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
