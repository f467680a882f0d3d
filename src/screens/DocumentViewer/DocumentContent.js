import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isPdf } from '../../../core/attachments/attachment.js';
import { Button } from '../../components/Button/Button.js';
import { PdfArt } from '../../components/DocumentThumbnail/PdfArt.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDocumentActions } from '../../hooks/useDocuments.js';
import { useDocumentUri } from '../../hooks/useDocumentUri.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS } from '../../theme/tokens.js';
import { styles } from './styles.js';
import { ZoomableImage } from './ZoomableImage.js';

export function DocumentContent({ document, label }) {
  const { pdfViewer } = useServices();
  const FileView = isPdf(document) ? pdfViewer.InlineView : ZoomableImage;
  return FileView ? (
    <InlineFile document={document} label={label} FileView={FileView} />
  ) : (
    <ExternalPdf document={document} />
  );
}

function InlineFile({ document, label, FileView }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { uri, error, retry } = useDocumentUri(document, 'original');
  if (uri) {
    return <FileView uri={uri} label={label} />;
  }
  if (error) {
    return (
      <ScrollView contentContainerStyle={styles.centered}>
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('documents.viewer.loadFailed')}
          message={getErrorText(error)}
        >
          <Button label={t('common.retry')} variant="secondary" onPress={retry} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.centered}>
      <Skeleton radius={RADIUS.card} style={styles.fill} />
    </View>
  );
}

function ExternalPdf({ document }) {
  const { t } = useTranslation();
  const { openPdf } = useDocumentActions();
  const opening = useAsyncAction(() => openPdf(document));
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <EmptyState
        illustration={<PdfArt size={128} />}
        title={t('documents.viewer.pdfTitle')}
        message={t('documents.viewer.pdfMessage')}
      >
        <Button
          label={t('documents.viewer.openPdf')}
          icon="open-in-new"
          isLoading={opening.isRunning}
          onPress={opening.run}
        />
      </EmptyState>
    </ScrollView>
  );
}
