/** Returns `{ date, timeMs, ratio }`, or null if either price point is missing. */
export function createRatioPoint(goldPoint, silverPoint) {
  if (!goldPoint || !silverPoint) {
    return null;
  }
  const { date, timeMs } = goldPoint;
  return { date, timeMs, ratio: goldPoint.usdValue / silverPoint.usdValue };
}

function listRatioPoints(goldPoints, silverPoints) {
  const silverPointsByTime = new Map(silverPoints.map((point) => [point.timeMs, point]));
  return goldPoints
    .map((point) => createRatioPoint(point, silverPointsByTime.get(point.timeMs)))
    .filter(Boolean);
}

/** Returns a series of ratio points at the times for which both metals have a price. */
export function buildRatioSeries(gold, silver) {
  return {
    dailyPoints: listRatioPoints(gold.dailyPoints, silver.dailyPoints),
    intradayPoints: listRatioPoints(gold.intradayPoints, silver.intradayPoints),
    latestPoint: createRatioPoint(gold.latestPoint, silver.latestPoint),
  };
}
