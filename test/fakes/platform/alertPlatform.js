export function createFakeAlertPlatform() {
  return {};
}
