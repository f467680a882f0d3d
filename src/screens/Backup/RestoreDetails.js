import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';

export function RestoreDetails({ backup, restorePlan }) {
  const { t } = useTranslation();
  const { formatInstant, formatNumber } = useFormatters();
  const { existingItemCount, missingAttachmentCount, priceAlerts } = restorePlan;
  return (
    <>
      <ListCard>
        <ValueRow
          label={t('backup.preview.savedOn')}
          value={formatInstant(backup.exportedAt, 'medium')}
        />
        <ValueRow
          label={t('backup.preview.itemsInFile')}
          value={formatNumber(backup.items.length)}
        />
        <ValueRow
          label={t('backup.preview.existingItems')}
          value={formatNumber(existingItemCount)}
        />
        {priceAlerts.length > 0 && (
          <ValueRow label={t('backup.preview.alerts')} value={formatNumber(priceAlerts.length)} />
        )}
      </ListCard>
      {missingAttachmentCount > 0 && (
        <Banner
          icon="paperclip-off"
          tone="neutral"
          message={t('backup.preview.missingAttachments', { count: missingAttachmentCount })}
        />
      )}
    </>
  );
}
