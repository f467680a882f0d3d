import { getTypeGroup } from '../itemTypes/itemTypes.js';

/** Returns `[{ group, fineGoldGrams, sharePct }]` for the gold still held, largest first. */
export function calculateTypeBreakdown(items) {
  const gramsByGroup = new Map();
  let totalGrams = 0;
  for (const item of items) {
    const group = getTypeGroup(item.typeId);
    const heldGrams = item.fineGoldGrams * item.quantityRemaining;
    gramsByGroup.set(group, (gramsByGroup.get(group) ?? 0) + heldGrams);
    totalGrams += heldGrams;
  }
  return [...gramsByGroup]
    .filter(([, fineGoldGrams]) => fineGoldGrams > 0)
    .map(([group, fineGoldGrams]) => ({
      group,
      fineGoldGrams,
      sharePct: (fineGoldGrams / totalGrams) * 100,
    }))
    .sort((left, right) => right.fineGoldGrams - left.fineGoldGrams);
}

/** Returns the slice at an offset from the centre of a pie that runs clockwise from 12 o'clock. */
export function findSliceAtOffset(slices, { offsetX, offsetY }) {
  const turnFraction = (Math.atan2(offsetX, -offsetY) / (2 * Math.PI) + 1) % 1;
  let endPct = 0;
  for (const slice of slices) {
    endPct += slice.sharePct;
    if (turnFraction * 100 < endPct) {
      return slice;
    }
  }
  return slices.at(-1);
}
