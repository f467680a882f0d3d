import { useTranslation } from 'react-i18next';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { Icon } from '../Icon/Icon.js';
import { Touchable } from '../Touchable/Touchable.js';
import { PlanSummary } from './PlanSummary.js';

export function PlanCard() {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  return (
    <Touchable accessibilityHint={t('plan.cardHint')} onPress={() => openRoute('Subscription')}>
      <PlanSummary trailing={<Icon name="chevron-right" color="textMuted" />} />
    </Touchable>
  );
}
