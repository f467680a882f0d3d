import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner.js';
import { useAccountSecurity } from '../../hooks/useAccountSecurity.js';
import { useSubscription } from '../../hooks/useBilling.js';

export function SubscriptionNotice() {
  const { t } = useTranslation();
  const { account } = useAccountSecurity();
  const { storeName, manage } = useSubscription();

  if (!account?.isAutoRenewing) {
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
