import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { Column, Divider, Row } from '../../components/Layout/Layout.js';
import { Stat, StatRow } from '../../components/Stat/Stat.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

const ICON_PROPS_BY_STATUS = {
  synced: { name: 'cloud-check-outline', tone: 'success' },
  syncing: { name: 'cloud-sync-outline', tone: 'neutral' },
  offline: { name: 'cloud-off-outline', tone: 'neutral' },
  failed: { name: 'cloud-alert-outline', tone: 'error' },
  rejected: { name: 'alert-circle-outline', tone: 'error' },
};

export function SyncSummary() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { formatInstant, formatNumber } = useFormatters();
  const { status, errorCode, lastSyncedAt, pendingCount, rejectedCount } = useSyncStatus();
  const displayStatus = status === 'synced' && rejectedCount > 0 ? 'rejected' : status;

  return (
    <HeroCard>
      <Column gap="md">
        <Row gap="md" accessible aria-live="polite">
          <IconTile size={48} {...ICON_PROPS_BY_STATUS[displayStatus]} />
          <Column isFlexible>
            <AppText variant="amount">{t(`sync.status.${displayStatus}`)}</AppText>
          </Column>
        </Row>
        <AppText color="textMuted">
          {t(`sync.statusMessages.${displayStatus}`, {
            cause: getErrorText(errorCode),
            count: rejectedCount,
          })}
        </AppText>
        <Divider />
        <StatRow>
          <Stat
            label={t('sync.lastSync')}
            value={lastSyncedAt === null ? t('sync.notYet') : formatInstant(lastSyncedAt)}
          />
          <Stat label={t('sync.pendingCount')} value={formatNumber(pendingCount)} />
        </StatRow>
      </Column>
    </HeroCard>
  );
}
