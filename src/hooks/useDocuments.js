import { useDispatch, useSelector } from 'react-redux';
import { deleteDocument, setItemAttachment } from '../services/attachments/attachmentFiles.js';
import { pickAttachment } from '../services/attachments/pickAttachment.js';
import { openPdf, shareDocument } from '../services/attachments/shareDocuments.js';
import {
  selectDocuments,
  selectDocumentsById,
  uploadStatusChanged,
} from '../store/attachmentsSlice.js';
import { useServiceAction } from './useServices.js';

export function useDocuments() {
  return useSelector(selectDocuments);
}

/** Returns null for a null id, and for a file that another device has not uploaded yet. */
export function useDocument(attachmentId) {
  return useSelector((state) =>
    attachmentId ? (selectDocumentsById(state).get(attachmentId) ?? null) : null,
  );
}

export function useDocumentActions() {
  const dispatch = useDispatch();
  return {
    pickAttachment: useServiceAction(pickAttachment),
    setItemAttachment: useServiceAction(setItemAttachment),
    openPdf: useServiceAction(openPdf),
    shareDocument: useServiceAction(shareDocument),
    deleteDocument: useServiceAction(deleteDocument),
    retryUpload: ({ id }) => dispatch(uploadStatusChanged({ id, uploadStatus: 'queued' })),
  };
}
