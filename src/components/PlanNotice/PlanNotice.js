import { useTranslation } from 'react-i18next';
import { TRIAL_REMINDER_DAY_COUNT } from '../../../core/plan/planStatus.js';
import { useSubscription } from '../../hooks/useBilling.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { usePlanStatus } from '../../hooks/usePlanStatus.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { Banner } from '../Banner/Banner.js';
import { ExpiryNotice } from './ExpiryNotice.js';

/** The Dashboard's notice about a plan that is ending, has ended or has a payment problem. */
export function PlanNotice() {
  const { t } = useTranslation();
  const status = usePlanStatus();
  const isOnline = useIsOnline();

  switch (status?.phase) {
    case 'trial':
      return status.dayCount <= TRIAL_REMINDER_DAY_COUNT && <TrialReminder status={status} />;
    case 'trialEnded':
      return <ExpiryNotice title={t('plan.notice.trialEnded')} endedAt={status.dateMs} />;
    case 'premiumEnded':
    case 'refunded':
      return <ExpiryNotice title={t('plan.notice.premiumEnded')} endedAt={status.dateMs} />;
    case 'gracePeriod':
    case 'onHold':
      return <PaymentProblem status={status} />;
    case 'renewalUnconfirmed':
      return !isOnline && <Banner icon="cloud-off-outline" message={status.summary} />;
    default:
      return null;
  }
}

function TrialReminder({ status }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  return (
    <Banner
      icon="timer-sand"
      title={status.summary}
      message={t('plan.notice.trialReminder')}
      actionLabel={t('plan.seePlans')}
      onAction={() => openRoute('Paywall')}
    />
  );
}

function PaymentProblem({ status }) {
  const { t } = useTranslation();
  const { manage } = useSubscription();
  return (
    <Banner
      icon="credit-card-outline"
      message={status.summary}
      actionLabel={t('plan.notice.updatePayment')}
      onAction={manage}
    />
  );
}
