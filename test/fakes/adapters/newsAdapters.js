export function createFakeNewsAdapters() {
  return {};
}
