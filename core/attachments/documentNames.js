import { EXTENSIONS_BY_MIME_TYPE } from './attachment.js';

// Everything that a file system, an archive tool or a file URI could read as other than text.
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N} .,'’&()+=_-]+/gu;

// At 3 UTF-8 bytes a code unit, this keeps a name within the 255 bytes that file systems allow.
const MAX_BASE_NAME_LENGTH = 80;

/** Returns what the document is, such as "Invoice 214/2020" or "Photo". */
export function getDocumentLabel({ kind, items: [firstItem] }, t) {
  if (kind === 'invoice' && firstItem?.invoiceNumber) {
    return t('documents.numberedInvoice', { number: firstItem.invoiceNumber });
  }
  return kind === 'origin_doc' && firstItem
    ? t(`documents.originDocuments.${firstItem.origin}`)
    : t(`documents.kinds.${kind}`);
}

/** Returns what the document is about, such as "Sovereign +2". */
export function getDocumentSubject({ items, name }, t) {
  if (items.length === 0) {
    return name ?? t('documents.noItem');
  }
  return items.length === 1 ? items[0].name : `${items[0].name} +${items.length - 1}`;
}

/** Returns a readable file name for each document. The names differ even when case is ignored. */
export function buildFileNames(documents, t) {
  const usedNames = new Set();
  return documents.map((document) => {
    const baseName = buildBaseName(document, t);
    const extension = EXTENSIONS_BY_MIME_TYPE[document.mime];
    let fileName = `${baseName}.${extension}`;
    for (let copyNumber = 2; usedNames.has(fileName.toLowerCase()); copyNumber += 1) {
      fileName = `${baseName} (${copyNumber}).${extension}`;
    }
    usedNames.add(fileName.toLowerCase());
    return fileName;
  });
}

function buildBaseName(document, t) {
  const parts = [
    `${document.date} ${getDocumentLabel(document, t)}`,
    getDocumentSubject(document, t),
    document.kind === 'invoice' && document.items[0]?.seller,
  ];
  return parts
    .filter(Boolean)
    .join(' - ')
    .normalize('NFC')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(UNSAFE_CHARACTERS_PATTERN, '_')
    .trim();
}
