import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IMPORT_FEATURES_BY_SOURCE } from '../../../core/sync/bulkMutations.js';
import { Button } from '../../components/Button/Button.js';
import { Row } from '../../components/Layout/Layout.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useRejectedMutationActions } from '../../hooks/useSyncStatus.js';
import { useStyles } from './styles.js';

/** Returns the Premium feature whose absence caused the rejection, or null. */
function getRequiredFeature({ rejectionCode, payload }) {
  if (rejectionCode === 'premiumRequired') {
    return IMPORT_FEATURES_BY_SOURCE[payload.source];
  }
  return rejectionCode === 'itemLimitReached' ? 'unlimitedItems' : null;
}

export function RejectedMutationActions({ mutation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { isEntitledTo } = useEntitlement();
  const { retryMutation, discardMutation } = useRejectedMutationActions();
  const feature = getRequiredFeature(mutation);

  const retryAction = useAsyncAction(() => retryMutation(mutation));
  const discardAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: t('sync.discard.message'),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardMutation(mutation);
    }
  });

  return (
    <>
      {feature && !isEntitledTo(feature) && (
        <Button
          label={t('sync.seePremium')}
          variant="gold"
          onPress={() => navigation.navigate('Paywall', { feature })}
        />
      )}
      <Row canWrap>
        <Button
          label={t('sync.discard.confirm')}
          variant="destructive"
          onPress={discardAction.run}
          style={styles.action}
        />
        {mutation.type !== 'unreadable' && (
          <Button
            label={t(mutation.rejectionCode === 'superseded' ? 'sync.applyAnyway' : 'common.retry')}
            variant="secondary"
            onPress={retryAction.run}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}
