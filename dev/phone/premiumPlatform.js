export function createDevPremiumPlatform() {
  return {};
}
