import { useTranslation } from 'react-i18next';
import { ImportProgress } from '../../components/ImportParts/ImportProgress.js';
import { useInvoiceConsent, useInvoiceScan } from '../../hooks/useInvoiceScan.js';
import { CaptureStep } from './CaptureStep.js';
import { ConsentStep } from './ConsentStep.js';
import { FailureStep } from './FailureStep.js';
import { ReviewStep } from './ReviewStep.js';

export function InvoiceScanScreen() {
  const { t } = useTranslation();
  const { hasConsent, giveConsent } = useInvoiceConsent();
  const { task, scan, scanImage, retry } = useInvoiceScan();

  if (!hasConsent) {
    return <ConsentStep onAgree={giveConsent} />;
  }
  if (task.name) {
    return (
      <ImportProgress
        screenTitle={t('invoiceScan.title')}
        icon="line-scan"
        title={t('invoiceScan.progress.title')}
        message={t('invoiceScan.progress.message')}
        onCancel={task.cancel}
      />
    );
  }
  if (task.error) {
    return <FailureStep error={task.error} onRetry={retry} onRetake={task.cancel} />;
  }
  return scan ? <ReviewStep scan={scan} /> : <CaptureStep onCapture={scanImage} />;
}
