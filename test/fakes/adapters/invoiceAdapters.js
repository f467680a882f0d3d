export function createFakeInvoiceAdapters() {
  return {};
}
