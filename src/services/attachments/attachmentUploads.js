export function startAttachmentUploads() {
  return () => {};
}
