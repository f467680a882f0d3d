export function createInvoiceAdapters() {
  return {};
}
