import { getSellSpreadPct } from '../settings/settings.js';
import { calculateItemValue } from './itemValue.js';

/** Values each entry of an item index once per price, so a search keystroke only adds up its matches. */
export function valueItemIndex(itemIndex, { eurPerGram, settings }) {
  return itemIndex.map(({ item }) => {
    const sellSpreadPct = getSellSpreadPct(settings, item.typeId);
    const { saleValueCents, gainCents } = calculateItemValue(item, { eurPerGram, sellSpreadPct });
    return {
      saleValueCents,
      gainCents,
      fineGoldGrams: item.fineGoldGrams * item.quantityRemaining,
    };
  });
}

export function sumMatchValues(matches, values) {
  const totals = { saleValueCents: 0, gainCents: 0, fineGoldGrams: 0 };
  for (const { index } of matches) {
    totals.saleValueCents += values[index].saleValueCents;
    totals.gainCents += values[index].gainCents;
    totals.fineGoldGrams += values[index].fineGoldGrams;
  }
  return totals;
}
