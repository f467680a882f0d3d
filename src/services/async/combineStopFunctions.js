export function combineStopFunctions(stopFunctions) {
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
