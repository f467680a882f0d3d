import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useDocument } from '../../hooks/useDocuments.js';
import { useDocumentTexts } from '../../hooks/useDocumentTexts.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { AppText } from '../AppText/AppText.js';
import { AttachmentSheet } from '../AttachmentSheet/AttachmentSheet.js';
import { DocumentThumbnail } from '../DocumentThumbnail/DocumentThumbnail.js';
import { Icon } from '../Icon/Icon.js';
import { IconTile } from '../Icon/IconTile.js';
import { Column } from '../Layout/Layout.js';
import { ListRow } from '../ListRow/ListRow.js';
import { Touchable } from '../Touchable/Touchable.js';
import { useStyles } from './styles.js';

export function AttachmentTile({ kind, attachmentId, onChange, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openRoute } = useRouteAccess();
  const sheet = useDisclosure();
  const document = useDocument(attachmentId);

  function viewFile() {
    sheet.close();
    openRoute('DocumentViewer', { attachmentId, isReadOnly: true });
  }

  function removeFile() {
    sheet.close();
    onChange(null);
  }

  return (
    <>
      <Touchable
        onPress={sheet.open}
        style={[styles.tile, attachmentId ? styles.filled : styles.empty, style]}
      >
        {attachmentId ? <FileSummary kind={kind} document={document} /> : <AddPrompt kind={kind} />}
      </Touchable>
      <AttachmentSheet
        isOpen={sheet.isOpen}
        title={t(attachmentId ? `documents.replace.${kind}` : `documents.add.${kind}`)}
        kind={kind}
        attachmentId={attachmentId}
        onAttach={onChange}
        onClose={sheet.close}
      >
        {document && <ListRow icon="eye-outline" title={t('documents.view')} onPress={viewFile} />}
        {Boolean(attachmentId) && (
          <ListRow
            icon="link-variant-off"
            tone="error"
            title={t('documents.remove')}
            onPress={removeFile}
          />
        )}
      </AttachmentSheet>
    </>
  );
}

function AddPrompt({ kind }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Icon name={kind === 'photo' ? 'camera-outline' : 'paperclip'} />
      <AppText weight="medium" color="primary" style={styles.label}>
        {t(`documents.add.${kind}`)}
      </AppText>
    </>
  );
}

function FileSummary({ kind, document }) {
  const { t } = useTranslation();
  const getTexts = useDocumentTexts();

  function getDetail() {
    if (!document) {
      return t('documents.missing.short');
    }
    const { status, format } = getTexts(document);
    return status ?? format;
  }

  return (
    <>
      {document ? (
        <DocumentThumbnail document={document} />
      ) : (
        <IconTile name="cloud-question-outline" tone="warning" />
      )}
      <Column isFlexible>
        <AppText weight="medium">{t(`documents.kinds.${kind}`)}</AppText>
        <AppText variant="caption" color="textMuted">
          {getDetail()}
        </AppText>
      </Column>
    </>
  );
}
