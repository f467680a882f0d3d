export function createPreviewToolPlatform() {
  return {};
}
