import { getPlan } from '../../core/plan/plan.js';
import { selectNowMs } from './deviceSlice.js';
import { selectAccount } from './replicaSlice.js';

/** Returns 'free', 'trial' or 'premium'. It is 'free' until the account is loaded. */
export function selectPlan(state) {
  return getPlan(selectAccount(state) ?? {}, selectNowMs(state));
}
