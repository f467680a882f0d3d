import { useTranslation } from 'react-i18next';
import { EXTENSIONS_BY_MIME_TYPE, isDraft } from '../../core/attachments/attachment.js';
import { getDocumentLabel, getDocumentSubject } from '../../core/attachments/documentNames.js';
import { useFormatters } from './useFormatters.js';

/** Returns a function from a document to its texts. Only a pending upload has a `status`. */
export function useDocumentTexts() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  return (document) => ({
    label: getDocumentLabel(document, t),
    subject: getDocumentSubject(document, t),
    format: `${EXTENSIONS_BY_MIME_TYPE[document.mime].toUpperCase()} · ${formatFileSize(document.sizeBytes)}`,
    status:
      document.uploadStatus && !isDraft(document)
        ? t(`documents.uploadStatus.${document.uploadStatus}`)
        : null,
  });
}
