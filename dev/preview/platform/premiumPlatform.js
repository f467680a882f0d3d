export function createPreviewPremiumPlatform() {
  return {};
}
