export function createPreviewWidgetPlatform() {
  return {};
}
