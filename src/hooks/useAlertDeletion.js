import { useTranslation } from 'react-i18next';
import { formatAlertTitle } from '../../core/notifications/notificationText.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useConfirmation } from './useConfirmation.js';
import { useFormatters } from './useFormatters.js';
import { useAlertActions } from './usePriceAlerts.js';
import { useToast } from './useToast.js';

/** Returns an async action whose `run(alert)` asks for confirmation, then deletes the alert. */
export function useAlertDeletion(onDeleted) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const requestConfirmation = useConfirmation();
  const { deleteAlert } = useAlertActions();
  const { showToast } = useToast();

  return useAsyncAction(async (alert) => {
    const isConfirmed = await requestConfirmation({
      title: t('alerts.deletion.title'),
      message: formatAlertTitle(formatters, alert),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAlert(alert.id);
      showToast(t('alerts.deletion.done'));
      onDeleted?.();
    }
  });
}
