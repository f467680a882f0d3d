import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '../../components/Hero/Hero.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePlanStatus } from '../../hooks/usePlanStatus.js';
import { usePushPermission } from '../../hooks/usePushPermission.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { LoadingView } from './LoadingView.js';
import { useStyles } from './styles.js';
import { SuccessView } from './SuccessView.js';
import { UpgradeView } from './UpgradeView.js';

/** Optional route params: the locked `feature`, and the `destination` route to open once unlocked. */
export function PaywallScreen({ navigation, route }) {
  const { feature, destination } = route.params ?? {};
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatInstant } = useFormatters();
  const { showToast } = useToast();
  const { requestPermission } = usePushPermission();
  const status = usePlanStatus();

  function openDestination() {
    if (destination) {
      navigation.replace(destination.name, destination.params);
    } else {
      navigation.goBack();
    }
  }

  useOnUpgrade(() => {
    haptics.playSuccess();
    if (status.plan === 'trial') {
      showToast(t('paywall.trialStarted', { date: formatInstant(status.dateMs, 'dayLongMonth') }));
      openDestination();
      // The trial's timeline promises a reminder, which is a push notification.
      requestPermission();
    }
  });

  return (
    <Hero style={styles.screen}>
      {!status && <LoadingView />}
      {status?.plan === 'premium' && <SuccessView status={status} onContinue={openDestination} />}
      {status && status.plan !== 'premium' && <UpgradeView feature={feature} status={status} />}
    </Hero>
  );
}

/** Watches the plan, not the buttons: an upgrade can also come from the store or another device. */
function useOnUpgrade(onUpgrade) {
  const { plan } = useEntitlement();
  const [initialPlan] = useState(plan);
  const isUpgraded = useIsFocused() && plan !== 'free' && plan !== initialPlan;
  const handleUpgrade = useEffectEvent(onUpgrade);
  useEffect(() => {
    if (isUpgraded) {
      handleUpgrade();
    }
  }, [isUpgraded]);
}
