export function createAssistantAdapters() {
  return {};
}
