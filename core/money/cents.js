// 1.005 * 100 is 100.49999999999999 in binary floating point; the tolerance rounds it up.
const ROUNDING_TOLERANCE_CENTS = 1e-6;

export function roundToCents(amount) {
  return Math.round(amount * 100 + ROUNDING_TOLERANCE_CENTS);
}

/** Splits `totalCents` in proportion to `weights`. The parts sum to `totalCents` exactly. */
export function splitCents(totalCents, weights) {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  let cumulativeWeight = 0;
  let allocatedCents = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const partCents = Math.round(totalCents * (cumulativeWeight / totalWeight)) - allocatedCents;
    allocatedCents += partCents;
    return partCents;
  });
}
