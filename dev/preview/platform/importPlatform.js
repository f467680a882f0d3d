export function createPreviewImportPlatform() {
  return {};
}
