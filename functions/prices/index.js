export function createPriceFunctions() {
  return {};
}
