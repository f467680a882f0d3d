import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { FREE_ITEM_LIMIT } from '../../../core/plan/plan.js';
import { Banner } from '../../components/Banner/Banner.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBackup } from '../../hooks/useBackup.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useItems, useSales } from '../../hooks/usePortfolio.js';
import { BackupFooter } from './BackupFooter.js';
import { BackupSummary } from './BackupSummary.js';

export function BackupOverview({ onBackupPicked }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const items = useItems();
  const sales = useSales();
  const { attachmentCount, exportBackup, pickBackup } = useBackup();
  const exportAction = useAsyncAction(exportBackup);
  const pickAction = useAsyncAction(async () => onBackupPicked(await pickBackup()), {
    showsErrorInline: true,
  });

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <BackupFooter
          note={t('backup.notEncrypted')}
          label={t('backup.save')}
          icon="tray-arrow-down"
          isLoading={exportAction.isRunning}
          onPress={exportAction.run}
        />
      }
    >
      <BackupSummary
        icon="safe-square-outline"
        label={t('backup.summaryLabel')}
        itemCount={items.length}
        saleCount={sales.length}
        fineGoldGrams={items.reduce(
          (sum, item) => sum + item.fineGoldGrams * item.quantityRemaining,
          0,
        )}
      />
      {pickAction.error && (
        <Banner
          icon="file-alert-outline"
          tone="error"
          title={t('backup.restore.rejectedTitle')}
          message={getErrorText(pickAction.error)}
        />
      )}
      <ListCard>
        <ListRow
          icon="backup-restore"
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.subtitle')}
          trailing={pickAction.isRunning ? <ActivityIndicator /> : undefined}
          onPress={pickAction.run}
        />
        <RouteRow
          icon="folder-zip-outline"
          title={t('backup.documents.title')}
          subtitle={t('backup.documents.subtitle', { count: attachmentCount })}
          routeName="Documents"
          params={{ isAllSelected: true }}
        />
      </ListCard>
      <Banner tone="neutral" message={t('backup.contents', { limit: FREE_ITEM_LIMIT })} />
    </Screen>
  );
}
