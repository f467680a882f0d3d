import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner.js';
import { useSubscription } from '../../hooks/useBilling.js';
import { usePlanStatus } from '../../hooks/usePlanStatus.js';

export function SubscriptionNotice() {
  const { t } = useTranslation();
  const planStatus = usePlanStatus();
  const { storeName, manage } = useSubscription();
  const canStoreCharge = planStatus?.hasSubscription && planStatus.phase !== 'cancelled';

  if (!canStoreCharge) {
    return (
      <Banner tone="neutral" message={t('accountDeletion.subscription.general', { storeName })} />
    );
  }
  return (
    <Banner
      icon="credit-card-clock-outline"
      message={t('accountDeletion.subscription.renewing', { storeName })}
      actionLabel={t('accountDeletion.subscription.manage')}
      onAction={manage}
    />
  );
}
