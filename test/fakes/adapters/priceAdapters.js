export function createFakePriceAdapters() {
  return {};
}
