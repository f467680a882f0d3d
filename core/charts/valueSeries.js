import { roundToCents } from '../money/cents.js';
import { compareAscending } from '../sorting/compare.js';
import { calculateUnitCostEur } from '../valuation/itemValue.js';

const NO_HOLDINGS = { fineGoldGrams: 0, costCents: 0 };

/** Returns ascending `[{ date, fineGoldGrams, costCents }]`: what is held after each date's events. */
export function buildHoldingsTimeline({ items, sales }) {
  const changesByDate = collectChanges(items, groupSalesByItemId(sales));
  let pieceCount = 0;
  let fineGoldGrams = 0;
  let costCents = 0;
  return [...changesByDate.keys()].sort().map((date) => {
    const change = changesByDate.get(date);
    pieceCount += change.pieceCount;
    // Resetting at zero pieces discards accumulated floating-point error.
    fineGoldGrams = pieceCount === 0 ? 0 : fineGoldGrams + change.fineGoldGrams;
    costCents += change.costCents;
    return { date, fineGoldGrams, costCents };
  });
}

/** Values `timeline` at each of the ascending `prices`, in one pass over both. */
export function valueTimeline(timeline, prices) {
  let holdings = NO_HOLDINGS;
  let nextIndex = 0;
  return prices.map(({ date, eurPerGram }) => {
    while (nextIndex < timeline.length && timeline[nextIndex].date <= date) {
      holdings = timeline[nextIndex];
      nextIndex += 1;
    }
    return {
      date,
      marketValueCents: roundToCents(holdings.fineGoldGrams * eurPerGram),
      costCents: holdings.costCents,
    };
  });
}

/** Returns `{ date, marketValueCents, costCents }` per price, for the holdings at the end of its date. */
export function buildValueSeries({ items, sales, prices }) {
  return valueTimeline(buildHoldingsTimeline({ items, sales }), prices);
}

function groupSalesByItemId(sales) {
  const salesByItemId = new Map();
  for (const sale of sales.filter(({ deletedAt }) => !deletedAt)) {
    if (!salesByItemId.has(sale.itemId)) {
      salesByItemId.set(sale.itemId, []);
    }
    salesByItemId.get(sale.itemId).push(sale);
  }
  for (const itemSales of salesByItemId.values()) {
    itemSales.sort((left, right) => compareAscending(left.date, right.date));
  }
  return salesByItemId;
}

function collectChanges(items, salesByItemId) {
  const changesByDate = new Map();

  function addChange(date, item, pieceCount, costCents) {
    let change = changesByDate.get(date);
    if (!change) {
      change = { pieceCount: 0, fineGoldGrams: 0, costCents: 0 };
      changesByDate.set(date, change);
    }
    change.pieceCount += pieceCount;
    change.fineGoldGrams += pieceCount * item.fineGoldGrams;
    change.costCents += costCents;
  }

  for (const item of items.filter(({ deletedAt }) => !deletedAt)) {
    const unitCostEur = calculateUnitCostEur(item);
    let heldCount = item.quantity;
    addChange(item.purchaseDate, item, heldCount, roundToCents(unitCostEur * heldCount));

    for (const sale of salesByItemId.get(item.id) ?? []) {
      const previousCostCents = roundToCents(unitCostEur * heldCount);
      heldCount -= sale.quantity;
      // Concurrent edits on two devices can leave a sale dated before its purchase.
      const date = sale.date > item.purchaseDate ? sale.date : item.purchaseDate;
      addChange(
        date,
        item,
        -sale.quantity,
        roundToCents(unitCostEur * heldCount) - previousCostCents,
      );
    }
  }
  return changesByDate;
}
