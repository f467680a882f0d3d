import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { SyncNotice } from '../../components/SyncNotice/SyncNotice.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { BackupOverview } from './BackupOverview.js';
import { RestorePreview } from './RestorePreview.js';

export function BackupScreen() {
  const { t } = useTranslation();
  const isPortfolioLoaded = useIsPortfolioLoaded();
  const [pickedBackup, setPickedBackup] = useState(null);

  // Before the first sync, a backup would be empty and a preview wrong.
  if (!isPortfolioLoaded) {
    return (
      <Screen title={t('backup.title')}>
        <SyncNotice />
        <SkeletonList />
      </Screen>
    );
  }
  return pickedBackup ? (
    <RestorePreview backup={pickedBackup} onClose={() => setPickedBackup(null)} />
  ) : (
    <BackupOverview onBackupPicked={setPickedBackup} />
  );
}
