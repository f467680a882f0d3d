export function createAttachmentFunctions() {
  return {};
}
