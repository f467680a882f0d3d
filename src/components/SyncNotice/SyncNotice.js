import { useTranslation } from 'react-i18next';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useRequestSync, useSyncStatus } from '../../hooks/useSyncStatus.js';
import { Banner } from '../Banner/Banner.js';

/** Renders nothing unless the first sync cannot complete or a mutation was rejected. */
export function SyncNotice() {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  const { status, isFirstSyncBlocked, rejectedCount } = useSyncStatus();
  const requestSync = useRequestSync();

  if (isFirstSyncBlocked) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={t('sync.notice.firstSyncTitle')}
        message={t(`sync.notice.${status}`)}
        actionLabel={t('common.retry')}
        onAction={requestSync}
      />
    );
  }
  if (rejectedCount > 0) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="error"
        message={t('sync.notice.rejected', { count: rejectedCount })}
        actionLabel={t('sync.notice.review')}
        onAction={() => openRoute('SyncStatus')}
      />
    );
  }
  return null;
}
