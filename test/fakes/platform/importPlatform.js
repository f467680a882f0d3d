export function createFakeImportPlatform() {
  return {};
}
