const ACCOUNT_SCHEMA_VERSION = 1;

/** Builds the `users/{uid}` document. Only the server writes it. */
export function createAccount({ id, email, createdAt, billingAccountToken }) {
  return {
    schemaVersion: ACCOUNT_SCHEMA_VERSION,
    id,
    email,
    createdAt,
    billingAccountToken,
    trialEndsAt: null,
    premiumEndsAt: null,
    isAutoRenewing: false,
    subscription: null,
    twoFactorEnabled: false,
    twoFactorEmail: null,
    sessionsValidAfter: 0,
    deletionRequestedAt: null,
  };
}
