export function startBillingTasks() {
  return () => {};
}
