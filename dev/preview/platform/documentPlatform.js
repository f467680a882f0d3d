export function createPreviewDocumentPlatform() {
  return {};
}
