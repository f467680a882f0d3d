import { useSelector } from 'react-redux';
import { canAddItems } from '../../core/plan/plan.js';
import { exportBackup, pickBackup, restoreBackup } from '../services/backup/backupActions.js';
import { selectAttachmentCount, selectRestorePlan } from '../store/backupSelectors.js';
import { useEntitlement } from './useEntitlement.js';
import { useServiceAction } from './useServices.js';

export function useBackup() {
  return {
    attachmentCount: useSelector(selectAttachmentCount),
    exportBackup: useServiceAction(exportBackup),
    pickBackup: useServiceAction(pickBackup),
  };
}

/** `backup` is the result of `pickBackup`. */
export function useRestore(backup) {
  const { plan, activeItemCount } = useEntitlement();
  const restorePlan = useSelector((state) => selectRestorePlan(state, backup));
  const addedItemCount = restorePlan.activeItemCount;
  return {
    restorePlan,
    exceedsFreeLimit: addedItemCount > 0 && !canAddItems({ plan, activeItemCount, addedItemCount }),
    restoreBackup: useServiceAction(restoreBackup),
  };
}
