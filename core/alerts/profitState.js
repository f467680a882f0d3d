import { isActiveItem } from '../items/item.js';
import { getSellSpreadPct } from '../settings/settings.js';
import { calculateBreakEvenPrice } from '../valuation/itemValue.js';

/** `inProfit` returns to false only this fraction below break-even, so it cannot oscillate. */
const HYSTERESIS_MARGIN = 0.01;

/** Returns the lowest break-even price of an item in profit that stops being so at `eurPerGram`. */
export function calculateProfitExitThreshold(eurPerGram) {
  return eurPerGram / (1 - HYSTERESIS_MARGIN);
}

/** Returns the `inProfit` and `breakEvenEurPerGram` that `item` has at `eurPerGram`. */
export function calculateProfitState(item, { eurPerGram, settings }) {
  if (!isActiveItem(item)) {
    return { inProfit: false, breakEvenEurPerGram: null };
  }
  const sellSpreadPct = getSellSpreadPct(settings, item.typeId);
  const breakEvenEurPerGram = calculateBreakEvenPrice(item, sellSpreadPct);
  const threshold = item.inProfit ? calculateProfitExitThreshold(eurPerGram) : eurPerGram;
  return { inProfit: breakEvenEurPerGram < threshold, breakEvenEurPerGram };
}

/** Only the price moves an item into profit: a first or changed break-even price does not. */
export function hasMovedIntoProfit(item, profitState) {
  return (
    item.inProfit === false &&
    profitState.inProfit &&
    item.breakEvenEurPerGram === profitState.breakEvenEurPerGram
  );
}
