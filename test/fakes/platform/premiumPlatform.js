export function createFakePremiumPlatform() {
  return {};
}
