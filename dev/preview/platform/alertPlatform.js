export function createPreviewAlertPlatform() {
  return {};
}
