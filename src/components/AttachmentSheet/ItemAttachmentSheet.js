import { useTranslation } from 'react-i18next';
import { useDocumentActions } from '../../hooks/useDocuments.js';
import { useServices } from '../../hooks/useServices.js';
import { AttachmentSheet } from './AttachmentSheet.js';

/** An AttachmentSheet that saves the file to an existing item at once. */
export function ItemAttachmentSheet({ item, kind, ...sheetProps }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { setItemAttachment } = useDocumentActions();

  async function attachToItem(attachmentId) {
    await setItemAttachment(item, { kind, attachmentId });
    haptics.playSuccess();
  }

  return (
    <AttachmentSheet
      title={`${t(`documents.kinds.${kind}`)} · ${item.name}`}
      kind={kind}
      onAttach={attachToItem}
      {...sheetProps}
    />
  );
}
