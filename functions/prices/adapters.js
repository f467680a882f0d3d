export function createPriceAdapters() {
  return {};
}
