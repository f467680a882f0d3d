export function createInvoiceFunctions() {
  return {};
}
