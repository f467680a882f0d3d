import { useTranslation } from 'react-i18next';
import { BILLING_PERIODS_BY_PRODUCT_ID } from '../../../core/plan/products.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { useSubscription } from '../../hooks/useBilling.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const STATE_COLORS = { renewing: 'gain', gracePeriod: 'loss', onHold: 'loss' };

const DATE_LABEL_KEYS = {
  renewing: 'subscription.renewalDate',
  renewalPending: 'subscription.renewalDate',
  cancelled: 'subscription.premiumUntil',
  gracePeriod: 'subscription.premiumUntil',
  onHold: 'subscription.suspendedSince',
  paused: 'subscription.suspendedSince',
};

export function SubscriptionDetails({ status: { phase, dateMs } }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { subscription } = useSubscription();
  const billingPeriod = BILLING_PERIODS_BY_PRODUCT_ID[subscription?.productId];
  return (
    <ListCard>
      <ValueRow
        label={t('subscription.state')}
        value={t(`subscription.states.${phase}`)}
        valueColor={STATE_COLORS[phase]}
      />
      {billingPeriod && (
        <ValueRow
          label={t('subscription.billingPeriod')}
          value={t(`plan.billingPeriods.${billingPeriod}`)}
        />
      )}
      {DATE_LABEL_KEYS[phase] && (
        <ValueRow label={t(DATE_LABEL_KEYS[phase])} value={formatInstant(dateMs, 'medium')} />
      )}
    </ListCard>
  );
}

export function TrialDetails({ status: { dateMs } }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <ListCard>
      <ValueRow label={t('subscription.trialEnd')} value={formatInstant(dateMs, 'dateTime')} />
      <ValueRow label={t('subscription.afterTrial')} value={t('subscription.noCharge')} />
    </ListCard>
  );
}
