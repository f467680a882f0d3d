import { useSelector } from 'react-redux';
import {
  selectActiveItems,
  selectItem,
  selectItems,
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
