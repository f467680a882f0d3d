import { createFakeVerifier } from '../../billing/fakeVerifier.js';

export function createDevBillingAdapters({ clock }) {
  const verifier = createFakeVerifier(clock);
  return {
    purchaseVerifiers: { apple: verifier, google: verifier },
    reportBillingError: (error) => console.error(error),
  };
}
