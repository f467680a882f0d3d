export function createAttachmentAdapters() {
  return {};
}
