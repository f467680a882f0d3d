export function ItemAttachmentRows() {
  return null;
}
