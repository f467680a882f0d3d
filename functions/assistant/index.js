export function createAssistantFunctions() {
  return {};
}
