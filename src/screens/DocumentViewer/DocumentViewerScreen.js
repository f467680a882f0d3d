import { Screen } from '../../components/Screen/Screen.js';
import { useDocument } from '../../hooks/useDocuments.js';
import { useDocumentTexts } from '../../hooks/useDocumentTexts.js';
import { DeletedDocumentScreen } from './DeletedDocumentScreen.js';
import { DocumentContent } from './DocumentContent.js';
import { DocumentFooter } from './DocumentFooter.js';
import { DocumentMenu } from './DocumentMenu.js';

/** An open form passes `isReadOnly`, since deleting the file would leave that form with a dangling id. */
export function DocumentViewerScreen({ route }) {
  const { attachmentId, isReadOnly = false } = route.params;
  const document = useDocument(attachmentId);
  const getTexts = useDocumentTexts();
  if (!document) {
    return <DeletedDocumentScreen />;
  }
  const { label, subject } = getTexts(document);
  return (
    <Screen
      title={label}
      isScrollable={false}
      trailing={!isReadOnly && <DocumentMenu document={document} title={label} />}
      footer={<DocumentFooter document={document} />}
    >
      <DocumentContent key={attachmentId} document={document} label={`${label}, ${subject}`} />
    </Screen>
  );
}
