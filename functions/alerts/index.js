export function createAlertFunctions() {
  return {};
}
