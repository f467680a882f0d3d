import { useTranslation } from 'react-i18next';
import { getInvoiceTotal } from '../../../core/import/invoice/invoiceTotal.js';
import { sumRows } from '../../../core/import/rows/itemRow.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ImportDone } from '../../components/ImportParts/ImportDone.js';
import { ImportTotals } from '../../components/ImportParts/ImportTotals.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { ToggleRow } from '../../components/Toggle/ToggleRow.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useInvoiceReview } from '../../hooks/useInvoiceScan.js';
import { InvoiceLines } from './InvoiceLines.js';

export function ReviewStep({ scan }) {
  const { t } = useTranslation();
  const review = useInvoiceReview(scan);
  const { rows, submission } = review;
  useDiscardGuard(!submission.batch && rows.length > 0);

  if (submission.batch) {
    return (
      <ImportDone submission={submission}>
        <ImportTotals totals={sumRows(rows)} />
      </ImportDone>
    );
  }
  return (
    <Screen
      title={t('invoiceScan.review.title')}
      footer={<ReviewFooter rows={rows} submit={submission.submit} />}
    >
      <InvoiceCard invoice={scan.invoice} />
      {review.totalMismatch && <MismatchBanner {...review.totalMismatch} />}
      <SectionTitle>{t('invoiceScan.review.lines')}</SectionTitle>
      <InvoiceLines review={review} />
      {scan.invoice.fees > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('invoiceScan.review.feesShared')}
        </AppText>
      )}
      <ListCard>
        <ToggleRow
          title={t('invoiceScan.review.keepPhoto')}
          subtitle={t('invoiceScan.review.keepPhotoHint')}
          value={review.keepsPhoto}
          onChange={review.setKeepsPhoto}
        />
      </ListCard>
    </Screen>
  );
}

function InvoiceCard({ invoice }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { seller, invoiceNumber, date } = invoice;
  const total = getInvoiceTotal(invoice);
  const details = [
    invoiceNumber && t('invoiceScan.review.number', { invoiceNumber }),
    date && formatDate(date),
  ];
  return (
    <ListCard>
      <ListRow
        icon="receipt-text-outline"
        title={seller || t('invoiceScan.review.unknownSeller')}
        subtitle={details.filter(Boolean).join(' · ')}
      />
      {total && (
        <ValueRow
          isTotal
          label={t('invoiceScan.review.total')}
          value={formatAmount(total.amount, total.currency)}
        />
      )}
    </ListCard>
  );
}

function MismatchBanner({ linesTotal, invoiceTotal, currency }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const amounts = {
    linesTotal: formatAmount(linesTotal, currency),
    invoiceTotal: formatAmount(invoiceTotal, currency),
  };
  return (
    <Banner
      icon="scale-unbalanced"
      title={t('invoiceScan.review.mismatchTitle')}
      message={t('invoiceScan.review.mismatchMessage', amounts)}
    />
  );
}

function ReviewFooter({ rows, submit }) {
  const { t } = useTranslation();
  const hasInvalidRows = rows.some(({ status }) => status === 'invalid');
  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {t(hasInvalidRows ? 'invoiceScan.review.fixFirst' : 'invoiceScan.review.checkHint')}
      </AppText>
      <Button
        label={t('invoiceScan.review.addAll')}
        isDisabled={hasInvalidRows || rows.length === 0}
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
}
