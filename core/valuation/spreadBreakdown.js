import { getSellSpreadPct } from '../settings/settings.js';
import { calculateItemValue } from './itemValue.js';

/** Returns `[{ sellSpreadPct, marketValueCents, spreadCents }]`, one entry per spread in use. */
export function calculateSpreadBreakdown(items, { eurPerGram, settings }) {
  const entriesBySpread = new Map();
  for (const item of items) {
    const sellSpreadPct = getSellSpreadPct(settings, item.typeId);
    const { marketValueCents, saleValueCents } = calculateItemValue(item, {
      eurPerGram,
      sellSpreadPct,
    });
    const entry = entriesBySpread.get(sellSpreadPct) ?? {
      sellSpreadPct,
      marketValueCents: 0,
      spreadCents: 0,
    };
    entry.marketValueCents += marketValueCents;
    entry.spreadCents += marketValueCents - saleValueCents;
    entriesBySpread.set(sellSpreadPct, entry);
  }
  return [...entriesBySpread.values()].sort((left, right) => right.spreadCents - left.spreadCents);
}
