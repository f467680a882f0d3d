export function createFakeAttachmentAdapters() {
  return {};
}
