export function createPreviewAccountPlatform() {
  return {};
}
