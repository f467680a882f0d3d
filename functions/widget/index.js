export function createWidgetFunctions() {
  return {};
}
