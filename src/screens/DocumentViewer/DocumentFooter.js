import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDocumentActions } from '../../hooks/useDocuments.js';
import { useDocumentTexts } from '../../hooks/useDocumentTexts.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormatters } from '../../hooks/useFormatters.js';

export function DocumentFooter({ document }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { shareDocument } = useDocumentActions();
  const { subject, format, status } = useDocumentTexts()(document);
  const sharing = useAsyncAction(() => shareDocument(document));
  const details = [document.items[0]?.seller, formatDate(document.date), format];
  return (
    <>
      {status !== null && <UploadBanner document={document} status={status} />}
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="row" numberOfLines={2}>
            {subject}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <IconButton
          icon="export-variant"
          label={t('documents.viewer.share')}
          isDisabled={sharing.isRunning}
          onPress={sharing.run}
        />
      </Row>
    </>
  );
}

function UploadBanner({ document, status }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { retryUpload } = useDocumentActions();
  if (document.uploadStatus !== 'rejected') {
    return (
      <Banner
        icon="cloud-upload-outline"
        title={status}
        message={t('documents.viewer.keptOnDevice')}
      />
    );
  }
  return (
    <Banner
      icon="cloud-alert-outline"
      tone="error"
      title={status}
      message={getErrorText(document.uploadError)}
      actionLabel={t('common.retry')}
      onAction={() => retryUpload(document)}
    />
  );
}
