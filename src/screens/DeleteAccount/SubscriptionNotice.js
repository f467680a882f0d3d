import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner.js';
import { useAccountSecurity } from '../../hooks/useAccountSecurity.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';

export function SubscriptionNotice() {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  const { account } = useAccountSecurity();

  if (!account?.isAutoRenewing) {
    return <Banner tone="neutral" message={t('accountDeletion.subscription.general')} />;
  }
  return (
    <Banner
      icon="credit-card-clock-outline"
      message={t('accountDeletion.subscription.renewing')}
      actionLabel={t('accountDeletion.subscription.manage')}
      onAction={() => openRoute('Subscription')}
    />
  );
}
