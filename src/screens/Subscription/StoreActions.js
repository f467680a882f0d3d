import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BillingNotice } from '../../components/BillingNotice/BillingNotice.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { Icon } from '../../components/Icon/Icon.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useBilling, useSubscription } from '../../hooks/useBilling.js';
import { useTheme } from '../../theme/theme.js';

const RESUMABLE_PHASES = ['cancelled', 'paused'];

export function StoreActions({ status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { storeName, manage } = useSubscription();
  const { restore, runningAction, outcome, error } = useBilling();
  const canResume = RESUMABLE_PHASES.includes(status.phase);
  return (
    <>
      <ListCard>
        {status.hasSubscription && (
          <ListRow
            icon="credit-card-outline"
            title={t('plan.manage', { store: storeName })}
            subtitle={t(canResume ? 'subscription.resumeHint' : 'subscription.manageHint')}
            trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
            onPress={manage}
          />
        )}
        <ListRow
          icon="restore"
          title={t('plan.restore')}
          subtitle={t('subscription.restoreHint')}
          trailing={runningAction ? <ActivityIndicator color={colors.primary} /> : undefined}
          aria-busy={Boolean(runningAction)}
          onPress={restore}
        />
      </ListCard>
      <BillingNotice outcome={outcome} error={error} />
    </>
  );
}
