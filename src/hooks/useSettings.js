import { useSelector } from 'react-redux';
import { updateSettings } from '../services/portfolio/portfolioActions.js';
import { selectSettings } from '../store/portfolioSelectors.js';
import { useServiceAction } from './useServices.js';

/** The account's settings, which apply on every device. */
export function useSettings() {
  return {
    settings: useSelector(selectSettings),
    updateSettings: useServiceAction(updateSettings),
  };
}
