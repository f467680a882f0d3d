export function createFakeAccountPlatform() {
  return {};
}
