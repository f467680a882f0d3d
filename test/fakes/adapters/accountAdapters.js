export function createFakeAccountAdapters() {
  return {};
}
