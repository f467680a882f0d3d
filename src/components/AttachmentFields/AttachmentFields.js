export function AttachmentFields() {
  return null;
}
