export function PlanNotice() {
  return null;
}
