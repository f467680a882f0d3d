import { createFakeVerifier } from '../../../dev/billing/fakeVerifier.js';

export function createFakeBillingAdapters({ clock }) {
  const verifier = createFakeVerifier(clock);
  const reportedBillingErrors = [];
  return {
    purchaseVerifiers: { apple: verifier, google: verifier },
    storeNotificationSecret: 'fake-notification-secret',
    reportedBillingErrors,
    reportBillingError: (error) => reportedBillingErrors.push(error),
  };
}
