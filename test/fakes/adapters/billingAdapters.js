export function createFakeBillingAdapters() {
  return {};
}
