export function createDevInvoiceAdapters() {
  return {};
}
