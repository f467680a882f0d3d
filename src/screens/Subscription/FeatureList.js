import { useTranslation } from 'react-i18next';
import { FREE_ITEM_LIMIT, PREMIUM_FEATURES } from '../../../core/plan/plan.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { FEATURES_BY_ROUTE_NAME } from '../../navigation/routeFeatures.js';
import { ICONS_BY_FEATURE } from '../../theme/featureIcons.js';

const ROUTE_NAMES_BY_FEATURE = Object.fromEntries(
  Object.entries(FEATURES_BY_ROUTE_NAME).map(([routeName, feature]) => [feature, routeName]),
);

/** Describes each Premium feature. One that has a screen opens it, or its Paywall. */
export function FeatureList() {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  return (
    <ListCard>
      {PREMIUM_FEATURES.map((feature) => {
        const routeName = ROUTE_NAMES_BY_FEATURE[feature];
        return (
          <ListRow
            key={feature}
            icon={ICONS_BY_FEATURE[feature]}
            tone="warning"
            title={t(`plan.features.${feature}`)}
            subtitle={t(`subscription.featureNotes.${feature}`, { limit: FREE_ITEM_LIMIT })}
            onPress={routeName && (() => openRoute(routeName))}
          />
        );
      })}
    </ListCard>
  );
}
