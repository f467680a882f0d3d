import { useSelector } from 'react-redux';
import { canAddItems, hasEntitlement } from '../../core/plan/plan.js';
import { selectPlan } from '../store/planSelectors.js';
import { selectActiveItemCount } from '../store/portfolioSelectors.js';

/** The app's only test of what the user's plan allows. */
export function useEntitlement() {
  const plan = useSelector(selectPlan);
  const activeItemCount = useSelector(selectActiveItemCount);
  return {
    plan,
    activeItemCount,
    canAddItem: canAddItems({ plan, activeItemCount }),
    isEntitledTo: (feature) => hasEntitlement(plan, feature),
  };
}
