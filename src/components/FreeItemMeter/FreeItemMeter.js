export function FreeItemMeter() {
  return null;
}
