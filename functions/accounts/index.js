import { defineSignInCallable } from '../callables/defineCallable.js';
import { ensureAccount } from './ensureAccount.js';

export function createAccountFunctions(context) {
  return { ensureAccount: defineSignInCallable(context, ensureAccount) };
}
