export function SaleTaxEffect() {
  return null;
}
