import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useWidgetStatus } from '../../hooks/useWidget.js';

export function WidgetNotices() {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  const { isLocked, hasWriteFailed, publishValue } = useWidgetStatus();
  const retry = useAsyncAction(publishValue);
  return (
    <>
      {hasWriteFailed && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message={t('widget.writeFailed')}
          actionLabel={t('common.retry')}
          onAction={retry.run}
        />
      )}
      {isLocked && (
        <Banner
          icon="lock-outline"
          message={t('widget.lockedNotice')}
          actionLabel={t('widget.unlock')}
          onAction={() => openRoute('Paywall', { feature: 'widget' })}
        />
      )}
    </>
  );
}
