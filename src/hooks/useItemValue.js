import { getBuySpreadPct, getSellSpreadPct } from '../../core/settings/settings.js';
import {
  calculateGainPct,
  calculateItemValue,
  calculateReplacementCostCents,
} from '../../core/valuation/itemValue.js';
import { useGoldEurPerGram } from './usePrices.js';
import { useSettings } from './useSettings.js';

/** Values `item` at the live price. Returns null without an item or a price. */
export function useItemValue(item) {
  const eurPerGram = useGoldEurPerGram();
  const { settings } = useSettings();
  if (!item || !eurPerGram) {
    return null;
  }
  const sellSpreadPct = getSellSpreadPct(settings, item.typeId);
  const value = calculateItemValue(item, { eurPerGram, sellSpreadPct });
  return { ...value, gainPct: calculateGainPct(value), eurPerGram, sellSpreadPct };
}

/** Returns what one piece of `item` costs from a dealer today, or null if that is unknown. */
export function useReplacementCostCents(item) {
  const eurPerGram = useGoldEurPerGram();
  const { settings } = useSettings();
  const buySpreadPct = getBuySpreadPct(settings, item.typeId);
  return eurPerGram && item.fineGoldGrams > 0
    ? calculateReplacementCostCents(item, { eurPerGram, buySpreadPct })
    : null;
}
