import { getDocumentKind } from '../../../core/attachments/attachment.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { Column, Row } from '../Layout/Layout.js';
import { AttachmentTile } from './AttachmentTile.js';
import { useStyles } from './styles.js';

/** The photo and document of an item form. Nothing is uploaded unless the form is saved. */
export function AttachmentFields({ origin, photoId, documentId, onChange }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const Container = isCompact ? Column : Row;
  const tileStyle = !isCompact && styles.halfWidth;
  return (
    <Container gap="md" align="stretch">
      <AttachmentTile
        kind="photo"
        attachmentId={photoId}
        onChange={(attachmentId) => onChange({ photoId: attachmentId })}
        style={tileStyle}
      />
      <AttachmentTile
        kind={getDocumentKind(origin)}
        attachmentId={documentId}
        onChange={(attachmentId) => onChange({ documentId: attachmentId })}
        style={tileStyle}
      />
    </Container>
  );
}
