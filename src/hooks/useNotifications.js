export function useHasUnreadNotifications() {
  return false;
}
