export function startWidgetPublisher() {
  return () => {};
}
