export function createDevAccountAdapters() {
  return {};
}
