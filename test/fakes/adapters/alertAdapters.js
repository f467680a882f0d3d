export function createFakeAlertAdapters() {
  return {};
}
