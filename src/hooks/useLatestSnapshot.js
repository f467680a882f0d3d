export function useLatestSnapshot() {
  return null;
}
