export function ItemsScreen() {
  return null;
}
