import { useSelector } from 'react-redux';
import { endSession } from '../services/session/session.js';
import {
  sendPasswordReset,
  sendSignInCode,
  signIn,
  signUp,
  verifySignInCode,
} from '../services/session/signIn.js';
import { selectSession } from '../store/sessionSlice.js';
import { useServiceAction } from './useServices.js';

/** Returns `{ status, userId, email, endReason }`. */
export function useSession() {
  return useSelector(selectSession);
}

export function useSessionActions() {
  return {
    signUp: useServiceAction(signUp),
    signIn: useServiceAction(signIn),
    sendPasswordReset: useServiceAction(sendPasswordReset),
    sendSignInCode: useServiceAction(sendSignInCode),
    verifySignInCode: useServiceAction(verifySignInCode),
    endSession: useServiceAction(endSession),
  };
}
