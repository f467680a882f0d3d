export function createNewsAdapters() {
  return {};
}
