export function startPushTasks() {
  return () => {};
}
