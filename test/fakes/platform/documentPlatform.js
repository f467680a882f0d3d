export function createFakeDocumentPlatform() {
  return {};
}
