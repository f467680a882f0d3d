import { createSlice } from '@reduxjs/toolkit';
import { isDraft } from '../../core/attachments/attachment.js';
import { buildDocument, groupItemsByAttachmentId } from '../../core/attachments/documents.js';
import { compareAscending } from '../../core/sorting/compare.js';
import { createSelector } from './createSelector.js';
import { selectItems } from './portfolioSelectors.js';
import { sessionEnded } from './sessionSlice.js';

/**
 * The attachments that are only on this device, by id. Each has the fields of an attachment record,
 * an `uploadStatus` of 'draft', 'queued', 'uploading' or 'rejected', and the `uploadError` of a
 * rejection. A draft belongs to an unsaved form, and is neither listed nor uploaded.
 */
const attachmentsSlice = createSlice({
  name: 'attachments',
  initialState: {},
  reducers: {
    uploadsAdded(state, { payload: uploads }) {
      for (const upload of uploads) {
        state[upload.id] ??= upload;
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

export const selectItemsByAttachmentId = createSelector([selectItems], groupItemsByAttachmentId);

/** Returns a draft that a saved item refers to, if there is one. */
export function selectReferencedDraft(state) {
  return Object.values(selectUploadsById(state)).find(
    (upload) => isDraft(upload) && selectItemsByAttachmentId(state).has(upload.id),
  );
}

export function selectPendingUploadCount(state) {
  return Object.values(selectUploadsById(state)).filter((upload) => !isDraft(upload)).length;
}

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
    .filter((document) => !isDraft(document))
    .sort((left, right) => compareAscending(right.date, left.date)),
);
