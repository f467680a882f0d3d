export function createFakeAssistantAdapters() {
  return {};
}
