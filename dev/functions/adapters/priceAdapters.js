export function createDevPriceAdapters() {
  return {};
}
