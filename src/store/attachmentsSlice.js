import { createSlice } from '@reduxjs/toolkit';
import { buildDocument, groupItemsByAttachmentId } from '../../core/attachments/documents.js';
import { compareAscending } from '../../core/sorting/compare.js';
import { createSelector } from './createSelector.js';
import { selectItems } from './portfolioSelectors.js';
import { sessionEnded } from './sessionSlice.js';

/**
 * The attachments that are only on this device, by id. Each has the fields of an attachment record,
 * an `uploadStatus` of 'queued', 'uploading' or 'rejected', and the `uploadError` of a rejection.
 * One that no item refers to is a draft: it is neither listed nor uploaded.
 */
const attachmentsSlice = createSlice({
  name: 'attachments',
  initialState: {},
  reducers: {
    uploadsAdded(state, { payload: uploads }) {
      for (const upload of uploads) {
        state[upload.id] ??= { ...upload, uploadStatus: 'queued', uploadError: null };
      }
    },
    uploadStatusChanged(state, { payload: { id, uploadStatus, uploadError = null } }) {
      if (state[id]) {
        Object.assign(state[id], { uploadStatus, uploadError });
      }
    },
    uploadRemoved(state, { payload: id }) {
      delete state[id];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({})),
});

export const attachmentsReducer = attachmentsSlice.reducer;
export const { uploadsAdded, uploadStatusChanged, uploadRemoved } = attachmentsSlice.actions;

export const selectUploadsById = (state) => state.attachments;
export const selectAttachmentsById = (state) => state.replica.attachments;

const selectItemsByAttachmentId = createSelector([selectItems], groupItemsByAttachmentId);

export const selectPendingUploads = createSelector(
  [selectUploadsById, selectItemsByAttachmentId],
  (uploadsById, itemsByAttachmentId) =>
    Object.values(uploadsById).filter(({ id }) => itemsByAttachmentId.has(id)),
);

export const selectPendingUploadCount = (state) => selectPendingUploads(state).length;

/** A Map of every document, drafts included. */
export const selectDocumentsById = createSelector(
  [selectAttachmentsById, selectUploadsById, selectItemsByAttachmentId],
  (attachmentsById, uploadsById, itemsByAttachmentId) =>
    new Map(
      Object.entries({ ...attachmentsById, ...uploadsById }).map(([id, attachment]) => [
        id,
        buildDocument(attachment, itemsByAttachmentId.get(id)),
      ]),
    ),
);

/** Every document but the drafts, latest first. */
export const selectDocuments = createSelector([selectDocumentsById], (documentsById) =>
  [...documentsById.values()]
    .filter(({ uploadStatus, items }) => !uploadStatus || items.length > 0)
    .sort((left, right) => compareAscending(right.date, left.date)),
);
