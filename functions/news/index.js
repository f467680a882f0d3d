export function createNewsFunctions() {
  return {};
}
