import { useSelector } from 'react-redux';
import { selectLatestSnapshot } from '../store/replicaSlice.js';

/** Returns `{ date, marketValueCents, saleValueCents, costCents }`, or null if none was written. */
export function useLatestSnapshot() {
  return useSelector(selectLatestSnapshot);
}
