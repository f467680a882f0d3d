import { useSelector } from 'react-redux';
import {
  changePin,
  requestBiometricCheck,
  setBiometricEnabled,
  setUpLock,
  unlockWithBiometrics,
  unlockWithPin,
  verifyPin,
} from '../services/lock/lockActions.js';
import { selectIsLocked, selectLock } from '../store/lockSlice.js';
import { useServiceAction } from './useServices.js';

/** Returns the fields of the lock slice, and `isLocked`. */
export function useLock() {
  return { ...useSelector(selectLock), isLocked: useSelector(selectIsLocked) };
}

export function useLockActions() {
  return {
    setUpLock: useServiceAction(setUpLock),
    changePin: useServiceAction(changePin),
    verifyPin: useServiceAction(verifyPin),
    unlockWithPin: useServiceAction(unlockWithPin),
    unlockWithBiometrics: useServiceAction(unlockWithBiometrics),
    requestBiometricCheck: useServiceAction(requestBiometricCheck),
    setBiometricEnabled: useServiceAction(setBiometricEnabled),
  };
}
