export function createDevAttachmentAdapters() {
  return {};
}
