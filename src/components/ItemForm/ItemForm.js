export function ItemForm() {
  return null;
}
