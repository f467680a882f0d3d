import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { FreeItemMeter } from '../../components/FreeItemMeter/FreeItemMeter.js';
import { PlanSummary } from '../../components/PlanCard/PlanSummary.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { useStatusRefresh } from '../../hooks/useBilling.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { usePlanStatus } from '../../hooks/usePlanStatus.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { FeatureList } from './FeatureList.js';
import { SubscriptionDetails, TrialDetails } from './PlanDetails.js';
import { StoreActions } from './StoreActions.js';

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const status = usePlanStatus();
  const isOnline = useIsOnline();
  const hasRefreshFailed = useStatusRefresh();

  return (
    <Screen
      title={t('subscription.title')}
      footer={status && !status.hasSubscription && <UpgradeButton status={status} />}
    >
      <PlanSummary />
      {status && (hasRefreshFailed || !isOnline) && (
        <Banner icon="cloud-off-outline" tone="neutral" message={t('subscription.lastKnownPlan')} />
      )}
      {status?.hasSubscription && <SubscriptionDetails status={status} />}
      {status?.phase === 'trial' && <TrialDetails status={status} />}
      {!status?.hasSubscription && <FreeItemMeter />}
      {status ? <StoreActions status={status} /> : <SkeletonList rowCount={2} />}
      <SectionTitle>{t('subscription.features')}</SectionTitle>
      <FeatureList />
      <AppText variant="caption" color="textMuted" align="center">
        {t('subscription.dataStays')}
      </AppText>
    </Screen>
  );
}

function UpgradeButton({ status }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  return (
    <Button
      variant="gold"
      label={t(status.canStartTrial ? 'subscription.tryPremium' : 'paywall.showOffers')}
      onPress={() => openRoute('Paywall')}
    />
  );
}
