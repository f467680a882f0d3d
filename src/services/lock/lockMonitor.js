export function startLockMonitor() {
  return () => {};
}
