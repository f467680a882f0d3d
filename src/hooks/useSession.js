import { useSelector } from 'react-redux';
import { selectSession } from '../store/sessionSlice.js';

/** Returns `{ status, userId, email, endReason }`. */
export function useSession() {
  return useSelector(selectSession);
}
