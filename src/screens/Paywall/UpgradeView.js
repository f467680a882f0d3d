import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { LegalLinks } from '../../components/AuthScreen/LegalLinks.js';
import { Banner } from '../../components/Banner/Banner.js';
import { BillingNotice } from '../../components/BillingNotice/BillingNotice.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useBilling } from '../../hooks/useBilling.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useOffers } from '../../hooks/useOffers.js';
import { Features } from './Features.js';
import { Headline } from './Headline.js';
import { OfferList } from './OfferList.js';
import { ManageAction, OfferActions, TrialActions } from './PaywallActions.js';
import { PaywallHeader } from './PaywallHeader.js';
import { useStyles } from './styles.js';
import { TrialTimeline } from './TrialTimeline.js';

const MIN_REGULAR_HEIGHT = 760;

/** Returns 'manage', 'trial' or 'offers'. Selling to a subscriber could bill the user twice. */
function getMode(status, preferredMode) {
  if (status.hasSubscription) {
    return 'manage';
  }
  return status.canStartTrial ? preferredMode : 'offers';
}

export function UpgradeView({ feature, status }) {
  const styles = useStyles();
  const billing = useBilling();
  const catalog = useOffers();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout() || height < MIN_REGULAR_HEIGHT;
  const [preferredMode, setPreferredMode] = useState('trial');
  const mode = getMode(status, preferredMode);

  const header = (
    <PaywallHeader isRestoring={billing.runningAction === 'restore'} onRestore={billing.restore} />
  );
  const footer = (
    <>
      {isCompact && <View style={styles.footerBorder} />}
      <BillingNotice outcome={billing.outcome} error={billing.error} />
      {mode === 'trial' && (
        <TrialActions billing={billing} onShowOffers={() => setPreferredMode('offers')} />
      )}
      {mode === 'offers' && (
        <OfferActions
          billing={billing}
          catalog={catalog}
          onShowTrial={status.canStartTrial ? () => setPreferredMode('trial') : null}
        />
      )}
      {mode === 'manage' && <ManageAction />}
      <View style={styles.legalLinks}>
        <LegalLinks routeNames={['Terms', 'Privacy']} />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Headline feature={feature} status={status} isCompact={isCompact} />
      {!isCompact && <Features feature={feature} />}
      {mode === 'trial' && <TrialTimeline />}
      {mode === 'offers' && <OfferList catalog={catalog} isOnTrial={status.plan === 'trial'} />}
      {mode === 'manage' && <Banner title={status.title} message={status.summary} />}
      {/* On a small screen, features above the prices would push those out of view. */}
      {isCompact && <Features feature={feature} />}
    </Screen>
  );
}
