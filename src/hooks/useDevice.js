import { useSelector } from 'react-redux';
import { selectIsOnline, selectNowMs, selectToday } from '../store/deviceSlice.js';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}

/** Re-renders the component on each clock tick. */
export function useNowMs() {
  return useSelector(selectNowMs);
}

export function useToday() {
  return useSelector(selectToday);
}
