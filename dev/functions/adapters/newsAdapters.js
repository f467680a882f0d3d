export function createDevNewsAdapters() {
  return {};
}
