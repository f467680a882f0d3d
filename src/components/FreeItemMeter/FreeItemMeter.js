import { useTranslation } from 'react-i18next';
import { FREE_ITEM_LIMIT } from '../../../core/plan/plan.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { AppText } from '../AppText/AppText.js';
import { Card } from '../Card/Card.js';
import { Row } from '../Layout/Layout.js';
import { ProgressBar } from '../ProgressBar/ProgressBar.js';
import { Touchable } from '../Touchable/Touchable.js';

/** Shows how much of the free plan's item limit is used. It renders nothing on another plan. */
export function FreeItemMeter() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { plan, activeItemCount, canAddItem } = useEntitlement();
  const { openRoute } = useRouteAccess();
  const isPortfolioLoaded = useIsPortfolioLoaded();
  if (plan !== 'free' || !isPortfolioLoaded) {
    return null;
  }

  const textKey = activeItemCount > FREE_ITEM_LIMIT ? 'plan.meter.overLimit' : 'plan.meter';
  const textValues = { itemCount: formatNumber(activeItemCount), limit: FREE_ITEM_LIMIT };
  const usageText = t(`${textKey}.usage`, textValues);
  return (
    <Touchable onPress={() => openRoute('Paywall', { feature: 'unlimitedItems' })}>
      <Card gap="sm">
        <Row canWrap justify="space-between">
          <AppText variant="caption" color="textMuted">
            {usageText}
          </AppText>
          <AppText variant="caption" weight="semibold" color="accentText">
            {t('plan.meter.upgrade')}
          </AppText>
        </Row>
        <ProgressBar fraction={activeItemCount / FREE_ITEM_LIMIT} label={usageText} />
        {!canAddItem && (
          <AppText variant="caption" color="textMuted">
            {t(`${textKey}.explanation`)}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}
