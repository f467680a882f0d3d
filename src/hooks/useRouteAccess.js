import { navigationRef } from '../navigation/navigationRef.js';
import { FEATURES_BY_ROUTE_NAME } from '../navigation/routeFeatures.js';
import { useEntitlement } from './useEntitlement.js';

/**
 * `openRoute` navigates to a route or, if the plan lacks the route's feature, to the Paywall with
 * `{ feature, destination: { name, params } }`. `getMissingFeature` returns that feature or null.
 */
export function useRouteAccess() {
  const { canAddItem, isEntitledTo } = useEntitlement();

  function getMissingFeature(name, params) {
    if (name === 'ItemEditor') {
      return params?.itemId || canAddItem ? null : 'unlimitedItems';
    }
    const feature = FEATURES_BY_ROUTE_NAME[name];
    return feature && !isEntitledTo(feature) ? feature : null;
  }

  function openRoute(name, params) {
    const feature = getMissingFeature(name, params);
    if (feature) {
      navigationRef.navigate('Paywall', { feature, destination: { name, params } });
    } else {
      navigationRef.navigate(name, params, { pop: name === 'Main' });
    }
  }

  return { openRoute, getMissingFeature };
}
