import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TRIAL_DAY_COUNT } from '../../../core/plan/planStatus.js';
import { Button } from '../../components/Button/Button.js';
import { useSubscription } from '../../hooks/useBilling.js';

export function TrialActions({ billing, onShowOffers }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant="gold"
        label={t('paywall.startTrial', { dayCount: TRIAL_DAY_COUNT })}
        isLoading={billing.runningAction === 'startTrial'}
        onPress={billing.startTrial}
      />
      <Button variant="secondary" label={t('paywall.showOffers')} onPress={onShowOffers} />
    </>
  );
}

export function OfferActions({ billing, catalog, onShowTrial }) {
  const { t } = useTranslation();
  return (
    <>
      <PurchaseButton billing={billing} catalog={catalog} />
      {onShowTrial && (
        <Button variant="secondary" label={t('paywall.showTrial')} onPress={onShowTrial} />
      )}
    </>
  );
}

export function ManageAction() {
  const { t } = useTranslation();
  const { storeName, manage } = useSubscription();
  return <Button variant="gold" label={t('plan.manage', { store: storeName })} onPress={manage} />;
}

function PurchaseButton({ billing, catalog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isChecking = billing.runningAction === 'retryVerification';
  if (isChecking || billing.error?.code === 'purchaseUnconfirmed') {
    return (
      <Button
        variant="gold"
        label={t('paywall.checkAgain')}
        isLoading={isChecking}
        onPress={billing.retryVerification}
      />
    );
  }
  if (billing.outcome === 'pending') {
    return <Button variant="gold" label={t('common.done')} onPress={navigation.goBack} />;
  }
  if (catalog.status === 'failed') {
    return <Button variant="gold" label={t('common.retry')} onPress={catalog.reload} />;
  }
  if (catalog.status === 'loading') {
    return <Button variant="gold" label={t('paywall.loadingPrices')} isLoading />;
  }
  const { productId, billingPeriod, displayPrice } = catalog.selectedOffer;
  return (
    <Button
      variant="gold"
      label={t(`paywall.offers.${billingPeriod}.subscribe`, { price: displayPrice })}
      isLoading={billing.runningAction === 'purchase'}
      onPress={() => billing.purchase(productId)}
    />
  );
}
