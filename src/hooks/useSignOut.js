import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { signOutEverywhere } from '../services/session/accountSecurity.js';
import { endSession } from '../services/session/session.js';
import { selectPendingUploadCount } from '../store/attachmentsSlice.js';
import { selectPendingMutations, selectRejectedMutations } from '../store/mutationsSlice.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useConfirmation } from './useConfirmation.js';
import { useServices } from './useServices.js';

function selectUnsyncedEditCount(state) {
  return (
    selectPendingMutations(state).length +
    selectRejectedMutations(state).length +
    selectPendingUploadCount(state)
  );
}

/** Returns a function that resolves to true if no edit is unsynced or the user accepts the loss. */
function useUnsyncedEditConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const count = useSelector(selectUnsyncedEditCount);
  return async () =>
    count === 0 ||
    requestConfirmation({
      title: t('signOut.unsynced.title', { count }),
      message: t('signOut.unsynced.message', { count }),
      confirmLabel: t('signOut.unsynced.confirm'),
      cancelLabel: t('signOut.unsynced.cancel'),
      isDestructive: true,
    });
}

/** Returns the useAsyncAction result for signing out of this device. */
export function useSignOut() {
  const services = useServices();
  const confirmUnsyncedEdits = useUnsyncedEditConfirmation();
  return useAsyncAction(async () => {
    if (await confirmUnsyncedEdits()) {
      await endSession(services);
    }
  });
}

/** Returns the useAsyncAction result for signing out of every device. */
export function useSignOutEverywhere() {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const confirmUnsyncedEdits = useUnsyncedEditConfirmation();
  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.everywhere.title'),
      message: t('signOut.everywhere.message'),
      confirmLabel: t('signOut.everywhere.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await confirmUnsyncedEdits())) {
      await signOutEverywhere(services);
    }
  });
}
