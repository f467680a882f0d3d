import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { findTotalMismatch } from '../../core/import/invoice/invoiceTotal.js';
import { applyRowEdits } from '../../core/import/rows/itemRow.js';
import { saveAttachment } from '../services/attachments/saveAttachment.js';
import { encodeInvoiceImage, readInvoiceImage } from '../services/imports/invoiceScan.js';
import { selectUserId } from '../store/sessionSlice.js';
import { useCancellableTask } from './useCancellableTask.js';
import { useImportSubmission } from './useImportBatches.js';
import { usePreference } from './usePreferences.js';
import { useRowEdits } from './useRowEdits.js';
import { useServices } from './useServices.js';

/** Consent is remembered on this device, for the account that gave it. */
export function useInvoiceConsent() {
  const userId = useSelector(selectUserId);
  const [consentUserId, setConsentUserId] = usePreference('invoiceConsentUserId');
  return { hasConsent: consentUserId === userId, giveConsent: () => setConsentUserId(userId) };
}

/** Asks for the camera on mount. Returns whether it is granted, or null until the user answers. */
export function useCameraPermission() {
  const { camera, appState } = useServices();
  const [isGranted, setIsGranted] = useState(null);
  useEffect(() => {
    camera.requestPermission().then(setIsGranted);
  }, [camera]);
  // The user may come back from the system settings with the permission granted.
  useEffect(() => {
    const checkPermission = () => camera.hasPermission().then(setIsGranted);
    return isGranted === false ? appState.observeStatus(checkPermission) : undefined;
  }, [appState, camera, isGranted]);
  return isGranted;
}

/** `scan` is the result of readInvoiceImage. `retry` sends the same photo again. */
export function useInvoiceScan() {
  const services = useServices();
  const task = useCancellableTask();
  const [imageBytes, setImageBytes] = useState(null);
  const [scan, setScan] = useState(null);

  function readImage(bytes) {
    setImageBytes(bytes);
    task.run('reading', () => readInvoiceImage(services, bytes), setScan);
  }

  function scanImage(uri) {
    setImageBytes(null);
    task.run('encoding', () => encodeInvoiceImage(services, uri), readImage);
  }

  return {
    task,
    scan,
    scanImage,
    retry: () => (imageBytes ? readImage(imageBytes) : task.cancel()),
  };
}

/** The lines of a scan with the user's edits and removals applied. */
export function useInvoiceReview({ invoice, rows: scannedRows, imageBytes }) {
  const services = useServices();
  const { fieldsByRowNumber, editRow } = useRowEdits();
  const [removedRowNumbers, setRemovedRowNumbers] = useState([]);
  const [keepsPhoto, setKeepsPhoto] = useState(false);
  const rows = applyRowEdits(scannedRows, fieldsByRowNumber).filter(
    ({ rowNumber }) => !removedRowNumbers.includes(rowNumber),
  );

  const submission = useImportSubmission('invoiceScan', async () => {
    const photo = { kind: 'invoice', name: null, mimeType: 'image/jpeg', bytes: imageBytes };
    const documentId = keepsPhoto ? await saveAttachment(services, photo) : null;
    return {
      source: 'invoice_ai',
      fileName: invoice.seller || null,
      rows: rows.map(({ fields }) => ({ ...fields, documentId })),
    };
  });

  return {
    rows,
    totalMismatch: findTotalMismatch(rows, invoice),
    keepsPhoto,
    setKeepsPhoto,
    submission,
    editRow,
    removeRow: (rowNumber) => setRemovedRowNumbers((numbers) => [...numbers, rowNumber]),
    removedRowCount: removedRowNumbers.length,
    restoreRows: () => setRemovedRowNumbers([]),
  };
}
