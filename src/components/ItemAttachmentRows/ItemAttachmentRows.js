import { useTranslation } from 'react-i18next';
import { getAttachmentField, getDocumentKind } from '../../../core/attachments/attachment.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useDocument } from '../../hooks/useDocuments.js';
import { useDocumentTexts } from '../../hooks/useDocumentTexts.js';
import { ItemAttachmentSheet } from '../AttachmentSheet/ItemAttachmentSheet.js';
import { DocumentThumbnail } from '../DocumentThumbnail/DocumentThumbnail.js';
import { Icon } from '../Icon/Icon.js';
import { Divider } from '../Layout/Layout.js';
import { ListRow } from '../ListRow/ListRow.js';
import { RouteRow } from '../RouteRow/RouteRow.js';

/** The rows of an item's document and photo, for a ListCard. A missing file has a row that adds it. */
export function ItemAttachmentRows({ item }) {
  return (
    <>
      <AttachmentRow item={item} kind={getDocumentKind(item.origin)} />
      <Divider />
      <AttachmentRow item={item} kind="photo" />
    </>
  );
}

function AttachmentRow({ item, kind }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const attachmentId = item[getAttachmentField(kind)];
  const document = useDocument(attachmentId);
  return (
    <>
      {document ? (
        <DocumentRow document={{ ...document, kind, items: [item] }} />
      ) : (
        <ListRow
          icon={kind === 'photo' ? 'camera-outline' : 'paperclip'}
          tone={attachmentId ? 'warning' : 'neutral'}
          title={t(attachmentId ? `documents.kinds.${kind}` : `documents.add.${kind}`)}
          subtitle={t(attachmentId ? 'documents.missing.long' : `documents.addReasons.${kind}`)}
          trailing={<Icon name="plus" size={20} />}
          onPress={sheet.open}
        />
      )}
      <ItemAttachmentSheet item={item} kind={kind} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

function DocumentRow({ document }) {
  const { label, status, format } = useDocumentTexts()(document);
  return (
    <RouteRow
      routeName="DocumentViewer"
      params={{ attachmentId: document.id }}
      leading={<DocumentThumbnail document={document} />}
      title={label}
      subtitle={status ?? format}
    />
  );
}
