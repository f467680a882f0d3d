import { listRangePoints } from '../prices/priceHistory.js';

export const COMPARISON_BASE = 100;

/**
 * Rebases the EUR prices of gold, silver and Bitcoin to 100 at the first time that all three have.
 * Each input ends with its latest quote. Returns `[{ timeMs, gold, silver, bitcoin }]`.
 */
export function buildComparison({ gold, silver, bitcoin }) {
  if ([gold, silver, bitcoin].some((points) => points.length === 0)) {
    return [];
  }
  const silverByTime = indexByTime(silver);
  const bitcoinByTime = indexByTime(bitcoin);
  const rows = gold
    .slice(0, -1)
    .map((point) => [point, silverByTime.get(point.timeMs), bitcoinByTime.get(point.timeMs)])
    .filter((row) => row.every(Boolean));
  rows.push([gold.at(-1), silver.at(-1), bitcoin.at(-1)]);

  return rows.map((row) => {
    const rebaseColumn = (index) =>
      (row[index].eurValue / rows[0][index].eurValue) * COMPARISON_BASE;
    return {
      timeMs: row[0].timeMs,
      gold: rebaseColumn(0),
      silver: rebaseColumn(1),
      bitcoin: rebaseColumn(2),
    };
  });
}

/** Bitcoin trades while the metals' market is closed, so `range` is measured from gold's quote. */
export function buildRangeComparison({ gold, silver, bitcoin }, range) {
  const listPoints = (series) =>
    listRangePoints({ ...series, range, endMs: gold.latestPoint?.timeMs });
  return buildComparison({
    gold: listPoints(gold),
    silver: listPoints(silver),
    bitcoin: listPoints(bitcoin),
  });
}

function indexByTime(points) {
  return new Map(points.map((point) => [point.timeMs, point]));
}
