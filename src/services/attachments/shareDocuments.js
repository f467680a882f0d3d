import { buildFileNames } from '../../../core/attachments/documentNames.js';
import { sumSizeBytes } from '../../../core/attachments/documents.js';
import { AppError } from '../../../core/errors/appError.js';
import { selectToday } from '../../store/deviceSlice.js';
import { deleteExportedFiles, getExportUri, shareContent } from '../storage/shareFile.js';
import { loadAttachmentFile } from './attachmentFiles.js';
import { createZipWriter } from './zipWriter.js';

// The limits of the ZIP format without its 64-bit extension, less room for headers.
const MAX_ZIP_SIZE_BYTES = 4_000_000_000;
const MAX_ZIP_FILE_COUNT = 65_000;

function loadOriginal(services, document, options) {
  return loadAttachmentFile(services, { attachmentId: document.id, variant: 'original' }, options);
}

export async function shareDocument(services, document) {
  const [fileName] = buildFileNames([document], services.i18n.t);
  const content = await loadOriginal(services, document);
  await shareContent(services, { fileName, mimeType: document.mime, content });
}

/** Decrypts `document` to a temporary file for a PDF viewer, and resolves to that file's URI. */
export async function writeViewableFile(services, document) {
  const [fileName] = buildFileNames([document], services.i18n.t);
  const uri = getExportUri(services, fileName);
  await services.fileSystem.writeBytes(uri, await loadOriginal(services, document));
  return uri;
}

export async function openPdf(services, document) {
  await services.pdfViewer.openInOtherApp(await writeViewableFile(services, document));
}

/**
 * Shares `documents` as one ZIP, or nothing if a file cannot be loaded or `signal` is aborted.
 * `onProgress` gets the number of files written so far.
 */
export async function shareDocumentZip(services, documents, { onProgress, signal }) {
  const { i18n, store, fileSystem, sharing } = services;
  const sizeBytes = sumSizeBytes(documents);
  if (sizeBytes > MAX_ZIP_SIZE_BYTES || documents.length > MAX_ZIP_FILE_COUNT) {
    throw new AppError(
      'zipTooLarge',
      `${documents.length} files of ${sizeBytes} bytes exceed a ZIP`,
    );
  }
  await deleteExportedFiles(services);
  const zipName = i18n.t('documents.zip.fileName', { date: selectToday(store.getState()) });
  const uri = getExportUri(services, zipName);
  try {
    await writeZip(services, documents, { uri, onProgress, signal });
  } catch (error) {
    await fileSystem.deleteFile(uri);
    if (signal.aborted) {
      return;
    }
    throw error instanceof AppError
      ? error
      : new AppError('storageFailed', `writing the ZIP failed: ${error.message}`);
  }
  await sharing.shareFile({ uri, mimeType: 'application/zip' });
}

async function writeZip(services, documents, { uri, onProgress, signal }) {
  const writer = await createZipWriter(services.fileSystem, uri);
  for (const [index, fileName] of buildFileNames(documents, services.i18n.t).entries()) {
    const bytes = await loadZipEntry(services, documents[index], { fileName, signal });
    await writer.addFile(fileName, bytes);
    if (signal.aborted) {
      throw new AppError('cancelled', 'signal was aborted');
    }
    onProgress(index + 1);
  }
  await writer.finishArchive();
}

async function loadZipEntry(services, document, { fileName, signal }) {
  try {
    return await loadOriginal(services, document, { shouldCache: false, signal });
  } catch (error) {
    throw error.code === 'notFound'
      ? new AppError('zipFileMissing', error.message, { fileName })
      : error;
  }
}
