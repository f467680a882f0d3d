export function createDevBillingAdapters() {
  return {};
}
