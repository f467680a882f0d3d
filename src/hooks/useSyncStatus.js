import { useDispatch, useSelector } from 'react-redux';
import {
  selectIsLocalDataOpen,
  selectPendingMutations,
  selectRejectedMutations,
  selectSyncErrorCode,
  selectSyncStatus,
  syncRequested,
} from '../store/mutationsSlice.js';
import { selectIsPortfolioLoaded, selectReplica } from '../store/replicaSlice.js';
import { useIsOnline } from './useDevice.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

function selectIsFirstSyncBlocked(state) {
  const status = selectSyncStatus(state);
  // Until the local data is open, an offline device may yet turn out to have a replica.
  const isBlocked = status === 'failed' || (status === 'offline' && selectIsLocalDataOpen(state));
  return isBlocked && !selectIsPortfolioLoaded(state);
}

/** `status` is 'synced', 'syncing', 'offline' or 'failed'. */
export function useSyncStatus() {
  return {
    status: useSelector(selectSyncStatus),
    errorCode: useSelector(selectSyncErrorCode),
    lastSyncedAt: useSelector((state) => selectReplica(state).lastSyncedAt),
    isFirstSyncBlocked: useSelector(selectIsFirstSyncBlocked),
    pendingCount: useSelector((state) => selectPendingMutations(state).length),
    rejectedCount: useSelector((state) => selectRejectedMutations(state).length),
  };
}

/** Returns a function that reconnects at once, or tells the user that the device is offline. */
export function useRequestSync() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { showError } = useToast();
  return () => (isOnline ? dispatch(syncRequested()) : showError('stillOffline'));
}

export function useQueuedMutations() {
  return {
    pendingMutations: useSelector(selectPendingMutations),
    rejectedMutations: useSelector(selectRejectedMutations),
  };
}

export function useRejectedMutationActions() {
  const { mutationQueue } = useServices();
  return {
    retryMutation: mutationQueue.retryMutation,
    discardMutation: mutationQueue.removeMutation,
  };
}
