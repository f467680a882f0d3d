import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { PremiumBadge } from '../Badge/PremiumBadge.js';
import { ListRow } from '../ListRow/ListRow.js';

/** A row that opens a route. Without the route's entitlement it has a badge and opens the Paywall. */
export function RouteRow({ routeName, params, onBeforeOpen, ...rowProps }) {
  const { openRoute, getMissingFeature } = useRouteAccess();
  const isCompact = useIsCompactLayout();

  function handlePress() {
    onBeforeOpen?.();
    openRoute(routeName, params);
  }

  return (
    <ListRow
      trailing={
        getMissingFeature(routeName, params) ? <PremiumBadge isIconOnly={isCompact} /> : undefined
      }
      onPress={handlePress}
      {...rowProps}
    />
  );
}
