import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { compareAscending } from '../../core/sorting/compare.js';
import {
  selectActiveItems,
  selectItem,
  selectItems,
  selectItemsById,
  selectPortfolioValue,
  selectSales,
} from '../store/portfolioSelectors.js';
import { selectIsPortfolioLoaded } from '../store/replicaSlice.js';

export function useIsPortfolioLoaded() {
  return useSelector(selectIsPortfolioLoaded);
}

export function useItems() {
  return useSelector(selectItems);
}

/** Includes deleted items. */
export function useItemsById() {
  return useSelector(selectItemsById);
}

export function useActiveItems() {
  return useSelector(selectActiveItems);
}

export function useItem(itemId) {
  return useSelector((state) => selectItem(state, itemId));
}

export function useSales() {
  return useSelector(selectSales);
}

/** Returns the result of calculatePortfolioValue, or null until items and a price are loaded. */
export function usePortfolioValue() {
  return useSelector(selectPortfolioValue);
}

/** Returns the item's sales, newest first. */
export function useItemSales(itemId) {
  const sales = useSales();
  return useMemo(
    () =>
      sales
        .filter((sale) => sale.itemId === itemId)
        .sort((left, right) => compareAscending(right.date, left.date)),
    [sales, itemId],
  );
}
