export function createFakeWidgetPlatform() {
  return {};
}
