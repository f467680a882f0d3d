/**
 * Reduces `points` to about `maxPointCount`, keeping the first and last points and the minimum and
 * maximum of `valueKey` in each interval, so that the drawn line reaches the true high and low.
 */
export function downsamplePoints(points, valueKey, maxPointCount) {
  if (points.length <= maxPointCount) {
    return points;
  }
  const intervalLength = Math.ceil((2 * points.length) / maxPointCount);
  const keptIndexes = new Set([0]);
  for (let start = 0; start < points.length; start += intervalLength) {
    const end = Math.min(points.length, start + intervalLength);
    const { lowIndex, highIndex } = findExtremeIndexes(points, valueKey, start, end);
    keptIndexes.add(Math.min(lowIndex, highIndex)).add(Math.max(lowIndex, highIndex));
  }
  keptIndexes.add(points.length - 1);
  return [...keptIndexes].map((index) => points[index]);
}

/** Returns the lowest and highest `valueKey` of the non-empty `points`. */
export function findLowAndHigh(points, valueKey) {
  const { lowIndex, highIndex } = findExtremeIndexes(points, valueKey, 0, points.length);
  return { low: points[lowIndex][valueKey], high: points[highIndex][valueKey] };
}

function findExtremeIndexes(points, valueKey, start, end) {
  let lowIndex = start;
  let highIndex = start;
  for (let index = start + 1; index < end; index += 1) {
    if (points[index][valueKey] < points[lowIndex][valueKey]) {
      lowIndex = index;
    }
    if (points[index][valueKey] > points[highIndex][valueKey]) {
      highIndex = index;
    }
  }
  return { lowIndex, highIndex };
}
