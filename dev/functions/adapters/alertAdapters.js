export function createDevAlertAdapters() {
  return {};
}
