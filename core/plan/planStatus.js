import { DAY_MS } from '../dates/calendarDate.js';
import { getPlan } from './plan.js';

export const TRIAL_DAY_COUNT = 7;
export const TRIAL_REMINDER_DAY_COUNT = 2;

const SUSPENDED_STATES = ['onHold', 'paused'];
const LOCKED_SUBSCRIPTION_PHASES = [...SUSPENDED_STATES, 'renewalUnconfirmed'];

/** Returns when the account becomes, or became, free. It is 0 if the account was always free. */
export function getPlanEndsAt({ trialEndsAt, premiumEndsAt }) {
  return Math.max(trialEndsAt ?? 0, premiumEndsAt ?? 0);
}

/**
 * Describes the account's plan for display:
 *
 *   plan, phase       the result of getPlan, and its more specific form
 *   dateMs            the renewal or end that `phase` refers to
 *   dayCount          the remaining days, during a trial
 *   hasSubscription   whether an app store holds a subscription, even one that grants nothing now
 *   canStartTrial     whether to offer the trial
 */
export function getPlanStatus(account, nowMs) {
  const plan = getPlan(account, nowMs);
  const getPhase = { free: getFreePhase, trial: getTrialPhase, premium: getPremiumPhase }[plan];
  const details = getPhase(account, nowMs);
  return {
    plan,
    ...details,
    hasSubscription: plan === 'premium' || LOCKED_SUBSCRIPTION_PHASES.includes(details.phase),
    canStartTrial: plan === 'free' && !account.trialEndsAt,
  };
}

function getTrialPhase({ trialEndsAt }, nowMs) {
  // `nowMs` can be seconds behind the server that started the trial.
  const dayCount = Math.min(TRIAL_DAY_COUNT, Math.ceil((trialEndsAt - nowMs) / DAY_MS));
  return { phase: 'trial', dateMs: trialEndsAt, dayCount };
}

function getPremiumPhase({ premiumEndsAt, isAutoRenewing, subscription }, nowMs) {
  const dateMs = subscription?.expiresAt ?? premiumEndsAt;
  if (subscription?.state === 'gracePeriod') {
    return { phase: 'gracePeriod', dateMs };
  }
  if (!isAutoRenewing) {
    return { phase: 'cancelled', dateMs };
  }
  return { phase: dateMs > nowMs ? 'renewing' : 'renewalPending', dateMs };
}

function getFreePhase(account) {
  const { trialEndsAt, isAutoRenewing, subscription } = account;
  const dateMs = getPlanEndsAt(account);
  if (dateMs === 0) {
    return { phase: 'free', dateMs: null };
  }
  if (SUSPENDED_STATES.includes(subscription?.state)) {
    return { phase: subscription.state, dateMs };
  }
  if (dateMs === trialEndsAt) {
    return { phase: 'trialEnded', dateMs };
  }
  if (isAutoRenewing) {
    return { phase: 'renewalUnconfirmed', dateMs: subscription?.expiresAt ?? null };
  }
  return { phase: subscription?.state === 'revoked' ? 'refunded' : 'premiumEnded', dateMs };
}
