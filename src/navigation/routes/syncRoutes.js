import { BackupScreen } from '../../screens/Backup/BackupScreen.js';
import { SyncStatusScreen } from '../../screens/SyncStatus/SyncStatusScreen.js';

export const SYNC_ROUTES = {
  SyncStatus: { component: SyncStatusScreen },
  Backup: { component: BackupScreen },
};
