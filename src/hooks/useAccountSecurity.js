import { useSelector } from 'react-redux';
import {
  changePassword,
  deleteAccount,
  disableTwoFactor,
  enableTwoFactor,
  sendTwoFactorChangeCode,
} from '../services/session/accountSecurity.js';
import { selectAccount } from '../store/replicaSlice.js';
import { useServiceAction } from './useServices.js';

/** `account` is null until the first sync. */
export function useAccountSecurity() {
  return {
    account: useSelector(selectAccount),
    sendTwoFactorChangeCode: useServiceAction(sendTwoFactorChangeCode),
    enableTwoFactor: useServiceAction(enableTwoFactor),
    disableTwoFactor: useServiceAction(disableTwoFactor),
    changePassword: useServiceAction(changePassword),
    deleteAccount: useServiceAction(deleteAccount),
  };
}
