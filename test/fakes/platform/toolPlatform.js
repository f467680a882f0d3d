export function createFakeToolPlatform() {
  return {};
}
