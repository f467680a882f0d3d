import { selectReplica } from '../../store/replicaSlice.js';

/** Returns the device's time corrected by the stored offset from server time. */
export function getServerTimeMs({ store, clock }) {
  return clock.now() + selectReplica(store.getState()).serverOffsetMs;
}
