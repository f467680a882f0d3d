import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_ITEM_LIMIT } from '../../../core/plan/plan.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Screen } from '../../components/Screen/Screen.js';
import { ToggleRow } from '../../components/Toggle/ToggleRow.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useRestore } from '../../hooks/useBackup.js';
import { usePlanStatus } from '../../hooks/usePlanStatus.js';
import { useItems } from '../../hooks/usePortfolio.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { BackupFooter } from './BackupFooter.js';
import { BackupSummary } from './BackupSummary.js';
import { RestoreDetails } from './RestoreDetails.js';

export function RestorePreview({ backup, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { restorePlan, exceedsFreeLimit, restoreBackup } = useRestore(backup);
  const isAccountEmpty = useItems().length === 0;
  const [includesSettings, setIncludesSettings] = useState(isAccountEmpty);
  const { items, priceAlerts, hasDifferentSettings } = restorePlan;
  const hasRecordsToAdd = items.length + priceAlerts.length > 0;
  useBackHandler(useIsFocused(), onClose);

  const restoreAction = useAsyncAction(async () => {
    if (exceedsFreeLimit) {
      navigation.navigate('Paywall', { feature: 'unlimitedItems' });
      return;
    }
    await restoreBackup({
      items,
      priceAlerts,
      settings: includesSettings ? backup.settings : null,
    });
    haptics.playSuccess();
    showToast(t('backup.preview.restored'));
    onClose();
  });

  if (!hasRecordsToAdd && !hasDifferentSettings && !restoreAction.isRunning) {
    return <NothingToRestore onClose={onClose} />;
  }
  return (
    <Screen
      title={t('backup.preview.title')}
      onBack={onClose}
      footer={
        <BackupFooter
          note={t('backup.preview.footnote')}
          label={t(exceedsFreeLimit ? 'backup.preview.upgrade' : 'backup.preview.confirm')}
          variant={exceedsFreeLimit ? 'gold' : 'primary'}
          isDisabled={!hasRecordsToAdd && !includesSettings}
          isLoading={restoreAction.isRunning}
          onPress={restoreAction.run}
        />
      }
    >
      <BackupSummary
        icon="backup-restore"
        label={t('backup.preview.summaryLabel')}
        itemCount={items.length}
        saleCount={restorePlan.saleCount}
        fineGoldGrams={restorePlan.fineGoldGrams}
      />
      {exceedsFreeLimit && <FreeLimitNotice />}
      {hasDifferentSettings && (
        <ListCard>
          <ToggleRow
            title={t('backup.preview.settings.title')}
            subtitle={t('backup.preview.settings.subtitle')}
            value={includesSettings}
            onChange={setIncludesSettings}
          />
        </ListCard>
      )}
      <RestoreDetails backup={backup} restorePlan={restorePlan} />
    </Screen>
  );
}

function FreeLimitNotice() {
  const { t } = useTranslation();
  const offer = usePlanStatus()?.canStartTrial ? 'trial' : 'premium';
  return (
    <Banner
      icon="crown-outline"
      title={t('backup.preview.overLimit.title', { limit: FREE_ITEM_LIMIT })}
      message={t(`backup.preview.overLimit.${offer}`)}
    />
  );
}

function NothingToRestore({ onClose }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.preview.title')} onBack={onClose}>
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={t('backup.preview.nothing.title')}
        message={t('backup.preview.nothing.message')}
      >
        <Button label={t('common.done')} variant="secondary" onPress={onClose} />
      </EmptyState>
    </Screen>
  );
}
