import { useTranslation } from 'react-i18next';
import { sumSizeBytes } from '../../../core/attachments/documents.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Button } from '../../components/Button/Button.js';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar.js';
import { useDocumentZip } from '../../hooks/useDocumentZip.js';
import { useFormatters } from '../../hooks/useFormatters.js';

export function ZipFooter({ documents }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { shareZip, cancelZip, progress, isRunning } = useDocumentZip();

  if (progress) {
    const progressText = t('documents.zip.progress', progress);
    return (
      <>
        <AppText variant="caption" color="textMuted" align="center">
          {progressText}
        </AppText>
        <ProgressBar fraction={progress.writtenCount / progress.totalCount} label={progressText} />
        <Button label={t('common.cancel')} variant="secondary" onPress={cancelZip} />
      </>
    );
  }
  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {documents.length === 0
          ? t('documents.zip.prompt')
          : t('documents.zip.size', { size: formatFileSize(sumSizeBytes(documents)) })}
      </AppText>
      <Button
        label={t('documents.zip.share')}
        icon="folder-zip-outline"
        isDisabled={documents.length === 0}
        isLoading={isRunning}
        onPress={() => shareZip(documents)}
      />
    </>
  );
}
