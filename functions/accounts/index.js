import { onSchedule } from 'firebase-functions/scheduler';
import { defineCallable, defineSignInCallable } from '../callables/defineCallable.js';
import { revokeSessions } from '../sessions/revokeSessions.js';
import { deleteAccount, finishAccountDeletions } from './deleteAccount.js';
import { ensureAccount } from './ensureAccount.js';
import {
  disableTwoFactor,
  enableTwoFactor,
  sendSignInCode,
  sendTwoFactorChangeCode,
  verifySignInCode,
} from './twoFactor.js';

const PURGE_OPTIONS = { timeoutSeconds: 540 };

export function createAccountFunctions(context) {
  return {
    ensureAccount: defineSignInCallable(context, ensureAccount),
    sendSignInCode: defineSignInCallable(context, sendSignInCode),
    verifySignInCode: defineSignInCallable(context, verifySignInCode),
    sendTwoFactorChangeCode: defineCallable(context, sendTwoFactorChangeCode),
    enableTwoFactor: defineCallable(context, enableTwoFactor),
    disableTwoFactor: defineCallable(context, disableTwoFactor),
    revokeSessions: defineCallable(context, revokeSessions),
    deleteAccount: defineCallable(context, deleteAccount, PURGE_OPTIONS),
    accountDeletionJob: onSchedule({ schedule: 'every 60 minutes', ...PURGE_OPTIONS }, () =>
      finishAccountDeletions(context),
    ),
  };
}
