import { useSelector } from 'react-redux';
import { selectFormatters } from '../store/formatSelectors.js';

/** Returns the formatters for the user's language, display currency and hidden-amounts setting. */
export function useFormatters() {
  return useSelector(selectFormatters);
}
