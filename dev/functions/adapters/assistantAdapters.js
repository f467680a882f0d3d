export function createDevAssistantAdapters() {
  return {};
}
